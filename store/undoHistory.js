const MAX_UNDO_STEP_COUNT = 200;

// A step is { patches, inversePatches }, as immer produces them.

export const EMPTY_HISTORY = { undoSteps: [], redoSteps: [] };

export function recordStep(history, step) {
  return { undoSteps: [...history.undoSteps, step].slice(-MAX_UNDO_STEP_COUNT), redoSteps: [] };
}

export function moveStepToRedo({ undoSteps, redoSteps }) {
  return { undoSteps: undoSteps.slice(0, -1), redoSteps: [...redoSteps, undoSteps.at(-1)] };
}

export function moveStepToUndo({ undoSteps, redoSteps }) {
  return { undoSteps: [...undoSteps, redoSteps.at(-1)], redoSteps: redoSteps.slice(0, -1) };
}
