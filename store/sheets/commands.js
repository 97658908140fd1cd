import { MAX_NAME_LENGTH } from '../../constants/limits';
import { parseName } from '../../lib/parseName';
import { deleteRecord, findRecord, getRecord, insertRecord, readSnapshot } from '../records';
import { listRevisionsUpTo } from '../revisions/revisionChain';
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

/** toIndex is the sheet's new position among the current sheets. */
export function moveSheet(draft, { sheetId, toIndex }) {
  const sheetIds = listCurrentSheets(readSnapshot(draft))
    .map(({ id }) => id)
    .filter((id) => id !== sheetId);
  sheetIds.splice(toIndex, 0, sheetId);
  sheetIds.forEach((id, index) => {
    getRecord(draft, 'sheets', id).order = index;
  });
}

/** The earlier revisions go to Trash too, or their obsolete takeoffs would count again. */
export function deleteSheet(draft, { sheetId }) {
  const [, ...earlierRevisions] = listRevisionsUpTo(readSnapshot(draft.sheets), sheetId);
  deleteRecord(draft, 'sheets', sheetId);
  for (const { id } of earlierRevisions) deleteRecord(draft, 'sheets', id);
}

/** titleBlocks is [{ sheetId, titleBlock }], from readTitleBlock. A name that the user gave stays. */
export function applyTitleBlocks(draft, { titleBlocks }) {
  for (const { sheetId, titleBlock } of titleBlocks) {
    const sheet = findRecord(draft, 'sheets', sheetId);
    if (sheet?.nameSource !== 'pending') continue;
    sheet.nameSource = titleBlock ? 'titleBlock' : 'file';
    if (titleBlock)
      Object.assign(sheet, {
        name: titleBlock.number,
        title: titleBlock.title.slice(0, MAX_NAME_LENGTH),
      });
  }
}
