import { IDENTITY_MATRIX } from '../../lib/geometry/affine';
import { applyCommand } from '../../store/applyCommand';
import { addLineItems } from '../../store/estimate/commands';
import { addMeasurement } from '../../store/measurements/commands';
import { listCurrentMeasurements } from '../../store/measurements/selectors';
import { insertRecord } from '../../store/records';
import { applyAddendum, undoAddendum } from '../../store/revisions/addendumCommands';
import { addPendingPages, matchPendingPages } from '../../store/revisions/pendingCommands';
import { listAddenda, listPendingPairs } from '../../store/revisions/selectors';
import { EMPTY_ANALYSIS } from '../../store/scale/analyzeSheet';
import { listCurrentSheets } from '../../store/sheets/selectors';
import { buildSampleProject } from './buildProject';

export const REVIEWED_AT = '2027-01-05T15:00:00.000Z';
export const SHIFT = [1, 0, 0, 1, 20, 10];
export const HALF_SIZE_ROTATION = [0, 0.5, -0.5, 0, 900, 0];
/** One changed cell, from (600, 600) to (700, 700). */
const CHANGE = {
  regions: [{ box: [600, 600, 700, 700], kind: 'added' }],
  changedInk: { cellSizePx: 100, rows: [...Array(6).fill(''), '      #'] },
};

/** Two reviewed lengths on A-101. A line and a 3D element use "Wall", and CHANGE touches "Conduit". */
export function buildLinkedProject(populate = () => {}) {
  return buildSampleProject((draft) => {
    const addLength = (label, points) =>
      addMeasurement(draft, {
        id: label,
        label,
        points,
        sheetId: 'A-101',
        type: 'length',
        reviewedAt: REVIEWED_AT,
      });
    addLength('Wall', [
      [100, 100],
      [280, 100],
    ]);
    addLength('Conduit', [
      [500, 650],
      [860, 650],
    ]);
    addLineItems(draft, {
      source: 'takeoff',
      lines: [
        {
          description: 'Wall',
          unit: 'LF',
          takeoffQty: 10,
          quantityMode: 'takeoff',
          quantitySources: [{ kind: 'measurement', id: 'Wall' }],
        },
      ],
    });
    insertRecord(draft, 'modelElements', { id: 'element', kind: 'wall', measurementId: 'Wall' });
    populate(draft);
  });
}

export function importPages(project, numbers = ['A-101']) {
  return applyCommand(project, (draft) => {
    addPendingPages(draft, {
      fileUri: 'sources/addendum.pdf',
      fileName: 'Addendum.pdf',
      kind: 'pdf',
      pages: numbers.map(() => ({ widthPx: 2592, heightPx: 1728 })),
    });
    const titleBlocks = Object.keys(draft.pendingPages).map((pageId, index) => ({
      pageId,
      titleBlock: { number: numbers[index], title: '' },
    }));
    matchPendingPages(draft, { titleBlocks });
  });
}

export function applyPages(
  project,
  {
    name = 'Addendum 1',
    matrix = IDENTITY_MATRIX,
    alignment = 'automatic',
    analysis = EMPTY_ANALYSIS,
  } = {},
) {
  const revisions = listPendingPairs(project).map(({ sheet, previousSheet }) => ({
    sheetId: sheet.id,
    previousSheetId: previousSheet?.id,
    comparison: { matrix, alignment, ...CHANGE },
    analysis,
  }));
  return applyCommand(project, applyAddendum, { name, revisions });
}

export const reviseFloorPlan = (project, options) => applyPages(importPages(project), options);
export const undoNewestAddendum = (project) =>
  applyCommand(project, undoAddendum, { addendumId: listAddenda(project)[0].id });
export const findMeasurement = (project, label) =>
  listCurrentMeasurements(project).find((measurement) => measurement.label === label);
export const getFloorPlan = (project) =>
  listCurrentSheets(project).find(({ name }) => name === 'A-101');
