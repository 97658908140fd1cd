import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { EmailField } from '../../../components/EmailField';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SelectField } from '../../../components/SelectField';
import { Fill, Row } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { useSaveAndClose } from '../../../components/useSaveAndClose';
import { useTextForm } from '../../../components/useTextForm';
import { useToast } from '../../../components/useToast';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppStore } from '../../../contexts/useAppStore';
import { useSetting } from '../../../contexts/useSettings';
import { toHeaderText } from '../../../lib/quotes/buildQuoteEmail';
import { parsePassword, parseSmtpHost, parseSmtpUsername } from '../../../lib/quotes/formParsers';
import { parseEmail } from '../../../lib/quotes/parseEmail';
import { createEmailProviderStore } from '../../../store/account/createEmailProviderStore';
import { PasswordField } from './PasswordField';

const PORT_OPTIONS = [
  { value: 587, label: '587 (STARTTLS)', description: 'Most providers' },
  { value: 465, label: '465 (TLS)' },
  { value: 2525, label: '2525 (STARTTLS)' },
];
const PARSERS = {
  host: parseSmtpHost,
  port: Number,
  username: parseSmtpUsername,
  password: parsePassword,
  fromName: toHeaderText,
  fromEmail: parseEmail,
};

export function EmailProviderForm({ title, provider, accountEmail }) {
  const { cloudFunctions } = useServices();
  const { saveProvider, removeProvider } = useAppStore(createEmailProviderStore).actions;
  const company = useSetting('company');
  const { showToast, showError } = useToast();
  const form = useTextForm(
    provider ?? {
      host: '',
      port: 587,
      username: '',
      password: '',
      fromName: company.name,
      fromEmail: company.email || accountEmail,
    },
  );
  const [verifiedTexts, setVerifiedTexts] = useState(null);
  const [isSaved, close] = useSaveAndClose();

  async function testSettings(values) {
    setVerifiedTexts(null);
    await cloudFunctions.call('testEmailProvider', { provider: values });
    setVerifiedTexts(form.texts);
  }

  async function saveSettings(values) {
    await saveProvider(values);
    showToast('Email provider saved.');
    close();
  }

  async function removeSettings() {
    await removeProvider();
    showToast('Email provider removed.', {
      actionLabel: 'Undo',
      onAction: () => saveProvider(provider).catch(showError),
    });
    close();
  }

  const footer = (
    <>
      {form.formError && <Banner isInset tone="danger" message={form.formError} />}
      {verifiedTexts === form.texts && (
        <Banner
          isInset
          tone="success"
          message="Connected. Your provider accepted these settings."
        />
      )}
      <Row>
        <Fill>
          <Button
            variant="secondary"
            label="Test"
            isLoading={form.isSubmitting}
            onPress={() => form.submit(PARSERS, testSettings)}
          />
        </Fill>
        <Fill>
          <Button
            label="Save"
            isDisabled={form.isSubmitting}
            onPress={() => form.submit(PARSERS, saveSettings)}
          />
        </Fill>
      </Row>
    </>
  );

  return (
    <Screen title={title} subtitle="For sending quote requests" footer={footer}>
      <ScrollBody>
        <Section
          title="Outgoing mail (SMTP)"
          note="These settings are kept in this phone’s secure storage. They pass through Tallyrod’s server when you send, and are never stored there. Tallyrod doesn’t read your mailbox."
        >
          <TextField
            label="Server"
            placeholder="smtp.company.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            {...form.getFieldProps('host')}
          />
          <SelectField
            label="Port"
            options={PORT_OPTIONS}
            value={form.texts.port}
            onChange={(port) => form.setText('port', port)}
          />
          <EmailField label="Username" {...form.getFieldProps('username')} />
          <PasswordField
            autoComplete="off"
            hint="Many providers need an app password here."
            {...form.getFieldProps('password')}
          />
        </Section>
        <Section title="What vendors see">
          <TextField label="From name" autoCapitalize="words" {...form.getFieldProps('fromName')} />
          <EmailField label="From address" {...form.getFieldProps('fromEmail')} />
        </Section>
        {provider && (
          <Button
            variant="danger"
            label="Remove provider"
            onPress={() => removeSettings().catch(showError)}
          />
        )}
      </ScrollBody>
      <DiscardGuard
        hasChanges={form.hasChanges && !isSaved}
        title="Discard these settings?"
        message="What you typed hasn’t been saved."
      />
    </Screen>
  );
}
