import { useAppStore } from '../../contexts/useAppStore';
import { createCodebookStore } from '../../store/codebook/createCodebookStore';
import { useToast } from '../useToast';

/**
 * Returns three ways to edit the codebook:
 * - applyEdit(edit, input) throws its error, for fields and forms.
 * - tryEdit(edit, input, describeResult) shows an error in a toast, or describeResult(result)
 *   with Undo.
 * - applyEditInSlices(editInSteps, input, { signal, describeResult }) is for a task of useTask.
 */
export function useCodebookEdits() {
  const { actions } = useAppStore(createCodebookStore);
  const { showToast, showError } = useToast();

  function offerUndo({ result, undo }, describeResult) {
    const onAction = () =>
      undo() || showToast('Not undone, because you have made another edit since.');
    showToast(describeResult(result), { actionLabel: 'Undo', onAction });
  }

  function tryEdit(edit, input, describeResult) {
    try {
      offerUndo(actions.applyEdit(edit, input), describeResult);
    } catch (error) {
      showError(error);
    }
  }

  async function applyEditInSlices(editInSteps, input, { signal, describeResult }) {
    offerUndo(await actions.applyEditInSlices(editInSteps, input, signal), describeResult);
  }

  return { applyEdit: actions.applyEdit, applyEditInSlices, tryEdit };
}
