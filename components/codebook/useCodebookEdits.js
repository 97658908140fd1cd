import { useToast } from '../useToast';
import { useAppStore } from '../../contexts/useAppStore';
import { createCodebookStore } from '../../store/codebook/createCodebookStore';

/**
 * Returns applyEdit(edit, input), which throws, and tryEdit(edit, input, describeResult), which
 * shows an error in a toast, or describeResult(result) with Undo. tryEdit returns whether it applied.
 */
export function useCodebookEdits() {
  const { applyEdit } = useAppStore(createCodebookStore).actions;
  const { showToast, showError } = useToast();

  function tryEdit(edit, input, describeResult) {
    try {
      const { result, undo } = applyEdit(edit, input);
      const onAction = () =>
        undo() || showToast('Not undone, because you have made another edit since.');
      showToast(describeResult(result), { actionLabel: 'Undo', onAction });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return { applyEdit, tryEdit };
}
