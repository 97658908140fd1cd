// A sheet's revisions form a chain through supersedesSheetId. Deleted revisions are part of it.

/** Follows findNext(sheet) from sheet, which is included. It stops at a cycle in imported data. */
function followChain(sheet, findNext) {
  const sheets = new Set();
  for (let next = sheet; next && !sheets.has(next); next = findNext(next)) sheets.add(next);
  return [...sheets];
}

/** Returns the sheet and the revisions that it replaced, newest first. */
export function listRevisionsUpTo(sheetsById, sheetId) {
  return followChain(sheetsById[sheetId], (sheet) => sheetsById[sheet.supersedesSheetId]);
}

/** Returns the sheet and the revisions that replaced it, oldest first. */
export function listRevisionsFrom(sheetsById, sheetId) {
  const sheets = Object.values(sheetsById);
  return followChain(sheetsById[sheetId], ({ id }) =>
    sheets.find((other) => other.supersedesSheetId === id),
  );
}
