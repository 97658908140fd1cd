const getExactKey = (name) => name.trim().toUpperCase();
const getLooseKey = (name) => getExactKey(name).replace(/[\s._\u2010-\u2015-]/g, '');

/**
 * Pairs pages with sheets by name, the sheet number, and returns a Map from page id to sheet id.
 * "A101" matches "A-101" when no exact match exists. A number that several sheets share matches
 * none of them, and a sheet is paired at most once.
 */
export function matchSheets(pages, sheets) {
  const sheetIdsByPageId = new Map();
  const unpairedSheets = new Set(sheets);
  for (const getKey of [getExactKey, getLooseKey]) {
    for (const page of pages.filter(({ id }) => !sheetIdsByPageId.has(id))) {
      const matches = [...unpairedSheets].filter(({ name }) => getKey(name) === getKey(page.name));
      if (matches.length !== 1) continue;
      sheetIdsByPageId.set(page.id, matches[0].id);
      unpairedSheets.delete(matches[0]);
    }
  }
  return sheetIdsByPageId;
}
