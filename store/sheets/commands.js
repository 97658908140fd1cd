import { MAX_NAME_LENGTH } from '../../constants/limits';
import { parseName } from '../../lib/parseName';
import { deleteRecord, getRecord, insertRecord, readSnapshot } from '../records';
import { listCurrentSheets } from './selectors';

function getDefaultName(fileName, pageIndex, pageCount) {
  if (pageCount > 1) return `Page ${pageIndex + 1}`;
  return fileName.replace(/\.\w+$/, '').slice(0, MAX_NAME_LENGTH) || 'Sheet';
}

/** Adds one sheet for each of pages ({ widthPx, heightPx }) and returns the sheet ids. */
export function addSheets(draft, { fileUri, fileName, kind, pages }) {
  const lastOrder = listCurrentSheets(readSnapshot(draft)).at(-1)?.order ?? -1;
  return pages.map(({ widthPx, heightPx }, pageIndex) =>
    insertRecord(draft, 'sheets', {
      projectId: draft.info.id,
      fileUri,
      fileName,
      kind,
      pageIndex,
      widthPx,
      heightPx,
      name: getDefaultName(fileName, pageIndex, pages.length),
      order: lastOrder + 1 + pageIndex,
    }),
  );
}

export function renameSheet(draft, { sheetId, name, title }) {
  const sheet = getRecord(draft, 'sheets', sheetId);
  sheet.name = parseName(name);
  sheet.title = title.trim();
  sheet.nameSource = 'user';
}

/** sheetIds lists the current sheets in their new order. */
export function reorderSheets(draft, { sheetIds }) {
  sheetIds.forEach((sheetId, index) => {
    getRecord(draft, 'sheets', sheetId).order = index;
  });
}

export function deleteSheet(draft, { sheetId }) {
  deleteRecord(draft, 'sheets', sheetId);
}
