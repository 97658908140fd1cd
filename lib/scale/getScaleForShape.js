import { AppError } from '../AppError';
import { getScaleAtPoint } from './getScaleAtPoint';

/** Returns the feet per sheet pixel that applies to shape, which is { type, points }. */
export function getScaleForShape(sheet, shape) {
  const scaleFtPerPx = getScaleAtPoint(sheet, shape.points[0]);
  if (scaleFtPerPx === null)
    throw new AppError('sheetNotCalibrated', `sheet ${sheet.id} has no scaleFtPerPx`);
  return scaleFtPerPx;
}
