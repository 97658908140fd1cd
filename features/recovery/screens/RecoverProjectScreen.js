import { useCallback, useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { LoadingState, ProgressDialog } from '../../../components/Progress';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useTask } from '../../../components/useTask';
import { useServices } from '../../../contexts/ServicesContext';
import { useProjectState } from '../../../contexts/useProject';
import { formatDateTime } from '../../../lib/formatDate';
import { readCheckpoint } from '../../../store/checkpoints/checkpointFiles';
import { countContents } from '../../../store/checkpoints/countContents';
import { listRecoveryOptions, recoverProject } from '../../../store/checkpoints/recoverProject';
import { purgeProject } from '../../../store/trash/purge';
import { CheckpointRow } from '../components/CheckpointRow';
import { ReadErrorState } from '../components/ReadErrorState';
import { describeContents } from '../describeContents';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useShowProject } from '../hooks/useShowProject';

/** onChoose receives { savedAt, readProject }. */
function RecoveryOptions({ lastGoodSave, checkpoints, onChoose }) {
  const { fileStore } = useServices();
  return (
    <ScrollBody>
      <Banner
        isInset
        tone="warning"
        message="This project’s saved data is damaged. Choose a version to continue from. Your other projects are not affected."
      />
      {lastGoodSave && (
        <Section title="Last good save">
          <RowCard>
            <ListRow
              icon="save-outline"
              title={formatDateTime(lastGoodSave.info.updatedAt)}
              subtitle={describeContents(countContents(lastGoodSave))}
              hasChevron
              onPress={() =>
                onChoose({ savedAt: lastGoodSave.info.updatedAt, readProject: () => lastGoodSave })
              }
            />
          </RowCard>
        </Section>
      )}
      {checkpoints.length > 0 && (
        <Section title="Checkpoints">
          <RowCard>
            {checkpoints.map((checkpoint) => (
              <CheckpointRow
                key={checkpoint.id}
                checkpoint={checkpoint}
                onPress={() =>
                  onChoose({
                    savedAt: checkpoint.createdAt,
                    readProject: () => readCheckpoint(fileStore, checkpoint),
                  })
                }
              />
            ))}
          </RowCard>
        </Section>
      )}
    </ScrollBody>
  );
}

export function RecoverProjectScreen({ navigation, route }) {
  const { projectId } = route.params;
  const services = useServices();
  const projectName = useProjectState(
    ({ summaries }) => summaries.find(({ id }) => id === projectId)?.name,
  );
  const {
    value: options,
    error,
    reload,
  } = useAsyncValue(
    useCallback(() => listRecoveryOptions(services, projectId), [services, projectId]),
  );
  const [chosenVersion, setChosenVersion] = useState(null);
  const [isConfirmingPurge, setIsConfirmingPurge] = useState(false);
  const { progress, runTask } = useTask();
  const showProject = useShowProject();
  const hasOptions = Boolean(options?.lastGoodSave) || options?.checkpoints.length > 0;

  const recoverVersion = ({ readProject }) =>
    runTask('Recovering', async () => {
      await recoverProject(services, await readProject());
      await showProject(projectId);
    });

  const deleteProject = () =>
    runTask('Deleting', async () => {
      await purgeProject(services, projectId);
      navigation.goBack();
    });

  return (
    <Screen
      title="Recover project"
      subtitle={projectName}
      footer={
        options && (
          <Button
            variant="secondary"
            label="Delete project permanently"
            onPress={() => setIsConfirmingPurge(true)}
          />
        )
      }
    >
      {error && <ReadErrorState onRetry={reload} />}
      {!options && !error && <LoadingState message="Looking for earlier versions" />}
      {hasOptions && <RecoveryOptions {...options} onChoose={setChosenVersion} />}
      {options && !hasOptions && (
        <EmptyState
          icon="alert-circle-outline"
          title="No earlier version on this phone"
          message="This project’s saved data is damaged, and it has no checkpoint. If you exported it, import that copy."
          actionLabel="Import portable folder"
          onAction={() => navigation.navigate('ImportProject')}
        />
      )}
      {chosenVersion && (
        <ConfirmDialog
          title={`Continue from ${formatDateTime(chosenVersion.savedAt)}?`}
          message="Edits made after that time will not be in the project."
          confirmLabel="Recover"
          onClose={() => setChosenVersion(null)}
          onConfirm={() => recoverVersion(chosenVersion)}
        />
      )}
      {isConfirmingPurge && (
        <ConfirmDialog
          title="Delete this project permanently?"
          message="Its plans, saved data and checkpoints are removed from this phone. This can’t be undone."
          confirmLabel="Delete"
          isDestructive
          onClose={() => setIsConfirmingPurge(false)}
          onConfirm={deleteProject}
        />
      )}
      {progress && <ProgressDialog title={progress.title} />}
    </Screen>
  );
}
