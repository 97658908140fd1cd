import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useCommands } from '../../../components/useCommands';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { SPACING } from '../../../constants/theme';
import { groupLinesByScope } from '../../../lib/estimate/groupLinesByScope';
import { getScopeTitle } from '../../../lib/estimate/lineLabels';
import { formatCount } from '../../../lib/units/formatNumber';
import { addLinesFromTakeoffs } from '../../../store/estimate/quantityCommands';
import { listLineItems } from '../../../store/estimate/selectors';
import { listCurrentMeasurements } from '../../../store/measurements/selectors';
import { listScopes } from '../../../store/scopes/selectors';
import { CandidateRow } from '../components/CandidateRow';
import { createBand, ListNote, RowList } from '../components/RowList';
import { useCandidateSelection } from '../hooks/useCandidateSelection';

const HEADER_LINK = { marginRight: SPACING.md };

const hasUnmeasuredOwnerItem = (project) =>
  listLineItems(project).some((line) => line.ownerQty !== null && line.takeoffQty === null);

function NoCandidatesState({ navigation }) {
  const hasMeasurements = useProject(listCurrentMeasurements).length > 0;
  if (hasMeasurements)
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="Every takeoff is in a line"
        message="New measurements will appear here."
        actionLabel="Done"
        onAction={() => navigation.goBack()}
      />
    );
  return (
    <EmptyState
      icon="analytics-outline"
      title="No takeoffs yet"
      message="Measure lengths, areas and counts on the sheets, then price them here."
      actionLabel="Open the sheets"
      onAction={() => navigation.navigate('ProjectHome')}
    />
  );
}

export function AddTakeoffLinesScreen({ navigation }) {
  const units = useSetting('units');
  const scopes = useProject(listScopes);
  const { tryCommand } = useCommands();
  const mayDuplicateOwnerItem = useProject(hasUnmeasuredOwnerItem);
  const selection = useCandidateSelection(
    (candidate) => candidate.isReviewed && !mayDuplicateOwnerItem,
  );
  const { candidates, selectedKeys } = selection;

  if (candidates.length === 0)
    return (
      <Screen title="Add from takeoffs">
        <NoCandidatesState navigation={navigation} />
      </Screen>
    );

  const isAllSelected = selectedKeys.length === candidates.length;
  const lineCountText = formatCount(selectedKeys.length, 'line');
  const items = groupLinesByScope(candidates, scopes).flatMap(({ scope, lines }) => [
    createBand(scope?.id, getScopeTitle(scope)),
    ...lines.map((candidate) => ({ type: 'candidate', key: candidate.key, candidate })),
  ]);

  function addLines() {
    if (
      tryCommand(
        addLinesFromTakeoffs,
        { candidateKeys: selectedKeys, units },
        `${lineCountText} added`,
      ).isApplied
    )
      navigation.goBack();
  }

  return (
    <Screen
      title="Add from takeoffs"
      actions={
        <Button
          variant="link"
          label={isAllSelected ? 'Select none' : 'Select all'}
          style={HEADER_LINK}
          onPress={() => selection.setSelected(candidates, !isAllSelected)}
        />
      }
      footer={
        <Button
          label={selectedKeys.length === 0 ? 'Add lines' : `Add ${lineCountText}`}
          isDisabled={selectedKeys.length === 0}
          onPress={addLines}
        />
      }
    >
      <RowList
        items={items}
        renderRow={({ candidate }) => <CandidateRow candidate={candidate} selection={selection} />}
        header={
          <ListNote>
            {mayDuplicateOwnerItem
              ? 'Link each takeoff to the owner’s item. Select one only to add it as an extra line, which marks it reviewed.'
              : 'Select the takeoffs whose scale and shape you have checked. Adding them marks them reviewed.'}
          </ListNote>
        }
      />
    </Screen>
  );
}
