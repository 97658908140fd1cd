import { AppError } from '../../lib/AppError';
import { isJsonEqual } from '../../lib/assistant/isJsonEqual';
import {
  deleteRecord,
  findRecord,
  getRecord,
  insertRecord,
  readSnapshot,
  removeRecord,
} from '../records';
import { getEdit } from './edits/getEdit';
import { listDecidedChanges, listPendingChanges } from './selectors';

const MAX_PENDING_COUNT = 200;
const MAX_DECIDED_COUNT = 200;

function getChange(draft, changeId, expectedStatus) {
  const change = readSnapshot(getRecord(draft, 'aiChanges', changeId));
  if (change.status !== expectedStatus)
    throw new AppError(
      'changeAlreadyDecided',
      `change ${changeId} has status ${change.status}, expected ${expectedStatus}`,
    );
  return change;
}

function decideChange(draft, changeId, fields) {
  Object.assign(
    draft.aiChanges[changeId],
    { decidedAt: new Date().toISOString(), fileUri: null },
    fields,
  );
}

/** Adds a pending change and returns its id. fields needs callId, patch, stateBefore and summary. */
function addChange(draft, fields) {
  const changes = { aiChanges: readSnapshot(draft.aiChanges) };
  for (const { id } of listDecidedChanges(changes).slice(MAX_DECIDED_COUNT))
    removeRecord(draft, 'aiChanges', id);
  const target = fields.patch.input[getEdit(fields).targetField] ?? draft.info.id;
  return insertRecord(draft, 'aiChanges', { ...fields, projectId: draft.info.id, target });
}

export function proposeChange(draft, fields) {
  const pendingCount = listPendingChanges({ aiChanges: readSnapshot(draft.aiChanges) }).length;
  if (pendingCount >= MAX_PENDING_COUNT)
    throw new AppError(
      'tooManyPendingChanges',
      `pending count ${pendingCount} >= ${MAX_PENDING_COUNT}`,
    );
  return addChange(draft, fields);
}

/** externalIds are the ids that the edit's applyExternally returned, when it has one. */
export function applyChange(draft, { changeId, summary, externalIds = [] }) {
  const change = getChange(draft, changeId, 'pending');
  const edit = getEdit(change);
  const { input } = change.patch;
  const stateBefore = edit.readState(draft, input);
  const createdIds = [...edit.apply(draft, input, change.fileUri), ...externalIds];
  decideChange(draft, changeId, {
    status: 'applied',
    summary,
    createdIds,
    stateBefore,
    stateAfter: edit.readState(draft, input),
  });
}

export function applyChanges(draft, { applications }) {
  for (const application of applications) applyChange(draft, application);
}

export function addAppliedChange(draft, { externalIds, ...fields }) {
  const changeId = addChange(draft, fields);
  applyChange(draft, { changeId, summary: fields.summary, externalIds });
  return changeId;
}

export function markChangesRejected(draft, { changeIds }) {
  for (const changeId of changeIds)
    decideChange(draft, getChange(draft, changeId, 'pending').id, { status: 'rejected' });
}

/** Returns a rejected change to review. Not for an import, whose file was deleted on rejection. */
export function reopenChange(draft, { changeId }) {
  decideChange(draft, getChange(draft, changeId, 'rejected').id, {
    status: 'pending',
    decidedAt: null,
  });
}

/** Undoes an applied change, whatever has been done since, unless its own target was edited. */
export function revertChange(draft, { changeId }) {
  const change = getChange(draft, changeId, 'applied');
  const { createdCollectionName, readState, revert } = getEdit(change);
  if (revert) {
    if (!isJsonEqual(readState(draft, change.patch.input), change.stateAfter))
      throw new AppError('changeEditedSince', `target ${change.target} differs from stateAfter`);
    revert(draft, change.patch.input, change.stateBefore);
  } else if (createdCollectionName) {
    for (const id of change.createdIds)
      if (findRecord(draft, createdCollectionName, id)?.deletedAt === null)
        deleteRecord(draft, createdCollectionName, id);
  }
  decideChange(draft, changeId, { status: 'undone' });
}
