import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { navigateToTab } from '../../../components/navigateToTab';
import { ProgressDialog } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { Fill, Row } from '../../../components/Stack';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { SPACING } from '../../../constants/theme';
import { useAppState } from '../../../contexts/useAppStore';
import { useFocusedProject } from '../../../contexts/useFocusedProject';
import { useProject } from '../../../contexts/useProject';
import { useIsTallLayout } from '../../../contexts/useTheme';
import { createConnectionStore } from '../../../store/assistant/createConnectionStore';
import { listDecidedChanges, listPendingChanges } from '../../../store/assistant/selectors';
import { ControlSettings } from '../components/ControlSettings';
import { DecidedChangeCard } from '../components/DecidedChangeCard';
import { PendingChangeCard } from '../components/PendingChangeCard';
import { useChangeDecisions } from '../useChangeDecisions';

const NO_CHANGES = [];
const LIST = { paddingBottom: SPACING.xs };
const ITEM = { paddingBottom: SPACING.md };

function NoChanges({ navigation, hasProject, tab }) {
  const isPaired = useAppState(createConnectionStore, ({ client }) => client !== null);
  if (!hasProject)
    return (
      <EmptyState
        icon="folder-open-outline"
        title="No project is open"
        message="Open a project to see its AI edits."
        actionLabel="Go to Projects"
        onAction={() => navigateToTab(navigation, 'Projects')}
      />
    );
  if (tab === 'history')
    return (
      <EmptyState
        icon="time-outline"
        title="No AI edits yet"
        message="Edits that were applied or rejected are listed here."
      />
    );
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title="Nothing to review"
      message="Edits that the AI proposes wait here, with their effect on your quantities."
      actionLabel={isPaired ? 'Ask the assistant' : 'Set up the assistant'}
      onAction={() =>
        navigation.navigate(isPaired ? 'Assistant' : 'AssistantSettings', undefined, { pop: true })
      }
    />
  );
}

/** Route params: optionally tab, 'pending' or 'history'. */
export function AiChangesScreen({ navigation, route }) {
  const tab = route.params?.tab ?? 'pending';
  const hasProject = useProject(() => true);
  const lastProject = useFocusedProject();
  const project = hasProject ? lastProject : null;
  const decisions = useChangeDecisions();
  const [checkedIds, setCheckedIds] = useState([]);

  const pendingChanges = project ? listPendingChanges(project) : NO_CHANGES;
  const decidedChanges = project ? listDecidedChanges(project) : NO_CHANGES;
  const pendingIds = pendingChanges.map(({ id }) => id);
  const selectedIds = pendingIds.filter((id) => checkedIds.includes(id));
  const batchIds = selectedIds.length > 0 ? selectedIds : pendingIds;
  const batchLabel = selectedIds.length > 0 ? selectedIds.length : 'all';

  const changes = tab === 'pending' ? pendingChanges : decidedChanges;
  // On a smaller screen the switches would push the first edit out of view.
  const areControlsFirst = useIsTallLayout() || changes.length === 0;
  const controls = (
    <View style={ITEM}>
      <ControlSettings />
    </View>
  );

  const renderChange = ({ item: change }) => (
    <View style={ITEM}>
      {change.status === 'pending' ? (
        <PendingChangeCard
          change={change}
          project={project}
          isSelected={selectedIds.includes(change.id)}
          onSelect={(isSelected) =>
            setCheckedIds(
              isSelected
                ? [...selectedIds, change.id]
                : selectedIds.filter((id) => id !== change.id),
            )
          }
          onAccept={(options) => decisions.acceptOne(change.id, options)}
          onReject={() => decisions.rejectBatch([change.id])}
        />
      ) : (
        <DecidedChangeCard
          change={change}
          onUndo={() => decisions.undoOne(change.id)}
          onReopen={() => decisions.reopenOne(change.id)}
        />
      )}
    </View>
  );

  const tabs = [
    {
      value: 'pending',
      label: pendingIds.length > 0 ? `Pending (${pendingIds.length})` : 'Pending',
    },
    { value: 'history', label: 'History' },
  ];
  const footer = tab === 'pending' && pendingIds.length > 1 && (
    <Row align="stretch">
      <Fill>
        <Button
          variant="secondary"
          label={`Reject ${batchLabel}`}
          onPress={() => decisions.rejectBatch(batchIds)}
        />
      </Fill>
      <Fill>
        <Button label={`Accept ${batchLabel}`} onPress={() => decisions.acceptBatch(batchIds)} />
      </Fill>
    </Row>
  );

  return (
    <Screen
      title="AI Changes"
      subtitle={project?.info.name}
      headerContent={
        project && (
          <UnderlineTabs
            options={tabs}
            value={tab}
            onChange={(value) => navigation.setParams({ tab: value })}
          />
        )
      }
      footer={footer}
    >
      <CardList
        key={tab}
        data={changes}
        keyExtractor={({ id }) => id}
        renderItem={renderChange}
        contentContainerStyle={LIST}
        ListHeaderComponent={areControlsFirst ? controls : null}
        ListFooterComponent={areControlsFirst ? null : controls}
        ListEmptyComponent={
          <NoChanges navigation={navigation} hasProject={project !== null} tab={tab} />
        }
      />
      {decisions.progress && <ProgressDialog {...decisions.progress} />}
    </Screen>
  );
}
