import { AppError } from '../../lib/AppError';
import { createId } from '../../lib/createId';
import { splitShape } from '../../lib/rollPlot/splitShape';
import { addMeasurement } from '../measurements/commands';
import { readLayout } from './commands';

/**
 * Stores a shape drawn in roll plot coordinates as one measurement on each sheet that it crosses.
 * Two or more parts share a spanId. Returns the ids of the parts.
 */
export function addRollPlotMeasurement(draft, { rollPlotId, type, points, groupId = null }) {
  const parts = splitShape(readLayout(draft, rollPlotId).layers, { type, points });
  const spanId = parts.length > 1 ? createId() : null;
  return parts.map(({ sheet, ...geometry }) => {
    if (sheet.scaleFtPerPx === null)
      throw new AppError('rollPlotSheetNotCalibrated', `sheet ${sheet.id} has no scaleFtPerPx`, {
        sheetName: sheet.name,
      });
    return addMeasurement(draft, { sheetId: sheet.id, type, groupId, spanId, ...geometry });
  });
}
