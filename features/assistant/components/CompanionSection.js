import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useToast } from '../../../components/useToast';
import { useAppState, useAppStore } from '../../../contexts/useAppStore';
import { parseAddress, parsePairingToken } from '../../../lib/assistant/connection';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { createConnectionStore } from '../../../store/assistant/createConnectionStore';
import { ConnectionBadge } from './ConnectionBadge';
import { VerbatimField } from './VerbatimField';

const PARSERS = { address: parseAddress, token: parsePairingToken };

/** form is a useTextForm with address and token. */
export function CompanionSection({ form }) {
  const { pairCompanion, unpairCompanion } = useAppStore(createConnectionStore).actions;
  const { client, status, error, companionAddress } = useAppState(
    createConnectionStore,
    (state) => state,
  );
  const { showToast, showError } = useToast();

  async function pairWithValues(values) {
    await pairCompanion(values);
    form.setText('token', '');
    showToast('Paired with the companion.');
  }

  return (
    <Section
      title="Companion"
      note="The companion runs on your computer. Connect an Android phone by USB port forwarding, and an iPhone through your own HTTPS proxy."
    >
      <RowCard>
        <ListRow
          icon="laptop-outline"
          title={client ? 'Paired' : 'Not paired'}
          subtitle={client ? companionAddress : 'Everything else works without it'}
          trailing={<ConnectionBadge />}
        />
      </RowCard>
      {error && !form.formError && (
        <Banner isInset tone="warning" message={getErrorMessage(error)} />
      )}
      {status !== 'connected' && (
        <>
          <VerbatimField
            label="Companion address"
            inputMode="url"
            {...form.getFieldProps('address')}
          />
          <VerbatimField
            label="Pairing token"
            hint="The companion shows it when it starts."
            {...form.getFieldProps('token')}
          />
          {form.formError && <Banner isInset tone="danger" message={form.formError} />}
          <Button
            label={client ? 'Pair again' : 'Pair'}
            isLoading={form.isSubmitting}
            onPress={() => form.submit(PARSERS, pairWithValues)}
          />
        </>
      )}
      {client && (
        <Button
          variant="secondary"
          label="Unpair"
          onPress={() => unpairCompanion().catch(showError)}
        />
      )}
    </Section>
  );
}
