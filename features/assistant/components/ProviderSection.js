import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/Dialog';
import { Section } from '../../../components/Section';
import { useToast } from '../../../components/useToast';
import { useAppState, useAppStore } from '../../../contexts/useAppStore';
import { useSetting } from '../../../contexts/useSettings';
import { parseAddress, parseModelName, parseProviderKey } from '../../../lib/assistant/connection';
import { createConnectionStore } from '../../../store/assistant/createConnectionStore';
import { VerbatimField } from './VerbatimField';

const PARSERS = { address: parseAddress, model: parseModelName, key: parseProviderKey };
export const EMPTY_PROVIDER_TEXTS = { address: '', model: '', key: '' };

/** form is a useTextForm with address, model and key. The stored key is never shown. */
export function ProviderSection({ form }) {
  const { saveProvider, removeProvider } = useAppStore(createConnectionStore).actions;
  const provider = useAppState(createConnectionStore, (state) => state.provider);
  const hasStoredKey = useSetting('aiKeyRef') !== null;
  const { showToast, showError } = useToast();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const isKeyKept = hasStoredKey && form.texts.address === provider?.address;

  function showValues(values) {
    for (const [name, text] of Object.entries(values)) form.setText(name, text);
  }

  async function saveValues(values) {
    await saveProvider(values);
    showValues({ ...values, key: '' });
    showToast('Provider saved.');
  }

  return (
    <Section
      title="AI provider"
      note="Only for asking inside Tallyrod: your own AI client needs none. Your requests, and the plans and prices that the AI reads, go to this provider. The key is kept in this phone’s secure storage and is never exported."
    >
      <VerbatimField
        label="Provider address"
        inputMode="url"
        hint="Any OpenAI-compatible endpoint, usually ending in /v1."
        {...form.getFieldProps('address')}
      />
      <VerbatimField label="Model" {...form.getFieldProps('model')} />
      <VerbatimField
        label="Provider key"
        secureTextEntry
        placeholder={isKeyKept ? 'Saved' : undefined}
        hint={
          isKeyKept
            ? 'Leave it empty to keep the saved key.'
            : 'Leave it empty for a local model that needs no key.'
        }
        {...form.getFieldProps('key')}
      />
      {form.formError && <Banner isInset tone="danger" message={form.formError} />}
      <Button
        variant="secondary"
        label="Save provider"
        isLoading={form.isSubmitting}
        onPress={() => form.submit(PARSERS, saveValues)}
      />
      {provider && (
        <Button
          variant="link"
          label="Remove provider"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmDialog
          isDestructive
          title="Remove this provider?"
          message="Its address, model and key are deleted from this phone."
          confirmLabel="Remove"
          onConfirm={() => removeProvider().then(() => showValues(EMPTY_PROVIDER_TEXTS), showError)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Section>
  );
}
