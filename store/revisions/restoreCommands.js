import { IDENTITY_MATRIX } from '../../lib/geometry/affine';
import { getRecord, readSnapshot } from '../records';
import { carryCallout, carryMeasurementForReview } from './carrySheetContent';
import { followCarriedMeasurements } from './measurementReferences';
import { listRevisionsFrom, listRevisionsUpTo } from './revisionChain';
import { findStoredComparison } from './selectors';

const CARRY_BY_COLLECTION = { measurements: carryMeasurementForReview, callouts: carryCallout };

/** Restores every revision of a sheet, so that the newest one is current again. */
export function restoreRevisions(draft, sheetId) {
  const sheets = readSnapshot(draft.sheets);
  const revisions = [...listRevisionsUpTo(sheets, sheetId), ...listRevisionsFrom(sheets, sheetId)];
  for (const { id } of revisions) getRecord(draft, 'sheets', id).deletedAt = null;
}

/**
 * Copies a restored measurement or callout onto each revision that replaced its sheet while it was
 * in Trash. It would otherwise stay on a superseded sheet, where it does not count.
 */
export function carryRestoredRecord(draft, collectionName, id) {
  const carryRecord = CARRY_BY_COLLECTION[collectionName];
  if (!carryRecord) return;
  const readRecord = (recordId) => readSnapshot(getRecord(draft, collectionName, recordId));
  let record = readRecord(id);
  const [, ...laterSheets] = listRevisionsFrom(readSnapshot(draft.sheets), record.sheetId).filter(
    ({ deletedAt }) => !deletedAt,
  );
  for (const sheet of laterSheets) {
    const comparison = findStoredComparison(readSnapshot(draft), sheet.id);
    record = readRecord(carryRecord(draft, record, sheet, comparison?.matrix ?? IDENTITY_MATRIX));
  }
  if (laterSheets.length > 0) followCarriedMeasurements(draft);
}
