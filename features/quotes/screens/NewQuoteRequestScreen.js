import { useState } from 'react';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CheckRow } from '../../../components/CheckRow';
import { DateField } from '../../../components/DateField';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { useToast } from '../../../components/useToast';
import { useProject } from '../../../contexts/useProject';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { createDraftRequests } from '../../../store/quotes/commands';
import { listScopeRequests } from '../../../store/quotes/selectors';
import { findScopeByCode, listScopes } from '../../../store/scopes/selectors';
import { QuotesGate } from '../components/QuotesGate';
import { RequestScopeField } from '../components/RequestScopeField';
import { VendorDialog } from '../components/VendorDialog';
import { VendorList } from '../components/VendorList';
import { useQuoteCommands, useQuoteData } from '../hooks/useQuotes';

function findOnlyScopeCode(project) {
  const scopes = listScopes(project);
  return scopes.length === 1 ? scopes[0].code : null;
}

/** Params: { scopeCode?, vendorId? }, which start selected. So does a project's only scope. */
export function NewQuoteRequestScreen({ navigation, route: { params = {} } }) {
  const data = useQuoteData();
  const { runCommand } = useQuoteCommands();
  const projectInfo = useProject((project) => project.info);
  const onlyScopeCode = useProject(findOnlyScopeCode);
  const { showToast } = useToast();
  const [scopeCode, setScopeCode] = useState(params.scopeCode ?? onlyScopeCode);
  const [vendorIds, setVendorIds] = useState(params.vendorId ? [params.vendorId] : []);
  const [followUpAt, setFollowUpAt] = useState(null);
  const [isAddingVendor, setIsAddingVendor] = useState(false);
  const [error, setError] = useState(null);
  const scope = useProject((project) => findScopeByCode(project, scopeCode));
  const askedVendorIds = new Set(
    listScopeRequests(data, projectInfo.id, scopeCode).map(({ vendorId }) => vendorId),
  );

  function selectScope(code) {
    setScopeCode(code);
    setError(null);
  }

  function selectVendor(vendorId, isSelected = true) {
    commitPendingFields();
    setVendorIds((ids) => (isSelected ? [...ids, vendorId] : ids.filter((id) => id !== vendorId)));
    setError(null);
  }

  function createDrafts() {
    try {
      const { ids } = runCommand(createDraftRequests, {
        projectInfo,
        scope,
        vendorIds,
        followUpAt,
      });
      if (ids.length === 1) {
        navigation.replace('QuoteRequest', { requestId: ids[0] });
      } else {
        navigation.goBack();
        showToast(`${ids.length} drafts created. Open each one to send it.`);
      }
    } catch (commandError) {
      setError(getErrorMessage(commandError));
    }
  }

  const header = (
    <>
      <RequestScopeField scopeCode={scopeCode} onChange={selectScope} />
      <DateField
        label="Follow up"
        placeholder="3 working days after sending"
        isClearable
        value={followUpAt}
        onChange={setFollowUpAt}
      />
      <Section title="Vendors" actionLabel="New vendor" onAction={() => setIsAddingVendor(true)} />
    </>
  );
  const renderVendor = (vendor) => (
    <CheckRow
      title={vendor.name}
      subtitle={[vendor.trade, !vendor.contactEmail && 'No email'].filter(Boolean).join(' · ')}
      trailing={askedVendorIds.has(vendor.id) && <Badge label="Asked" />}
      isChecked={vendorIds.includes(vendor.id)}
      onChange={(isChecked) => selectVendor(vendor.id, isChecked)}
    />
  );
  const footer = (
    <>
      {error && <Banner isInset tone="danger" message={error} />}
      <Button
        label={vendorIds.length > 1 ? `Create ${vendorIds.length} drafts` : 'Create draft'}
        onPressIn={commitPendingFields}
        onPress={createDrafts}
      />
    </>
  );

  return (
    <Screen title="Request quotes" subtitle={projectInfo.name} footer={footer}>
      <QuotesGate>
        <VendorList header={header} renderVendor={renderVendor} />
      </QuotesGate>
      {isAddingVendor && (
        <VendorDialog onSaved={selectVendor} onClose={() => setIsAddingVendor(false)} />
      )}
    </Screen>
  );
}
