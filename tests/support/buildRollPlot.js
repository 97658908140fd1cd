import { toUtilityPlanPoint, UTILITY_SHEET_LENGTH_FT } from '../../dev/sample/drawUtilityPlan';
import { getBoxCorners } from '../../lib/geometry/points';
import {
  createRollPlot,
  cropRollPlotSheet,
  joinRollPlotSheets,
} from '../../store/rollPlots/commands';

export const SEWER_CROP = getBoxCorners([
  ...toUtilityPlanPoint(0, -150),
  ...toUtilityPlanPoint(UTILITY_SHEET_LENGTH_FT, 150),
]);

/**
 * Joins the sample's C-301 and C-302 at their match line, and returns the roll plot's id.
 * toUtilityPlanPoint(stationFt, offsetFt) then gives roll plot coordinates on both sheets.
 */
export function insertSewerRollPlot(draft) {
  const rollPlotId = createRollPlot(draft, {
    name: 'Mill Creek sewer',
    sheetIds: ['C-301', 'C-302'],
  });
  for (const sheetId of ['C-301', 'C-302'])
    cropRollPlotSheet(draft, { rollPlotId, sheetId, points: SEWER_CROP });
  joinRollPlotSheets(draft, {
    rollPlotId,
    sheetId: 'C-302',
    points: [toUtilityPlanPoint(0, 0)],
    targetSheetId: 'C-301',
    targetPoints: [toUtilityPlanPoint(UTILITY_SHEET_LENGTH_FT, 0)],
  });
  return rollPlotId;
}
