import { readAddendumNumber } from '../../lib/revisions/readAddendumNumber';
import { listSheetMeasurements } from '../measurements/selectors';
import { memoizeByReference } from '../memoizeByReference';
import { listActiveRecords } from '../records';
import { listCurrentSheets } from '../sheets/selectors';

const sortByOrder = (records) => [...records].sort((first, second) => first.order - second.order);

const listNewestFirst = memoizeByReference((addendaById) =>
  [...listActiveRecords(addendaById)]
    .reverse()
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt)),
);

/** Returns the applied addenda, newest first. */
export function listAddenda(project) {
  return listNewestFirst(project.addenda);
}

/** Suggests the first unused number that one of fileNames states, or else the next number. */
export function suggestAddendumName(project, fileNames = []) {
  const numbers = listAddenda(project).map(({ name }) => Number(name.match(/\d+/)?.[0] ?? 0));
  const statedNumber = fileNames
    .map(readAddendumNumber)
    .find((number) => number && !numbers.includes(number));
  return `Addendum ${statedNumber ?? Math.max(numbers.length, ...numbers) + 1}`;
}

/** Returns the addendum's sheets in set order, deleted ones included. */
export function listAddendumSheets(project, addendumId) {
  return sortByOrder(
    Object.values(project.sheets).filter((sheet) => sheet.addendumId === addendumId),
  );
}

const indexBySheetId = memoizeByReference(
  (comparisonsById) =>
    new Map(
      listActiveRecords(comparisonsById).map((comparison) => [comparison.sheetId, comparison]),
    ),
);

/** Returns the comparison of a sheet or a pending page, whichever sheet it was made with, or null. */
export function findStoredComparison(project, sheetId) {
  return indexBySheetId(project.comparisons).get(sheetId) ?? null;
}

function createPair(project, sheet, previousSheet) {
  const comparison = findStoredComparison(project, sheet.id);
  const isValid = previousSheet !== null && comparison?.previousSheetId === previousSheet.id;
  return { sheet, previousSheet, comparison: isValid ? comparison : null };
}

/**
 * Returns a pair, { sheet, previousSheet, comparison }, for each pending page. sheet is the page.
 * previousSheet is null unless the page replaces a current sheet.
 */
export const listPendingPairs = memoizeByReference((project) => {
  const sheetsById = new Map(listCurrentSheets(project).map((sheet) => [sheet.id, sheet]));
  return sortByOrder(listActiveRecords(project.pendingPages)).map((page) =>
    createPair(project, page, sheetsById.get(page.targetSheetId) ?? null),
  );
});

/** Returns the pair of a sheet or a pending page, or null when it has no earlier revision. */
export const findPair = memoizeByReference((project, sheetId) => {
  const sheet = project.sheets[sheetId];
  const pair = sheet
    ? createPair(project, sheet, project.sheets[sheet.supersedesSheetId] ?? null)
    : listPendingPairs(project).find((pending) => pending.sheet.id === sheetId);
  return pair?.previousSheet ? pair : null;
});

export function countUnviewedRegions(comparison) {
  return comparison?.regions.filter(({ isViewed }) => !isViewed).length ?? 0;
}

/**
 * Returns [{ addendum, pairs }], newest first. A pair also has isCurrent, and changedMeasurementIds
 * for the takeoffs that still need review.
 */
export const listAddendumSummaries = memoizeByReference((project) => {
  const currentSheets = new Set(listCurrentSheets(project));
  return listAddenda(project).map((addendum) => ({
    addendum,
    pairs: listAddendumSheets(project, addendum.id)
      .filter(({ deletedAt }) => !deletedAt)
      .map((sheet) => ({
        ...createPair(project, sheet, project.sheets[sheet.supersedesSheetId] ?? null),
        isCurrent: currentSheets.has(sheet),
        changedMeasurementIds: listSheetMeasurements(project, sheet.id)
          .filter(({ changedByAddendumId }) => changedByAddendumId)
          .map(({ id }) => id),
      })),
  }));
});

/** Returns the measurements drawn on the addendum's sheets after it was applied. */
export function listLaterMeasurements(project, addendumId) {
  return listAddendumSheets(project, addendumId).flatMap((sheet) => {
    const carriedIds = new Set(
      listActiveRecords(project.measurementLinks[sheet.id]).map(
        ({ measurementId }) => measurementId,
      ),
    );
    return listSheetMeasurements(project, sheet.id).filter(({ id }) => !carriedIds.has(id));
  });
}
