import { memoizeByReference } from '../memoizeByReference';

const listCurrent = memoizeByReference((sheetsById) => {
  const sheets = Object.values(sheetsById).filter((sheet) => !sheet.deletedAt);
  const supersededIds = new Set(sheets.map((sheet) => sheet.supersedesSheetId));
  return sheets
    .filter((sheet) => !supersededIds.has(sheet.id))
    .sort((first, second) => first.order - second.order);
});

/** Returns the sheets that count toward quantities (not deleted or superseded), in set order. */
export function listCurrentSheets(project) {
  return listCurrent(project.sheets);
}
