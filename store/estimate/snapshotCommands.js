import { parseName } from '../../lib/parseName';
import { toSynchronous } from '../../lib/steps';
import { getRecord, insertFrozenRecord, putRecord, readSnapshot, removeRecord } from '../records';
import { followCarriedMeasurements } from '../revisions/measurementReferences';
import { editEstimate } from './commands';
import { getEstimate, getEstimateTotals, listEstimateSnapshots, listLineItems } from './selectors';
import { decodeSnapshot, encodeSnapshotInSteps } from './snapshotContent';

export const MAX_AUTOMATIC_SNAPSHOT_COUNT = 50;
const MIN_AUTOMATIC_SNAPSHOT_COUNT = 3;
const MAX_AUTOMATIC_JSON_LENGTH = 8_000_000;

/** Removes the oldest automatic snapshots that exceed the limits. Named ones are kept. */
function pruneSnapshots(draft) {
  const snapshots = listEstimateSnapshots({
    estimateSnapshots: readSnapshot(draft.estimateSnapshots),
  });
  let jsonLength = 0;
  snapshots
    .filter((snapshot) => snapshot.reason !== 'named')
    .forEach((snapshot, index) => {
      jsonLength += snapshot.json.length;
      const isOverLimit =
        index >= MAX_AUTOMATIC_SNAPSHOT_COUNT || jsonLength > MAX_AUTOMATIC_JSON_LENGTH;
      if (isOverLimit && index >= MIN_AUTOMATIC_SNAPSHOT_COUNT)
        removeRecord(draft, 'estimateSnapshots', snapshot.id);
    });
}

/**
 * Stores the estimate as it is, and returns the snapshot's id, or null without an estimate.
 * reason is 'refresh', 'export', 'import', 'restore' or 'named', which requires name.
 */
export function* saveEstimateSnapshotInSteps(draft, { reason, name }) {
  const project = readSnapshot(draft);
  const estimate = getEstimate(project);
  if (!estimate) return null;
  const snapshotId = insertFrozenRecord(draft, 'estimateSnapshots', {
    estimateId: estimate.id,
    reason,
    name: name || reason === 'named' ? parseName(name ?? '') : null,
    bidTotal: getEstimateTotals(project).bidTotal,
    lineCount: listLineItems(project).length,
    ...(yield* encodeSnapshotInSteps(project)),
  });
  pruneSnapshots(draft);
  return snapshotId;
}

export const saveEstimateSnapshot = toSynchronous(saveEstimateSnapshotInSteps);

/** Restores lines, markups and alternate flags, after a snapshot of the state that it replaces. */
export function restoreEstimateSnapshot(draft, { snapshotId }) {
  const project = readSnapshot(draft);
  const { estimate, lineItems, scopes } = decodeSnapshot(
    getRecord(project, 'estimateSnapshots', snapshotId),
  );
  saveEstimateSnapshot(draft, { reason: 'restore' });

  Object.assign(editEstimate(draft), estimate);
  const restoredIds = new Set(lineItems.map((line) => line.id));
  const deletedAt = new Date().toISOString();
  for (const line of listLineItems(project)) {
    if (!restoredIds.has(line.id)) putRecord(draft, 'lineItems', { ...line, deletedAt });
  }
  for (const line of lineItems) putRecord(draft, 'lineItems', line);
  followCarriedMeasurements(draft);

  const scopesByCode = new Map(scopes.map((scope) => [scope.code, scope]));
  for (const scope of Object.values(draft.scopes)) {
    scope.isAlternate = (scopesByCode.get(scope.code) ?? scope).isAlternate;
  }
}

export function deleteEstimateSnapshot(draft, { snapshotId }) {
  removeRecord(draft, 'estimateSnapshots', snapshotId);
}
