import { useState } from 'react';
import { ActionMenu } from '../../../components/ActionMenu';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { PromptDialog } from '../../../components/PromptDialog';
import { Screen } from '../../../components/Screen';
import { useCommands } from '../../../components/useCommands';
import { useProject } from '../../../contexts/useProject';
import { formatDateTime } from '../../../lib/formatDate';
import { formatCount } from '../../../lib/units/formatNumber';
import { getEstimate, listEstimateSnapshots } from '../../../store/estimate/selectors';
import {
  deleteEstimateSnapshot,
  restoreEstimateSnapshot,
  saveEstimateSnapshot,
} from '../../../store/estimate/snapshotCommands';
import { getSnapshotTitle } from '../components/getSnapshotTitle';
import { ListNote, RowList } from '../components/RowList';
import { useMoney } from '../hooks/useMoney';

export function EstimateHistoryScreen({ navigation }) {
  const hasEstimate = useProject(getEstimate) !== null;
  const snapshots = useProject(listEstimateSnapshots);
  const { runCommand, tryCommand } = useCommands();
  const { formatAmount } = useMoney();
  const [isNaming, setIsNaming] = useState(false);
  const [menuSnapshot, setMenuSnapshot] = useState(null);

  const openComparison = (snapshotId) => navigation.navigate('CompareEstimates', { snapshotId });
  const listActions = (snapshotId) => [
    { label: 'Compare', icon: 'git-compare-outline', onPress: () => openComparison(snapshotId) },
    {
      label: 'Restore',
      description: 'The current estimate is saved here first',
      icon: 'arrow-undo-outline',
      onPress: () => tryCommand(restoreEstimateSnapshot, { snapshotId }, 'Estimate restored'),
    },
    {
      label: 'Delete snapshot',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => tryCommand(deleteEstimateSnapshot, { snapshotId }, 'Snapshot deleted'),
    },
  ];
  const renderRow = ({ snapshot }) => (
    <ListRow
      title={getSnapshotTitle(snapshot)}
      subtitle={`${formatDateTime(snapshot.createdAt)} · ${formatCount(snapshot.lineCount, 'line')}`}
      value={formatAmount(snapshot.bidTotal)}
      onPress={() => openComparison(snapshot.id)}
      onOpenMenu={() => setMenuSnapshot(snapshot)}
    />
  );

  return (
    <Screen
      title="History"
      footer={hasEstimate && <Button label="Save a snapshot" onPress={() => setIsNaming(true)} />}
    >
      {snapshots.length === 0 ? (
        <EmptyState
          icon="time-outline"
          title="No snapshots yet"
          message="The estimate is saved here before each refresh and with each export. You can also save it under a name."
        />
      ) : (
        <RowList
          items={snapshots.map((snapshot) => ({ type: 'snapshot', key: snapshot.id, snapshot }))}
          renderRow={renderRow}
          footer={
            <ListNote>
              Snapshots you name are kept. The oldest automatic ones make room for new ones.
            </ListNote>
          }
        />
      )}
      {menuSnapshot && (
        <ActionMenu
          title={getSnapshotTitle(menuSnapshot)}
          subtitle={formatDateTime(menuSnapshot.createdAt)}
          actions={listActions(menuSnapshot.id)}
          onClose={() => setMenuSnapshot(null)}
        />
      )}
      {isNaming && (
        <PromptDialog
          title="Save a snapshot"
          label="Name"
          placeholder="Before sub quotes"
          confirmLabel="Save"
          onSubmit={(name) => runCommand(saveEstimateSnapshot, { reason: 'named', name })}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}
