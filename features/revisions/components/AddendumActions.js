import { useState } from 'react';
import { ActionMenu } from '../../../components/ActionMenu';
import { ConfirmDialog } from '../../../components/Dialog';
import { ProgressDialog } from '../../../components/Progress';
import { PromptDialog } from '../../../components/PromptDialog';
import { useCommands } from '../../../components/useCommands';
import { useTask } from '../../../components/useTask';
import { useToast } from '../../../components/useToast';
import { useServices } from '../../../contexts/ServicesContext';
import { useProjectStore } from '../../../contexts/useProject';
import { formatCount } from '../../../lib/units/formatNumber';
import {
  assertUndoable,
  renameAddendum,
  undoAddendum,
} from '../../../store/revisions/addendumCommands';
import { undoAppliedAddendum } from '../../../store/revisions/addendumTasks';
import { listAddendumSheets, listLaterMeasurements } from '../../../store/revisions/selectors';

function describeUndo(project, addendumId) {
  const laterCount = listLaterMeasurements(project, addendumId).length;
  const loss = laterCount > 0 ? `, including ${formatCount(laterCount, 'new takeoff')},` : '';
  return `The earlier sheets and their takeoffs count again. Work done on the revised sheets since${loss} stays only in a checkpoint.`;
}

/** The menu of addendum, which is null while it is closed, and the dialogs that the menu opens. */
export function AddendumActions({ addendum, onClose }) {
  const services = useServices();
  const projectStore = useProjectStore();
  const { runCommand, tryCommand } = useCommands();
  const { progress, runTask } = useTask();
  const { showToast, showError } = useToast();
  const [renamed, setRenamed] = useState(null);
  const [undoRequest, setUndoRequest] = useState(null);

  function requestUndo() {
    const { project } = projectStore.getState();
    if (listAddendumSheets(project, addendum.id).length === 0) {
      tryCommand(undoAddendum, { addendumId: addendum.id }, `${addendum.name} removed`);
      return;
    }
    try {
      assertUndoable(project, addendum.id);
      setUndoRequest({ addendum, message: describeUndo(project, addendum.id) });
    } catch (error) {
      showError(error);
    }
  }

  function confirmUndo() {
    runTask('Undoing the addendum', async (task) => {
      await undoAppliedAddendum(services, undoRequest.addendum, task);
      showToast(`${undoRequest.addendum.name} undone`);
    });
  }

  return (
    <>
      {addendum && (
        <ActionMenu
          title={addendum.name}
          onClose={onClose}
          actions={[
            { label: 'Rename', icon: 'create-outline', onPress: () => setRenamed(addendum) },
            {
              label: 'Undo addendum',
              icon: 'arrow-undo-outline',
              isDestructive: true,
              onPress: requestUndo,
            },
          ]}
        />
      )}
      {renamed && (
        <PromptDialog
          title="Rename addendum"
          label="Name"
          initialValue={renamed.name}
          confirmLabel="Save"
          onSubmit={(name) => runCommand(renameAddendum, { addendumId: renamed.id, name })}
          onClose={() => setRenamed(null)}
        />
      )}
      {undoRequest && (
        <ConfirmDialog
          isDestructive
          title={`Undo ${undoRequest.addendum.name}?`}
          message={undoRequest.message}
          confirmLabel="Undo addendum"
          onConfirm={confirmUndo}
          onClose={() => setUndoRequest(null)}
        />
      )}
      {progress && <ProgressDialog {...progress} />}
    </>
  );
}
