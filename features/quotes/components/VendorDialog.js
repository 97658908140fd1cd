import { Banner } from '../../../components/Banner';
import { Dialog, DialogButtons } from '../../../components/Dialog';
import { EmailField } from '../../../components/EmailField';
import { TextField } from '../../../components/TextField';
import { useTextForm } from '../../../components/useTextForm';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { parseName } from '../../../lib/parseName';
import { parseEmail } from '../../../lib/quotes/parseEmail';
import { saveVendor } from '../../../store/quotes/commands';
import { useQuoteCommands } from '../hooks/useQuotes';

const PARSERS = {
  name: parseName,
  trade: (text) => text.trim(),
  contactEmail: (text) => (text.trim() === '' ? null : parseEmail(text)),
};

function VendorForm({ vendor, onSaved, onClose }) {
  const { runCommand } = useQuoteCommands();
  const form = useTextForm({
    name: vendor?.name ?? '',
    trade: vendor?.trade ?? '',
    contactEmail: vendor?.contactEmail ?? '',
  });

  const submitForm = () =>
    form.submit(PARSERS, (values) => {
      const { ids } = runCommand(saveVendor, { id: vendor?.id, ...values });
      onClose();
      onSaved?.(ids[0]);
    });

  return (
    <>
      <TextField
        autoFocus={!vendor}
        label="Name"
        autoCapitalize="words"
        {...form.getFieldProps('name')}
      />
      <TextField
        label="Trade"
        placeholder="Pipe and fittings"
        maxLength={MAX_NAME_LENGTH}
        {...form.getFieldProps('trade')}
      />
      <EmailField
        hint="Optional. Quote requests go here."
        onSubmitEditing={submitForm}
        {...form.getFieldProps('contactEmail')}
      />
      {form.formError && <Banner isInset tone="danger" message={form.formError} />}
      <DialogButtons confirmLabel="Save vendor" onConfirm={submitForm} onClose={onClose} />
    </>
  );
}

/** Edits vendor, or adds one when it is absent. onSaved receives the vendor's id. */
export function VendorDialog(props) {
  return (
    <Dialog title={props.vendor ? 'Edit vendor' : 'New vendor'} onClose={props.onClose}>
      <VendorForm {...props} />
    </Dialog>
  );
}
