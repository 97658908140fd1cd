import { Banner } from '../../../components/Banner';
import { Dialog, DialogButtons } from '../../../components/Dialog';
import { useTextForm } from '../../../components/useTextForm';
import { useToast } from '../../../components/useToast';
import { useServices } from '../../../contexts/ServicesContext';
import { parsePassword } from '../../../lib/quotes/formParsers';
import { deleteAccount } from '../../../store/account/deleteAccount';
import { PasswordField } from './PasswordField';

function DeleteAccountForm({ onClose }) {
  const services = useServices();
  const form = useTextForm({ password: '' });
  const { showToast } = useToast();

  const submitForm = () =>
    form.submit({ password: parsePassword }, async ({ password }) => {
      await deleteAccount(services, password);
      onClose();
      showToast('Your account is deleted.');
    });

  return (
    <>
      <PasswordField
        autoFocus
        autoComplete="current-password"
        onSubmitEditing={submitForm}
        {...form.getFieldProps('password')}
      />
      {form.formError && <Banner isInset tone="danger" message={form.formError} />}
      <DialogButtons
        isDestructive
        confirmLabel="Delete"
        isLoading={form.isSubmitting}
        onConfirm={submitForm}
        onClose={onClose}
      />
    </>
  );
}

export function DeleteAccountDialog({ onClose }) {
  return (
    <Dialog
      title="Delete your account?"
      message="Its vendors, quote requests and replies are deleted from the cloud and this phone, for good. Projects and estimates stay."
      onClose={onClose}
    >
      <DeleteAccountForm onClose={onClose} />
    </Dialog>
  );
}
