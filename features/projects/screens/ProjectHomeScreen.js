import { useState } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { TakeoffList } from '../../../components/takeoffList/TakeoffList';
import { usePlanImport } from '../../../components/usePlanImport';
import { useToast } from '../../../components/useToast';
import { useAppState, useAppStore } from '../../../contexts/useAppStore';
import { useFocusedProject } from '../../../contexts/useFocusedProject';
import { useProjectStore } from '../../../contexts/useProject';
import { formatRelativeDate, formatRelativeTime } from '../../../lib/formatDate';
import {
  createCheckpointStore,
  getLatestCheckpointTime,
} from '../../../store/checkpoints/createCheckpointStore';
import { addSheets } from '../../../store/sheets/commands';
import { listCurrentSheets } from '../../../store/sheets/selectors';
import { ImportMenu } from '../components/ImportMenu';
import { PlanIllustration } from '../components/PlanIllustration';
import { ProjectMenu } from '../components/ProjectMenu';
import { ProjectNameDialog } from '../components/ProjectNameDialog';
import { ProjectOverview } from '../components/ProjectOverview';
import { RenameSheetDialog, SheetMenu } from '../components/SheetActions';
import { SheetGrid } from '../components/SheetGrid';
import { useProjectActions } from '../hooks/useProjectActions';

function describeBackups(checkpointAt, exportedAt) {
  const checkpointText = checkpointAt
    ? `Checkpoint ${formatRelativeTime(checkpointAt)}`
    : 'No checkpoint yet';
  return `${checkpointText} · ${exportedAt ? `Exported ${formatRelativeDate(exportedAt)}` : 'Not exported'}`;
}

export function ProjectHomeScreen({ navigation }) {
  const project = useFocusedProject();
  const { runCommand } = useProjectStore().actions;
  const { createCheckpoint } = useAppStore(createCheckpointStore).actions;
  const checkpointAt = useAppState(createCheckpointStore, getLatestCheckpointTime);
  const { renameProject, trashProject } = useProjectActions();
  const { showToast, showError } = useToast();
  const { importPlans, importDialog } = usePlanImport((file) =>
    runCommand(addSheets, file, { isUndoable: false }),
  );
  const [tab, setTab] = useState('sheets');
  const [modal, setModal] = useState(null);

  const { info } = project;
  const sheets = listCurrentSheets(project);
  const hasSheets = sheets.length > 0;
  const closeModal = () => setModal(null);
  const makeCheckpoint = () =>
    createCheckpoint('Made by you').then(() => showToast('Checkpoint saved'), showError);

  function startImport(origin) {
    setTab('sheets');
    importPlans(origin);
  }

  const header = (
    <ProjectOverview tab={tab} onChangeTab={setTab} onImport={() => setModal({ type: 'import' })} />
  );
  const emptyState = (
    <EmptyState
      illustration={<PlanIllustration />}
      title="No sheets yet"
      message="Import a PDF plan set, or scans and photos of drawings."
      actionLabel="Import plans"
      onAction={() => startImport('documents')}
    >
      <Button variant="link" label="Choose from photos" onPress={() => startImport('photos')} />
    </EmptyState>
  );

  return (
    <Screen
      title={info.name}
      subtitle={describeBackups(checkpointAt, info.lastExportedAt)}
      actions={
        <>
          {hasSheets && (
            <IconButton
              icon="search-outline"
              label="Search the plans"
              onPress={() => navigation.navigate('SheetSearch')}
            />
          )}
          <IconButton
            icon="ellipsis-horizontal"
            label="Project actions"
            onPress={() => setModal({ type: 'projectMenu' })}
          />
        </>
      }
    >
      {tab === 'sheets' ? (
        <SheetGrid
          sheets={sheets}
          header={header}
          emptyState={emptyState}
          onOpenSheet={(sheet) => navigation.navigate('SheetViewer', { sheetId: sheet.id })}
          onOpenMenu={(sheet) => setModal({ type: 'sheetMenu', sheet })}
        />
      ) : (
        <TakeoffList header={header} />
      )}

      {importDialog}
      {modal?.type === 'import' && (
        <ImportMenu hasSheets={hasSheets} onImport={startImport} onClose={closeModal} />
      )}
      {modal?.type === 'projectMenu' && (
        <ProjectMenu
          info={info}
          hasSheets={hasSheets}
          onMakeCheckpoint={makeCheckpoint}
          onRename={() => setModal({ type: 'renameProject' })}
          onTrash={() => trashProject(info)}
          onClose={closeModal}
        />
      )}
      {modal?.type === 'renameProject' && (
        <ProjectNameDialog
          currentName={info.name}
          onSubmit={(name) => renameProject(info.id, name)}
          onClose={closeModal}
        />
      )}
      {modal?.type === 'sheetMenu' && (
        <SheetMenu
          sheet={modal.sheet}
          onRename={() => setModal({ ...modal, type: 'renameSheet' })}
          onClose={closeModal}
        />
      )}
      {modal?.type === 'renameSheet' && (
        <RenameSheetDialog sheet={modal.sheet} onClose={closeModal} />
      )}
    </Screen>
  );
}
