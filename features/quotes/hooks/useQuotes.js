import { useMemo } from 'react';
import { useToast } from '../../../components/useToast';
import { useAppState, useAppStore } from '../../../contexts/useAppStore';
import { useProject } from '../../../contexts/useProject';
import { createQuoteStore } from '../../../store/quotes/createQuoteStore';
import { getQuoteData, isRequestInProject, listScopeLines } from '../../../store/quotes/selectors';

export function useQuoteData() {
  return useAppState(createQuoteStore, getQuoteData);
}

/** Like useCommands, for quote commands. tryCommand returns the written ids, or null after an error. */
export function useQuoteCommands() {
  const { runCommand } = useAppStore(createQuoteStore).actions;
  const { showToast, showError } = useToast();

  function tryCommand(command, input, undoMessage) {
    try {
      const { ids, undo } = runCommand(command, input);
      if (undoMessage) showToast(undoMessage, { actionLabel: 'Undo', onAction: undo });
      return ids;
    } catch (error) {
      showError(error);
      return null;
    }
  }
  return { runCommand, tryCommand };
}

/** Returns the estimate lines of request's scope, or null when its project is not the open one. */
export function useRequestLines(request) {
  const project = useProject((openProject) =>
    isRequestInProject(request, openProject.info.id) ? openProject : null,
  );
  return useMemo(
    () => project && listScopeLines(project, request.scopeCode),
    [project, request.scopeCode],
  );
}
