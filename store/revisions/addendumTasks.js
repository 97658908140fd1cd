import { assertNotCancelled, isCancellationError } from '../../lib/cancellation';
import { readTitleBlock } from '../../lib/sheets/readTitleBlock';
import { createCheckpointStore } from '../checkpoints/createCheckpointStore';
import { createProjectStore } from '../createProjectStore';
import { getStore } from '../getStore';
import { analyzeSheet, EMPTY_ANALYSIS } from '../scale/analyzeSheet';
import { releaseFiles } from '../trash/cleanup';
import { applyAddendum, assertUndoable, undoAddendum } from './addendumCommands';
import { saveComparison } from './comparisonCommands';
import { addPendingPages, matchPendingPages, removePendingPages } from './pendingCommands';
import { listPendingPairs } from './selectors';

// Work on the open project that waits for the engine or for storage. task is { signal, onProgress }.

const getProject = (services) => getStore(services, createProjectStore).getState().project;

/** Pending pages and comparisons stay out of the undo history, which is for edits to the job. */
export function runUntrackedCommand(services, command, input) {
  return getStore(services, createProjectStore).actions.runCommand(command, input, {
    isUndoable: false,
  });
}

/** The onStored callback of importPlanFile. */
export function storePendingFile(services, storedFile) {
  runUntrackedCommand(services, addPendingPages, storedFile);
  return storedFile.fileUri;
}

/** Reads the sheet numbers of the pending pages that have none yet, and pairs the pages. */
export async function readPendingPages(services, { signal, onProgress }) {
  const pages = listPendingPairs(getProject(services))
    .map(({ sheet }) => sheet)
    .filter(({ nameSource }) => nameSource === 'pending');
  const titleBlocks = [];
  try {
    for (const [index, page] of pages.entries()) {
      onProgress({ message: page.name, fraction: index / pages.length });
      const textItems = await services.sheetDocuments.getTextItems(page, { signal });
      titleBlocks.push({ pageId: page.id, titleBlock: readTitleBlock(textItems, page) });
    }
  } finally {
    runUntrackedCommand(services, matchPendingPages, { titleBlocks });
  }
}

/** Compares a pair in the engine, stores the comparison and resolves to the engine's result. */
export async function comparePair(
  services,
  { sheet, previousSheet },
  { manualMatrix = null, signal },
) {
  const { sheetDocuments } = services;
  const previous = {
    source: await sheetDocuments.getSource(previousSheet),
    pageIndex: previousSheet.pageIndex,
  };
  const result = await sheetDocuments.request(
    'comparePages',
    sheet,
    { previous, manualMatrix },
    { signal },
  );
  assertNotCancelled(signal);
  runUntrackedCommand(services, saveComparison, {
    sheetId: sheet.id,
    previousSheetId: previousSheet.id,
    ...result,
  });
  return result;
}

/** A page that cannot be analyzed is treated like a scan, which has nothing to check against. */
async function analyzeRevision({ sheetDocuments }, { sheet, previousSheet }, signal) {
  if (previousSheet.scaleFtPerPx === null) return EMPTY_ANALYSIS;
  return analyzeSheet(sheetDocuments, sheet, { signal }).catch((error) => {
    if (isCancellationError(error)) throw error;
    return { ...EMPTY_ANALYSIS, isScan: true };
  });
}

/**
 * Compares each pair, takes a checkpoint and applies the addendum. Resolves to { isApplied }. It
 * stops, with isApplied false, when it is the first to find that a pair cannot be aligned.
 */
export async function applyPendingAddendum(services, name, { signal, onProgress }) {
  const pairs = listPendingPairs(getProject(services)).filter(({ previousSheet }) => previousSheet);
  const revisions = [];
  for (const [index, pair] of pairs.entries()) {
    onProgress({ message: `Comparing ${pair.previousSheet.name}`, fraction: index / pairs.length });
    const manualMatrix = pair.comparison?.alignment === 'manual' ? pair.comparison.matrix : null;
    revisions.push({
      sheetId: pair.sheet.id,
      previousSheetId: pair.previousSheet.id,
      comparison: await comparePair(services, pair, { manualMatrix, signal }),
      analysis: await analyzeRevision(services, pair, signal),
    });
  }
  if (
    revisions.some(
      ({ comparison }, index) => comparison.alignment === 'failed' && !pairs[index].comparison,
    )
  )
    return { isApplied: false };

  onProgress({ message: 'Saving a checkpoint', fraction: 1 });
  await getStore(services, createCheckpointStore).actions.createCheckpoint(`Before ${name}`, {
    signal,
  });
  assertNotCancelled(signal);
  getStore(services, createProjectStore).actions.runCommand(applyAddendum, { name, revisions });
  return { isApplied: true };
}

export async function undoAppliedAddendum(services, addendum, { signal }) {
  assertUndoable(getProject(services), addendum.id);
  await getStore(services, createCheckpointStore).actions.createCheckpoint(
    `Before undoing ${addendum.name}`,
    { signal },
  );
  assertNotCancelled(signal);
  getStore(services, createProjectStore).actions.runCommand(undoAddendum, {
    addendumId: addendum.id,
  });
}

/** Removes the pending pages and their files. An undo step could refer to them, so none is kept. */
export function discardPendingPages(services) {
  const { actions } = getStore(services, createProjectStore);
  const fileKeys = new Set(
    listPendingPairs(getProject(services)).map(({ sheet }) => sheet.fileUri),
  );
  return releaseFiles(services, [...fileKeys], async () => {
    runUntrackedCommand(services, removePendingPages);
    actions.clearHistory();
    await actions.flush();
  });
}
