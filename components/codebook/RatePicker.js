import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAppState, useAppStore } from '../../contexts/useAppStore';
import { useProject } from '../../contexts/useProject';
import { useSetting } from '../../contexts/useSettings';
import { computeLineRates } from '../../lib/codebook/computeLineRates';
import { formatUnitRate } from '../../lib/codebook/rateLabels';
import { getErrorMessage } from '../../lib/getErrorMessage';
import { applyResource } from '../../store/codebook/commands';
import { createCodebookStore } from '../../store/codebook/createCodebookStore';
import {
  listAssemblies,
  listLibraryResources,
  listRateItems,
} from '../../store/codebook/selectors';
import { findLineItem } from '../../store/estimate/selectors';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { UnderlineTabs } from '../UnderlineTabs';
import { useCommands } from '../useCommands';
import { RecordDialog } from './RecordDialog';
import { ResourceRow } from './ResourceRow';
import { ResourceSearch } from './ResourceSearch';

const TABS = [
  {
    value: 'rates',
    label: 'Rates',
    emptyMessage: 'Your codebook is empty. Add a rate, or open the codebook to import your rates.',
  },
  {
    value: 'assemblies',
    label: 'Crews',
    emptyMessage: 'No crews or assemblies yet. Open the codebook to build one.',
  },
  {
    value: 'library',
    label: 'This project',
    emptyMessage: 'Rates that you apply in this project are kept here.',
  },
];

/** Returns { canApply, note }. note gives the converted rate, or why resource is refused. */
function previewResource(resource, line, currency) {
  try {
    const rate = computeLineRates(resource, line)[`${resource.costType}Rate`];
    const isConverted = resource.kind === 'rate' && rate !== resource.rate;
    const unit =
      resource.costType === 'labor' && line.productionPerHour !== null ? 'HR' : line.unit;
    return {
      canApply: true,
      note: isConverted ? `Converts to ${formatUnitRate(rate, unit, currency)}` : null,
    };
  } catch (error) {
    return { canApply: false, note: resource.rate === null ? null : getErrorMessage(error) };
  }
}

function ResourceTabs({ line, onSelect, onAddRate }) {
  const currency = useSetting('currency');
  const codebook = useAppState(createCodebookStore, (state) => state);
  const library = useProject(listLibraryResources);
  const [tab, setTab] = useState('rates');
  const resources = {
    rates: listRateItems(codebook),
    assemblies: listAssemblies(codebook),
    library,
  }[tab];

  function getEmptyMessage() {
    if (codebook.isLoaded || tab === 'library')
      return TABS.find(({ value }) => value === tab).emptyMessage;
    return codebook.loadError ? getErrorMessage(codebook.loadError) : 'Loading your codebook…';
  }

  function renderResource(resource) {
    const { canApply, note } = previewResource(resource, line, currency);
    return (
      <ResourceRow
        resource={resource}
        note={note}
        color={canApply ? 'text' : 'muted'}
        onPress={canApply ? () => onSelect(resource) : undefined}
      />
    );
  }

  return (
    <>
      <UnderlineTabs options={TABS} value={tab} onChange={setTab} />
      <ResourceSearch
        resources={resources}
        emptyMessage={getEmptyMessage()}
        renderResource={renderResource}
      >
        {tab === 'rates' && codebook.isLoaded && (
          <ListRow icon="add" color="accent" title="Add a rate" onPress={onAddRate} />
        )}
      </ResourceSearch>
    </>
  );
}

/** A bottom sheet that fills a line's rates from the codebook or the project's resource library. */
export function RatePicker({ lineItemId, onClose }) {
  const navigation = useNavigation();
  const { tryCommand } = useCommands();
  const codebookStore = useAppStore(createCodebookStore);
  const currency = useSetting('currency');
  const line = useProject((project) => findLineItem(project, lineItemId));
  const [isAddingRate, setIsAddingRate] = useState(false);
  if (!line) return null;

  function selectResource(resource) {
    onClose();
    tryCommand(applyResource, { lineItemId, resource }, `Applied ${resource.description}`);
  }

  /** A rate that cannot price the line stays in the list, which says why. */
  function applyNewRate(rateItemId) {
    const resource = codebookStore.getState().records.get(rateItemId);
    if (previewResource(resource, line, currency).canApply) selectResource(resource);
  }

  function openCodebook() {
    onClose();
    navigation.navigate('Codebook');
  }

  if (isAddingRate) {
    const record = { kind: 'rate', description: line.description, unit: line.unit };
    return (
      <RecordDialog record={record} onSaved={applyNewRate} onClose={() => setIsAddingRate(false)} />
    );
  }

  return (
    <BottomSheet
      title="From codebook"
      subtitle={`This line is priced per ${line.unit}`}
      isFlush
      trailing={<Button variant="link" label="Open codebook" onPress={openCodebook} />}
      onClose={onClose}
    >
      <ResourceTabs line={line} onSelect={selectResource} onAddRate={() => setIsAddingRate(true)} />
    </BottomSheet>
  );
}
