import { getRecord, insertRecord, readSnapshot, removeRecord } from '../records';
import { findStoredComparison } from './selectors';

export function removeComparison(draft, sheetId) {
  const comparison = findStoredComparison(readSnapshot(draft), sheetId);
  if (comparison) removeRecord(draft, 'comparisons', comparison.id);
}

/** A region that the stored comparison has too stays viewed. */
export function saveComparison(draft, { sheetId, previousSheetId, matrix, alignment, regions }) {
  const stored = findStoredComparison(readSnapshot(draft), sheetId);
  const storedRegions = stored?.previousSheetId === previousSheetId ? stored.regions : [];
  const viewedBoxes = new Set(
    storedRegions.filter(({ isViewed }) => isViewed).map(({ box }) => box.join()),
  );
  removeComparison(draft, sheetId);
  insertRecord(draft, 'comparisons', {
    sheetId,
    previousSheetId,
    matrix,
    alignment,
    regions: regions.map(({ box, kind }) => ({ box, kind, isViewed: viewedBoxes.has(box.join()) })),
  });
}

export function markRegionViewed(draft, { comparisonId, regionIndex }) {
  getRecord(draft, 'comparisons', comparisonId).regions[regionIndex].isViewed = true;
}
