import { original } from 'immer';
import { AppError } from '../lib/AppError';
import { putRecord } from './records';

const MAX_UNDO_STEP_COUNT = 200;

// A step is { changes, info, previousInfo }, where changes is the result of diffProjects.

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

export function invertStep({ changes, info, previousInfo }) {
  return {
    changes: changes.map((change) => ({
      ...change,
      record: change.previousRecord,
      previousRecord: change.record,
    })),
    info: previousInfo,
    previousInfo: info,
  };
}

/** Returns current with the fields that differ between previous and next, so other edits stay. */
function mergeEdit(current, previous, next) {
  if (current === previous) return next;
  const editedEntries = Object.entries(next).filter(([field, value]) => value !== previous[field]);
  return { ...current, ...Object.fromEntries(editedEntries) };
}

function getPartition(project, { name, partitionField }, record) {
  return partitionField ? project[name][record[partitionField]] : project[name];
}

/** The command that repeats step. Throws when a record that step edited no longer exists. */
export function replayStep(draft, { changes, info, previousInfo }) {
  const project = original(draft);
  if (info !== previousInfo) draft.info = mergeEdit(project.info, previousInfo, info);
  for (const { collection, id, record, previousRecord } of changes) {
    if (!record) {
      delete getPartition(draft, collection, previousRecord)?.[id];
    } else if (!previousRecord) {
      putRecord(draft, collection.name, record);
    } else {
      const currentRecord = getPartition(project, collection, previousRecord)?.[id];
      if (!currentRecord)
        throw new AppError('recordNotFound', `${collection.name} has no record ${id}`);
      putRecord(draft, collection.name, mergeEdit(currentRecord, previousRecord, record));
    }
  }
}
