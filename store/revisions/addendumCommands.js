import { AppError } from '../../lib/AppError';
import { invertMatrix } from '../../lib/geometry/affine';
import { parseName } from '../../lib/parseName';
import { COLLECTIONS_BY_NAME } from '../collections';
import { deleteMeasurements } from '../measurements/commands';
import {
  deleteRecord,
  findRecord,
  getRecord,
  insertRecord,
  listActiveRecords,
  readSnapshot,
  removeRecord,
} from '../records';
import { followRevisions } from '../rollPlots/followRevisions';
import { listCurrentSheets } from '../sheets/selectors';
import { purgeTrashItems } from '../trash/commands';
import { carrySheetContent } from './carrySheetContent';
import { removeComparison, saveComparison } from './comparisonCommands';
import { followCarriedMeasurements, replaceMeasurementReferences } from './measurementReferences';
import { insertPendingPage, removePendingPages } from './pendingCommands';
import { restoreRevisions } from './restoreCommands';
import { pickPageFields } from './schema';
import {
  findStoredComparison,
  listAddenda,
  listAddendumSheets,
  listLaterMeasurements,
  listPendingPairs,
} from './selectors';

/** Returns the trimmed name. Throws when an addendum other than addendumId has it. */
export function parseAddendumName(project, text, addendumId = null) {
  const name = parseName(text);
  if (
    listAddenda(project).some(
      (other) => other.id !== addendumId && other.name.toLowerCase() === name.toLowerCase(),
    )
  )
    throw new AppError('addendumNameTaken', `an addendum named "${name}" exists`);
  return name;
}

/** Records an addendum, which the bid then acknowledges, and returns its id. */
export function addAddendum(draft, { name }) {
  return insertRecord(draft, 'addenda', { name: parseAddendumName(readSnapshot(draft), name) });
}

export function renameAddendum(draft, { addendumId, name }) {
  getRecord(draft, 'addenda', addendumId).name = parseAddendumName(
    readSnapshot(draft),
    name,
    addendumId,
  );
}

function insertRevisedSheet(draft, { sheet: page, previousSheet }, fields) {
  // A page with no readable number keeps the name of the sheet that it replaces.
  const { name, title, nameSource } =
    previousSheet && page.nameSource !== 'titleBlock' ? previousSheet : page;
  insertRecord(draft, 'sheets', {
    ...pickPageFields(page),
    id: page.id,
    projectId: draft.info.id,
    name,
    title,
    nameSource,
    supersedesSheetId: previousSheet?.id ?? null,
    ...fields,
  });
}

/**
 * Turns the pending pages into the current sheets, and returns the addendum's id. revisions has a
 * { sheetId, previousSheetId, comparison, analysis } for each page that replaces a sheet.
 */
export function applyAddendum(draft, { name, revisions }) {
  const project = readSnapshot(draft);
  const addendumId = addAddendum(draft, { name });
  const lastOrder = listCurrentSheets(project).at(-1)?.order ?? -1;

  const movesBySheetId = new Map();

  for (const [index, pair] of listPendingPairs(project).entries()) {
    const { sheet: page, previousSheet } = pair;
    if (page.isSkipped) continue;
    insertRevisedSheet(draft, pair, {
      addendumId,
      order: previousSheet?.order ?? lastOrder + 1 + index,
    });
    if (!previousSheet) {
      removeComparison(draft, page.id);
      continue;
    }
    const revision = revisions.find(
      ({ sheetId, previousSheetId }) => sheetId === page.id && previousSheetId === previousSheet.id,
    );
    if (!revision)
      throw new AppError('addendumPairsChanged', `revisions has no entry for page ${page.id}`);
    saveComparison(draft, {
      sheetId: page.id,
      previousSheetId: previousSheet.id,
      ...revision.comparison,
    });
    carrySheetContent(draft, project, { ...revision, previousSheet });
    movesBySheetId.set(previousSheet.id, {
      sheet: page,
      matrix: revision.comparison.matrix,
      isAligned: revision.comparison.alignment !== 'failed',
    });
  }
  followCarriedMeasurements(draft);
  followRevisions(draft, project, movesBySheetId);
  removePendingPages(draft);
  return addendumId;
}

/** Throws when undoing the addendum would orphan a later one or lose a drawing. */
export function assertUndoable(project, addendumId) {
  const sheets = listAddendumSheets(project, addendumId);
  if (sheets.length > 0 && listPendingPairs(project).length > 0)
    throw new AppError('addendumStillPending', 'pendingPages is not empty');
  for (const { id, name } of sheets) {
    if (Object.values(project.sheets).some((other) => other.supersedesSheetId === id))
      throw new AppError('addendumRevisedAgain', `sheet ${id} is superseded`, { sheetName: name });
    const previousSheetId = findStoredComparison(project, id)?.previousSheetId;
    if (previousSheetId && !project.sheets[previousSheetId])
      throw new AppError('addendumOriginalPurged', `sheet ${previousSheetId} is purged`, {
        sheetName: name,
      });
  }
}

/** Keeps a takeoff that spans sheets whole: it is deleted on all of them or on none. */
function deleteBrokenSpans(draft, project, addendumId, links) {
  const laterSpanParts = listLaterMeasurements(project, addendumId).filter(({ spanId }) => spanId);
  deleteMeasurements(draft, { measurementIds: laterSpanParts.map(({ id }) => id) });
  for (const { measurementId, previousMeasurementId } of links) {
    const original = findRecord(project, 'measurements', previousMeasurementId);
    const copy = findRecord(project, 'measurements', measurementId);
    if (original?.spanId && (!copy || copy.deletedAt))
      deleteRecord(draft, 'measurements', original.id);
  }
}

/** Makes the earlier revisions current again, and returns the addendum's sheets to pending pages. */
export function undoAddendum(draft, { addendumId }) {
  assertUndoable(readSnapshot(draft), addendumId);
  for (const { id } of listAddendumSheets(readSnapshot(draft), addendumId))
    restoreRevisions(draft, id);
  const project = readSnapshot(draft);
  const sheets = listAddendumSheets(project, addendumId);
  const links = sheets.flatMap(({ id }) => listActiveRecords(project.measurementLinks[id]));
  replaceMeasurementReferences(
    draft,
    new Map(links.map((link) => [link.measurementId, link.previousMeasurementId])),
  );
  deleteBrokenSpans(draft, project, addendumId, links);
  for (const { id } of sheets) deleteRecord(draft, 'sheets', id);
  purgeTrashItems(draft, { items: [{ collection: COLLECTIONS_BY_NAME.sheets, records: sheets }] });
  removeRecord(draft, 'addenda', addendumId);

  const movesBySheetId = new Map();
  for (const sheet of sheets) {
    insertPendingPage(draft, {
      ...pickPageFields(sheet),
      id: sheet.id,
      targetSheetId: sheet.supersedesSheetId,
    });
    const comparison = findStoredComparison(project, sheet.id);
    if (!comparison || !sheet.supersedesSheetId) continue;
    getRecord(draft, 'sheets', sheet.supersedesSheetId).order = sheet.order;
    movesBySheetId.set(sheet.id, {
      sheet: project.sheets[sheet.supersedesSheetId],
      matrix: invertMatrix(comparison.matrix),
      isAligned: comparison.alignment !== 'failed',
    });
  }
  followRevisions(draft, project, movesBySheetId);
}
