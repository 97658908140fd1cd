import { AppError } from '../../../lib/AppError';
import { buildLineShape } from '../../../lib/assistant/previewShapes';
import { computeScale } from '../../../lib/scale/calibration';
import { formatScale } from '../../../lib/scale/formatScale';
import { assertPointOnSheet } from '../../../lib/takeoff/drawing';
import { formatNumber } from '../../../lib/units/formatNumber';
import { formatLength } from '../../../lib/units/formatQuantity';
import { recomputeSheetMeasurements } from '../../measurements/commands';
import { getRecord } from '../../records';
import { calibrateSheet } from '../../scale/commands';
import { addSheets } from '../../sheets/commands';
import { listCurrentSheets } from '../../sheets/selectors';
import { compareSheetTotals, compareTexts, createRow, formatSheetLocation } from './summaryRows';
import { getCurrentSheet, pickFields } from './targets';

const SCALE_FIELDS = ['scaleFtPerPx', 'calibratedAt', 'scaleCheckedAt'];

/** input is { fileName, fileSize, kind, pages }, from importPlanFile. */
export const planImport = {
  createdCollectionName: 'sheets',
  readState: () => ({}),
  apply: (draft, input, fileUri) => addSheets(draft, { ...input, fileUri }),

  describe({ before, after, input }) {
    const formatSheetCount = (project) => ({
      'Sheets in the project': formatNumber(listCurrentSheets(project).length),
    });
    return {
      title: `Import “${input.fileName}”`,
      location: 'Sheets',
      rows: compareTexts(formatSheetCount(before), formatSheetCount(after)),
    };
  },
};

export const scaleUpdate = {
  targetField: 'sheetId',
  readState: (project, { sheetId }) => pickFields(getCurrentSheet(project, sheetId), SCALE_FIELDS),

  apply(draft, { sheetId, startPoint, endPoint, distanceFt }) {
    const sheet = getCurrentSheet(draft, sheetId);
    for (const point of [startPoint, endPoint]) assertPointOnSheet(point, sheet);
    const scaleFtPerPx = computeScale(startPoint, endPoint, distanceFt);
    if (scaleFtPerPx !== sheet.scaleFtPerPx) calibrateSheet(draft, { sheetId, scaleFtPerPx });
    return [];
  },

  revert(draft, { sheetId }, stateBefore) {
    // A measurement in Trash needs the scale too, for its restore.
    if (
      stateBefore.scaleFtPerPx === null &&
      Object.keys(draft.measurements[sheetId] ?? {}).length > 0
    )
      throw new AppError('scaleInUse', `sheet ${sheetId} has measurements`);
    Object.assign(getRecord(draft, 'sheets', sheetId), pickFields(stateBefore, SCALE_FIELDS));
    recomputeSheetMeasurements(draft, { sheetId });
  },

  describe(context) {
    const { before, after, input, settings } = context;
    const { sheetId } = input;
    const formatSheetScale = (project) => ({
      Scale: formatScale(project.sheets[sheetId], settings.units),
    });
    return {
      title: 'Set the scale',
      location: formatSheetLocation(after.sheets[sheetId]),
      rows: [
        ...compareTexts(formatSheetScale(before), formatSheetScale(after)),
        createRow('From a distance of', formatLength(input.distanceFt, settings.units)),
        ...compareSheetTotals(context, sheetId),
      ],
      preview: { sheetId, shapes: [buildLineShape([input.startPoint, input.endPoint])] },
    };
  },
};
