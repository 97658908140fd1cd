import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { useCommands } from '../../../components/useCommands';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { formatLineQuantity, getLineTitle } from '../../../lib/estimate/lineLabels';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { isCostedOnOwnerQuantity } from '../../../lib/pricing/priceLine';
import { formatNumber } from '../../../lib/units/formatNumber';
import { getTakeoffStatus } from '../../../store/estimate/evidence';
import { addLinesFromTakeoffs, refreshQuantities } from '../../../store/estimate/quantityCommands';
import { CandidateRow } from '../components/CandidateRow';
import { createBand, ListNote, RowList } from '../components/RowList';
import { useCandidateSelection } from '../hooks/useCandidateSelection';

function refreshAndAddLines(draft, { candidateKeys, units }) {
  refreshQuantities(draft);
  addLinesFromTakeoffs(draft, { candidateKeys, units });
}

function describeChange({ line, error, isEvidenceGone }) {
  if (error) return `Left as it is. ${getErrorMessage(error)}`;
  const notes = [
    `Was ${formatLineQuantity(line.takeoffQty, line.unit)}`,
    isEvidenceGone && 'Its measurements are gone',
    isCostedOnOwnerQuantity(line) && 'Stays costed on the owner’s quantity',
  ];
  return notes.filter(Boolean).join(' · ');
}

function listItems(quantityChanges, candidates) {
  const withBand = (title, items) =>
    items.length === 0 ? [] : [createBand(title, title, formatNumber(items.length)), ...items];
  return [
    ...withBand(
      'Changed quantities',
      quantityChanges.map((change) => ({ type: 'change', key: change.line.id, change })),
    ),
    ...withBand(
      'New takeoffs to add as lines',
      candidates.map((candidate) => ({ type: 'candidate', key: candidate.key, candidate })),
    ),
  ];
}

export function RefreshQuantitiesScreen({ navigation }) {
  const units = useSetting('units');
  const { quantityChanges } = useProject(getTakeoffStatus);
  const selection = useCandidateSelection(() => false);
  const { tryCommand } = useCommands();
  const items = listItems(quantityChanges, selection.candidates);

  if (items.length === 0) {
    return (
      <Screen title="Refresh quantities">
        <EmptyState
          icon="checkmark-done-outline"
          title="Quantities are up to date"
          message="Every line matches its takeoffs."
          actionLabel="Done"
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }

  function applyRefresh() {
    if (
      tryCommand(
        refreshAndAddLines,
        { candidateKeys: selection.selectedKeys, units },
        'Quantities refreshed',
      ).isApplied
    )
      navigation.goBack();
  }

  const renderRow = ({ change, candidate }) =>
    change ? (
      <ListRow
        title={getLineTitle(change.line)}
        subtitle={describeChange(change)}
        value={formatLineQuantity(change.quantity, change.line.unit)}
        hasChevron
        onPress={() => navigation.navigate('LineEvidence', { lineItemId: change.line.id })}
      />
    ) : (
      <CandidateRow candidate={candidate} selection={selection} />
    );
  return (
    <Screen
      title="Refresh quantities"
      footer={
        <Button
          label="Refresh quantities"
          isDisabled={quantityChanges.length + selection.selectedKeys.length === 0}
          onPress={applyRefresh}
        />
      }
    >
      <RowList
        items={items}
        renderRow={renderRow}
        header={
          <ListNote>
            Every price is kept, and changed lines are marked for review. The estimate as it is now
            goes to History.
          </ListNote>
        }
      />
    </Screen>
  );
}
