import { useProjectState, useProjectStore } from '../../../contexts/useProject';

function isTakeoffChange({ collection }) {
  return ['measurements', 'callouts', 'groups', 'scopes'].includes(collection.name);
}

/** The history is project-wide, and the viewer must not revert an edit that it does not show. */
function isStepOnSheet(step, sheetId) {
  const isVisible = ({ collection, record, previousRecord }) =>
    collection.name === 'groups' || (record ?? previousRecord).sheetId === sheetId;
  return step !== undefined && step.changes.every(isTakeoffChange) && step.changes.some(isVisible);
}

/** Returns undo and redo, which are available while the next step is a takeoff edit on the sheet. */
export function useSheetHistory(sheetId) {
  const { undo, redo } = useProjectStore().actions;
  const canUndo = useProjectState(({ history }) =>
    isStepOnSheet(history.undoSteps.at(-1), sheetId),
  );
  const canRedo = useProjectState(({ history }) =>
    isStepOnSheet(history.redoSteps.at(-1), sheetId),
  );
  return { canUndo, canRedo, undo, redo };
}
