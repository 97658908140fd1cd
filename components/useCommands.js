import { useMemo } from 'react';
import { useProjectStore } from '../contexts/useProject';
import { useToast } from './useToast';

/**
 * Returns three ways to run a command on the open project:
 * - runCommand(command, input) returns its result and throws its error, for fields and forms.
 * - tryCommand(command, input, undoMessage?) shows an error in a toast and returns
 *   { isApplied, result }. With undoMessage it shows that message and offers Undo.
 * - runCommandInSlices(commandInSteps, input, { signal, undoMessage }) is for a task of useTask.
 */
export function useCommands() {
  const store = useProjectStore();
  const { showToast, showError } = useToast();
  return useMemo(() => {
    const { runCommand, undo } = store.actions;
    const getLastStep = () => store.getState().history.undoSteps.at(-1);

    function undoStep(step) {
      if (getLastStep() === step) undo();
      else showToast('Not undone, because you have made another edit since.');
    }

    function offerUndo(previousStep, undoMessage) {
      const step = getLastStep();
      if (undoMessage && step !== previousStep)
        showToast(undoMessage, { actionLabel: 'Undo', onAction: () => undoStep(step) });
    }

    async function runCommandInSlices(commandInSteps, input, { signal, undoMessage }) {
      const previousStep = getLastStep();
      await store.actions.runCommandInSlices(commandInSteps, input, { signal });
      offerUndo(previousStep, undoMessage);
    }

    function tryCommand(command, input, undoMessage) {
      try {
        const previousStep = getLastStep();
        const result = runCommand(command, input);
        offerUndo(previousStep, undoMessage);
        return { isApplied: true, result };
      } catch (error) {
        showError(error);
        return { isApplied: false };
      }
    }

    return { runCommand, runCommandInSlices, tryCommand };
  }, [store, showToast, showError]);
}
