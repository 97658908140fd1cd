import { useCommands } from '../../components/useCommands';
import { useTask } from '../../components/useTask';
import { useToast } from '../../components/useToast';
import { useServices } from '../../contexts/ServicesContext';
import { formatCount } from '../../lib/units/formatNumber';
import {
  acceptChange,
  acceptChanges,
  rejectChanges,
  undoChange,
} from '../../store/assistant/changeActions';
import { reopenChange } from '../../store/assistant/commands';

function formatBatchOutcome(acceptedCount, totalCount) {
  if (acceptedCount === totalCount) return `${formatCount(acceptedCount, 'edit')} accepted.`;
  return `${acceptedCount} of ${totalCount} accepted. Check the rest one by one: the project has changed since.`;
}

/** The decisions on AI changes, each with its outcome or its error in a toast. */
export function useChangeDecisions() {
  const services = useServices();
  const { tryCommand } = useCommands();
  const { progress, runTask } = useTask();
  const { showToast, showError } = useToast();

  function undoOne(changeId) {
    try {
      undoChange(services, { changeId });
      showToast('Edit undone.');
    } catch (error) {
      showError(error);
    }
  }

  function acceptOne(changeId, { isConflictConfirmed }) {
    try {
      acceptChange(services, { changeId, isConflictConfirmed });
      showToast('Edit accepted.', { actionLabel: 'Undo', onAction: () => undoOne(changeId) });
    } catch (error) {
      showError(error);
    }
  }

  function acceptBatch(changeIds) {
    runTask('Accepting edits', async ({ signal }) => {
      const acceptedCount = await acceptChanges(services, { changeIds, signal });
      showToast(formatBatchOutcome(acceptedCount, changeIds.length));
    });
  }

  function rejectBatch(changeIds) {
    rejectChanges(services, { changeIds }).then(
      () => showToast(`${formatCount(changeIds.length, 'edit')} rejected.`),
      showError,
    );
  }

  const reopenOne = (changeId) => tryCommand(reopenChange, { changeId }, 'Moved back to Pending.');

  return { progress, acceptOne, acceptBatch, rejectBatch, undoOne, reopenOne };
}
