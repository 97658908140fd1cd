import { MAX_NAME_LENGTH } from '../../constants/limits';
import { matchSheets } from '../../lib/revisions/matchSheets';
import { findRecord, getRecord, insertRecord, readSnapshot, removeRecord } from '../records';
import { listCurrentSheets } from '../sheets/selectors';
import { removeComparison } from './comparisonCommands';
import { listPendingPairs } from './selectors';

/** Appends a page that awaits confirmation. */
export function insertPendingPage(draft, fields) {
  const order = Math.max(-1, ...Object.values(draft.pendingPages).map((page) => page.order)) + 1;
  insertRecord(draft, 'pendingPages', { ...fields, order });
}

/** Takes the stored file of importPlanFile. */
export function addPendingPages(draft, { fileUri, fileName, kind, pages }) {
  const baseName = fileName.replace(/\.\w+$/, '').slice(0, MAX_NAME_LENGTH) || 'Sheet';
  pages.forEach(({ widthPx, heightPx }, pageIndex) => {
    const name = pages.length > 1 ? `Page ${pageIndex + 1}` : baseName;
    insertPendingPage(draft, { fileUri, fileName, kind, pageIndex, widthPx, heightPx, name });
  });
}

/** Names pages from titleBlocks ([{ pageId, titleBlock }]) and pairs them with free sheets. */
export function matchPendingPages(draft, { titleBlocks }) {
  const unpairedPages = [];
  for (const { pageId, titleBlock } of titleBlocks) {
    const page = findRecord(draft, 'pendingPages', pageId);
    if (!page) continue;
    page.nameSource = titleBlock ? 'titleBlock' : 'file';
    if (titleBlock)
      Object.assign(page, {
        name: titleBlock.number,
        title: titleBlock.title.slice(0, MAX_NAME_LENGTH),
      });
    // "Page 2" of an addendum says nothing about "Page 2" of the original set.
    const hasName = titleBlock || !/^Page \d+$/.test(page.name);
    if (hasName && page.targetSheetId === null && !page.isSkipped) unpairedPages.push(page);
  }
  const project = readSnapshot(draft);
  const pairedSheets = new Set(listPendingPairs(project).map(({ previousSheet }) => previousSheet));
  const freeSheets = listCurrentSheets(project).filter((sheet) => !pairedSheets.has(sheet));
  for (const [pageId, sheetId] of matchSheets(unpairedPages, freeSheets))
    getRecord(draft, 'pendingPages', pageId).targetSheetId = sheetId;
}

/** With no targetSheetId the page is a new sheet, or is left out. A sheet has one replacement. */
export function pairPendingPage(draft, { pageId, targetSheetId = null, isSkipped = false }) {
  for (const page of Object.values(draft.pendingPages)) {
    if (page.targetSheetId === targetSheetId) page.targetSheetId = null;
  }
  Object.assign(getRecord(draft, 'pendingPages', pageId), { targetSheetId, isSkipped });
}

export function removePendingPages(draft) {
  for (const pageId of Object.keys(draft.pendingPages)) {
    removeRecord(draft, 'pendingPages', pageId);
    if (!findRecord(draft, 'sheets', pageId)) removeComparison(draft, pageId);
  }
}
