import { useState } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useProject, useProjectState, useProjectStore } from '../../../contexts/useProject';
import { useIsShortLayout, useIsWideLayout } from '../../../contexts/useTheme';
import {
  findCurrentVersion,
  listModelVersions,
  listSolids,
} from '../../../store/model3d/selectors';
import { AddElementsSheet } from '../components/AddElementsSheet';
import { MODEL_SCOPE_NOTE } from '../components/ElementList';
import { ModelWorkspace } from '../components/ModelWorkspace';
import { SaveVersionDialog } from '../components/SaveVersionDialog';

const TEXT_ACTION = {
  minHeight: TOUCH_TARGET,
  justifyContent: 'center',
  paddingHorizontal: SPACING.sm,
};

function describeVersion(project) {
  const [latestVersion] = listModelVersions(project);
  return (
    findCurrentVersion(project)?.name ??
    (latestVersion ? `${latestVersion.name} · edited` : 'No saved version')
  );
}

/** Undo here never reaches an edit that this screen does not show. */
function canUndoModelEdit({ history }) {
  const changes = history.undoSteps.at(-1)?.changes ?? [];
  return changes.some(({ collection }) => collection.name === 'modelElements');
}

export function ModelScreen({ navigation, route }) {
  const { elementId, addMeasurementIds } = route.params ?? {};
  const solids = useProject(listSolids);
  const subtitle = useProject(describeVersion);
  const canUndo = useProjectState(canUndoModelEdit);
  const { undo } = useProjectStore().actions;
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();
  const showsBothPanes = isWide && !isShort;
  const [selectedId, setSelectedId] = useState(
    () =>
      elementId ??
      solids.find((solid) => addMeasurementIds?.includes(solid.measurementId))?.id ??
      null,
  );
  const [modal, setModal] = useState(
    addMeasurementIds && !selectedId ? { type: 'add', measurementIds: addMeasurementIds } : null,
  );
  const [showsPlan, setShowsPlan] = useState(false);
  const closeModal = () => setModal(null);
  const startAdding = () => setModal({ type: 'add' });
  const hasSolids = solids.length > 0;

  function showAddedElements(elementIds) {
    closeModal();
    setSelectedId(elementIds.length === 1 ? elementIds[0] : null);
  }

  return (
    <Screen
      isDark
      title="3D model"
      subtitle={subtitle}
      actions={
        <>
          <IconButton
            icon="arrow-undo-outline"
            label="Undo"
            color="onNavigation"
            isDisabled={!canUndo}
            onPress={() => commitPendingFields() && undo()}
          />
          <Touchable
            aria-label="Compare or restore versions"
            style={TEXT_ACTION}
            onPress={() => commitPendingFields() && navigation.navigate('ModelVersions')}
          >
            <Text variant="captionMedium" color="onNavigation">
              Compare
            </Text>
          </Touchable>
          {hasSolids && !showsBothPanes && (
            <IconButton
              icon={showsPlan ? 'cube-outline' : 'map-outline'}
              label={showsPlan ? 'Show the model' : 'Show the plan'}
              color="onNavigation"
              onPress={() => setShowsPlan(!showsPlan)}
            />
          )}
        </>
      }
    >
      {hasSolids ? (
        <ModelWorkspace
          solids={solids}
          selectedId={selectedId}
          showsModel={showsBothPanes || !showsPlan}
          showsPlan={showsBothPanes || showsPlan}
          onSelect={setSelectedId}
          onAdd={startAdding}
          onSaveVersion={() => commitPendingFields() && setModal({ type: 'save' })}
        />
      ) : (
        <EmptyState
          icon="cube-outline"
          title="Nothing modeled yet"
          message={MODEL_SCOPE_NOTE}
          actionLabel="Add from takeoffs"
          onAction={startAdding}
        />
      )}
      {modal?.type === 'add' && (
        <AddElementsSheet
          measurementIds={modal.measurementIds}
          onAdded={showAddedElements}
          onClose={closeModal}
        />
      )}
      {modal?.type === 'save' && <SaveVersionDialog onClose={closeModal} />}
    </Screen>
  );
}
