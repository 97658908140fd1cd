import { useMemo } from 'react';
import { useProjectStore } from '../contexts/useProject';
import { useToast } from './useToast';

/**
 * Returns two ways to run a command on the open project:
 * - runCommand(command, input) returns its result and throws its error, for fields and forms.
 * - tryCommand(command, input, undoMessage?) shows an error in a toast and returns
 *   { isApplied, result }. With undoMessage it shows that message and offers Undo.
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

    function tryCommand(command, input, undoMessage) {
      try {
        const previousStep = getLastStep();
        const result = runCommand(command, input);
        const step = getLastStep();
        if (undoMessage && step !== previousStep)
          showToast(undoMessage, { actionLabel: 'Undo', onAction: () => undoStep(step) });
        return { isApplied: true, result };
      } catch (error) {
        showError(error);
        return { isApplied: false };
      }
    }

    return { runCommand, tryCommand };
  }, [store, showToast, showError]);
}
