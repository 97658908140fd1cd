import { useState } from 'react';
import { ActionMenu } from '../../../components/ActionMenu';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState, ProgressDialog } from '../../../components/Progress';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useTask } from '../../../components/useTask';
import { useToast } from '../../../components/useToast';
import { useAppState, useAppStore } from '../../../contexts/useAppStore';
import { useProject } from '../../../contexts/useProject';
import { formatDateTime } from '../../../lib/formatDate';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import {
  createCheckpointStore,
  MAX_CHECKPOINT_COUNT,
} from '../../../store/checkpoints/createCheckpointStore';
import { CheckpointRow } from '../components/CheckpointRow';
import { describeContents } from '../describeContents';
import { useShowProject } from '../hooks/useShowProject';

const POLICY = `A checkpoint is saved for every 15 minutes of edits and before large changes. The ${MAX_CHECKPOINT_COUNT} newest are kept on this phone.`;

export function CheckpointsScreen() {
  const projectName = useProject((project) => project.info.name);
  const { actions } = useAppStore(createCheckpointStore);
  const { checkpoints, isLoaded, error } = useAppState(createCheckpointStore, (state) => state);
  const [selected, setSelected] = useState(null);
  const { progress, runTask } = useTask();
  const { showToast } = useToast();
  const showProject = useShowProject();

  const makeCheckpoint = () =>
    runTask('Saving checkpoint', async ({ signal }) => {
      await actions.createCheckpoint('Made by you', { signal });
      showToast('Checkpoint saved.');
    });

  const restoreCheckpoint = (checkpoint) =>
    runTask('Restoring checkpoint', async ({ signal }) => {
      await actions.restoreCheckpoint(checkpoint, signal);
      showToast(`Restored to ${formatDateTime(checkpoint.createdAt)}.`);
    });

  async function openCopy(checkpoint) {
    const copy = await runTask('Making a copy', ({ signal }) =>
      actions.copyCheckpoint(checkpoint, signal),
    );
    if (copy) await showProject(copy.info.id);
  }

  const hasCheckpoints = checkpoints.length > 0;
  return (
    <Screen
      title="Checkpoints"
      subtitle={projectName}
      footer={hasCheckpoints && <Button label="Make checkpoint" onPress={makeCheckpoint} />}
    >
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {!isLoaded && <LoadingState message="Loading checkpoints" />}
      {isLoaded && !hasCheckpoints && (
        <EmptyState
          icon="time-outline"
          title="No checkpoints yet"
          message={POLICY}
          actionLabel="Make checkpoint"
          onAction={makeCheckpoint}
        />
      )}
      {hasCheckpoints && (
        <ScrollBody>
          <Text variant="caption" color="muted">
            {POLICY}
          </Text>
          <RowCard>
            {checkpoints.map((checkpoint) => (
              <CheckpointRow
                key={checkpoint.id}
                checkpoint={checkpoint}

                onPress={() => setSelected(checkpoint)}
              />
            ))}
          </RowCard>
        </ScrollBody>
      )}
      {selected && (
        <ActionMenu
          title={formatDateTime(selected.createdAt)}
          subtitle={describeContents(selected.counts)}
          onClose={() => setSelected(null)}
          actions={[
            {
              label: 'Restore this checkpoint',
              icon: 'arrow-undo-outline',
              description: 'Your current work is saved as a checkpoint first.',
              onPress: () => restoreCheckpoint(selected),
            },
            {
              label: 'Open as a copy',
              icon: 'copy-outline',
              description: 'Makes a separate project and leaves this one as it is.',
              onPress: () => openCopy(selected),
            },
          ]}
        />
      )}
      {progress && <ProgressDialog {...progress} />}
    </Screen>
  );
}
