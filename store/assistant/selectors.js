import { isJsonEqual } from '../../lib/assistant/isJsonEqual';
import { executeCommand } from '../applyCommand';
import { memoizeByReference } from '../memoizeByReference';
import { findRecord, listActiveRecords } from '../records';
import { getEdit } from './edits/getEdit';

const listPending = memoizeByReference((changes) =>
  changes
    .filter(({ status }) => status === 'pending')
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt)),
);
const listDecided = memoizeByReference((changes) =>
  changes
    .filter(({ status }) => status !== 'pending')
    .reverse()
    .sort((first, second) => (second.decidedAt ?? '').localeCompare(first.decidedAt ?? '')),
);

/** Oldest first, the order in which a batch applies. */
export function listPendingChanges(project) {
  return listPending(listActiveRecords(project.aiChanges));
}

/** Newest first. */
export function listDecidedChanges(project) {
  return listDecided(listActiveRecords(project.aiChanges));
}

/**
 * Applies change ({ patch, fileUri }) to a copy of project, and throws what its commands throw.
 * Returns { stateBefore, stateAfter, summary, preview, nextProject }.
 */
export function simulateChange(project, change, settings) {
  const edit = getEdit(change);
  const { input } = change.patch;
  const stateBefore = edit.readState(project, input);
  const { project: after, result: createdIds } = executeCommand(project, (draft) =>
    edit.apply(draft, input, change.fileUri),
  );
  const { preview = null, ...summary } = edit.describe({
    before: project,
    after,
    input,
    createdIds,
    settings,
  });
  return {
    stateBefore,
    stateAfter: edit.readState(after, input),
    summary,
    preview,
    nextProject: after,
  };
}

/**
 * Returns what accepting a pending change would do now. hasConflict means that its target differs
 * from when it was proposed, and error that it can no longer be applied.
 */
export const inspectChange = memoizeByReference((change, project, settings) => {
  try {
    const { stateBefore, summary, preview, nextProject } = simulateChange(
      project,
      change,
      settings,
    );
    return {
      summary,
      preview,
      nextProject,
      hasConflict: !isJsonEqual(stateBefore, change.stateBefore),
      error: null,
    };
  } catch (error) {
    return {
      summary: change.summary,
      preview: null,
      nextProject: project,
      hasConflict: false,
      error,
    };
  }
});

function isStillCurrent(project, change) {
  const edit = getEdit(change);
  const { status, createdIds, patch } = change;
  if (status === 'applied' && edit.createdCollectionName)
    return createdIds.some(
      (id) => findRecord(project, edit.createdCollectionName, id)?.deletedAt === null,
    );
  if (status !== 'pending' && status !== 'applied') return false;
  return isJsonEqual(
    edit.readState(project, patch.input),
    status === 'pending' ? change.stateBefore : change.stateAfter,
  );
}

/**
 * Returns the change that a tool call repeats, or null: one with the same callId, or an identical
 * edit that is still pending or in effect. A client's retry has a new callId.
 */
export function findRepeatedChange(project, { callId, patch }) {
  return (
    listActiveRecords(project.aiChanges).find(
      (change) =>
        change.callId === callId ||
        (isJsonEqual(change.patch, patch) && isStillCurrent(project, change)),
    ) ?? null
  );
}
