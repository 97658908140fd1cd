import { useState } from 'react';
import { ActionMenu } from '../../../components/ActionMenu';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { CheckRow } from '../../../components/CheckRow';
import { ConfirmDialog } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { PromptDialog } from '../../../components/PromptDialog';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useCommands } from '../../../components/useCommands';
import { useToast } from '../../../components/useToast';
import { useAppStore } from '../../../contexts/useAppStore';
import { useProject } from '../../../contexts/useProject';
import { formatDateTime } from '../../../lib/formatDate';
import { formatCount } from '../../../lib/units/formatNumber';
import { createCheckpointStore } from '../../../store/checkpoints/createCheckpointStore';
import {
  findCurrentVersion,
  listModelVersions,
  listSolids,
} from '../../../store/model3d/selectors';
import {
  deleteModelVersion,
  planRestore,
  renameModelVersion,
  restoreModelVersion,
} from '../../../store/model3d/versionCommands';

/** In place of a version id, it stands for the model as it is now. */
const CURRENT_MODEL = null;

function describeRestore(project, version) {
  const steps = planRestore(project, version);
  const changedCount = steps.filter((step) => step.isTakeoffChanged).length;
  const missingCount = steps.filter((step) => !step.measurement).length;
  return [
    'The model takes this version’s elements and sizes, at today’s scales. A checkpoint is made first.',
    changedCount > 0 &&
      `${formatCount(changedCount, 'takeoff returns', 'takeoffs return')} to the saved shape.`,
    missingCount > 0 &&
      `${formatCount(missingCount, 'element')} can’t return, because the takeoff or its sheet is gone.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function getDefaultChoice(project) {
  const versionIds = listModelVersions(project).map(({ id }) => id);
  return (
    findCurrentVersion(project) && versionIds.length > 1
      ? versionIds
      : [CURRENT_MODEL, ...versionIds]
  ).slice(0, 2);
}

export function ModelVersionsScreen({ navigation }) {
  const project = useProject((openProject) => openProject);
  const { runCommand, tryCommand } = useCommands();
  const { createCheckpoint } = useAppStore(createCheckpointStore).actions;
  const { showError } = useToast();
  const [chosenIds, setChosenIds] = useState(() => getDefaultChoice(project));
  const [modal, setModal] = useState(null);
  const closeModal = () => setModal(null);

  const versions = listModelVersions(project);
  const [afterId, beforeId] = [CURRENT_MODEL, ...versions.map(({ id }) => id)].filter((id) =>
    chosenIds.includes(id),
  );
  const getChoiceProps = (id) => ({
    isChecked: chosenIds.includes(id),
    onChange: (isChecked) =>
      setChosenIds(
        isChecked ? [...chosenIds, id].slice(-2) : chosenIds.filter((other) => other !== id),
      ),
  });
  const restoreVersion = ({ id, name }) =>
    createCheckpoint('Before restoring a model version').then(
      () => tryCommand(restoreModelVersion, { versionId: id }, `${name} restored`),
      showError,
    );

  const version = modal?.version;
  return (
    <Screen
      title="Model versions"
      subtitle={project.info.name}
      footer={
        versions.length > 0 && (
          <Button
            label="Compare"
            isDisabled={!beforeId}
            onPress={() => navigation.navigate('ModelComparison', { beforeId, afterId })}
          />
        )
      }
    >
      {versions.length === 0 ? (
        <EmptyState
          icon="git-compare-outline"
          title="No versions yet"
          message="Save a version, change the model, then compare the two to price an alternative."
          actionLabel="Back to the model"
          onAction={() => navigation.goBack()}
        />
      ) : (
        <ScrollBody>
          <Section title="Choose two to compare">
            <RowCard>
              <CheckRow
                title="Current model"
                subtitle={formatCount(listSolids(project).length, 'element')}
                {...getChoiceProps(CURRENT_MODEL)}
              />
              {versions.map((saved) => (
                <CheckRow
                  key={saved.id}
                  title={saved.name}
                  subtitle={`${formatCount(saved.elements.length, 'element')} · ${formatDateTime(saved.createdAt)}`}
                  onOpenMenu={() => setModal({ type: 'menu', version: saved })}
                  {...getChoiceProps(saved.id)}
                />
              ))}
            </RowCard>
          </Section>
        </ScrollBody>
      )}
      {modal?.type === 'menu' && (
        <ActionMenu
          title={version.name}
          onClose={closeModal}
          actions={[
            {
              label: 'Restore',
              icon: 'refresh-outline',
              onPress: () => setModal({ type: 'restore', version }),
            },
            {
              label: 'Rename',
              icon: 'pencil-outline',
              onPress: () => setModal({ type: 'rename', version }),
            },
            {
              label: 'Delete',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () =>
                tryCommand(
                  deleteModelVersion,
                  { versionId: version.id },
                  `${version.name} deleted`,
                ),
            },
          ]}
        />
      )}
      {modal?.type === 'rename' && (
        <PromptDialog
          title="Rename version"
          label="Version name"
          initialValue={version.name}
          confirmLabel="Rename"
          onSubmit={(name) => runCommand(renameModelVersion, { versionId: version.id, name })}
          onClose={closeModal}
        />
      )}
      {modal?.type === 'restore' && (
        <ConfirmDialog
          title={`Restore ${version.name}?`}
          message={describeRestore(project, version)}
          confirmLabel="Restore"
          onConfirm={() => restoreVersion(version)}
          onClose={closeModal}
        />
      )}
    </Screen>
  );
}
