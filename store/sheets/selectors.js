import { memoizeByReference } from '../memoizeByReference';

const listCurrent = memoizeByReference((sheetsById) => {
  const sheets = Object.values(sheetsById).filter((sheet) => !sheet.deletedAt);
  const supersededIds = new Set();
  for (const sheet of sheets) {
    // The chain passes through deleted revisions, so only the newest one that remains is current.
    for (
      let id = sheet.supersedesSheetId;
      id && !supersededIds.has(id);
      id = sheetsById[id]?.supersedesSheetId
    )
      supersededIds.add(id);
  }
  return sheets
    .filter((sheet) => !supersededIds.has(sheet.id))
    .sort((first, second) => first.order - second.order);
});

/** Returns the sheets that count toward quantities (not deleted or superseded), in set order. */
export function listCurrentSheets(project) {
  return listCurrent(project.sheets);
}
