import { readTitleBlock } from '../../lib/sheets/readTitleBlock';
import { createProjectStore } from '../createProjectStore';
import { getStore } from '../getStore';
import { applyTitleBlocks } from './commands';
import { listCurrentSheets } from './selectors';

const SHEETS_PER_SAVE = 4;

/** Names the open project's new sheets in the background. Returns a function that stops it. */
export function startTitleBlockReader(services) {
  const projectStore = getStore(services, createProjectStore);
  const controller = new AbortController();
  /** A sheet that could not be read stays pending, and is tried again on the next launch. */
  const attemptedIds = new Set();
  let isReading = false;

  function listPendingSheets() {
    const { project } = projectStore.getState();
    if (!project || controller.signal.aborted) return [];
    return listCurrentSheets(project).filter(
      ({ id, nameSource }) => nameSource === 'pending' && !attemptedIds.has(id),
    );
  }

  async function readSheet(sheet) {
    attemptedIds.add(sheet.id);
    const textItems = await services.sheetDocuments.getTextItems(sheet, {
      priority: 'background',
      signal: controller.signal,
    });
    return { sheetId: sheet.id, titleBlock: readTitleBlock(textItems, sheet) };
  }

  async function readPendingSheets() {
    if (isReading) return;
    isReading = true;
    for (let sheets = listPendingSheets(); sheets.length > 0; sheets = listPendingSheets()) {
      const outcomes = await Promise.allSettled(sheets.slice(0, SHEETS_PER_SAVE).map(readSheet));
      const titleBlocks = outcomes.map((outcome) => outcome.value).filter(Boolean);
      if (projectStore.getState().project?.info.id === sheets[0].projectId) {
        projectStore.actions.runCommand(applyTitleBlocks, { titleBlocks }, { isUndoable: false });
      } else {
        for (const { sheetId } of titleBlocks) attemptedIds.delete(sheetId);
      }
    }
    isReading = false;
  }

  const unsubscribe = projectStore.subscribe(readPendingSheets);
  readPendingSheets();
  return () => {
    unsubscribe();
    controller.abort();
  };
}
