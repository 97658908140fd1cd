import { computePolygonPerimeter } from '../geometry/polygon';
import { getScaleAtPoint } from '../scale/getScaleAtPoint';
import { getFittingCount, getStructureCount } from './pipe';
import { getEffectiveQuantity, getOutlinePoints } from './quantities';

/** Returns the length of an area's outer edge in feet, multiplier included. */
export function computePerimeterFt(measurement, sheet) {
  const scaleFtPerPx = getScaleAtPoint(sheet, measurement.points[0]);
  const { joinLengthPx = 0, multiplier } = measurement;
  const perimeterPx = computePolygonPerimeter(getOutlinePoints(measurement)) - joinLengthPx;
  return Math.max(0, perimeterPx) * scaleFtPerPx * multiplier;
}

/**
 * Returns the formula variables of a measurement in feet and square feet, with its override and
 * multiplier applied. A variable that does not apply to the measurement is absent.
 */
export function getMeasurementVariables(measurement, sheet) {
  const quantity = getEffectiveQuantity(measurement);
  if (measurement.type === 'count') return { count: quantity };
  if (measurement.type === 'length') return { length: quantity };
  if (measurement.type === 'area')
    return { area: quantity, perimeter: computePerimeterFt(measurement, sheet) };
  const diameter = measurement.pipe?.diameterFt;
  return {
    length: quantity,
    fittings: getFittingCount(measurement),
    structures: getStructureCount(measurement),
    ...(diameter && { diameter }),
  };
}

/** Returns the variables of the parts of one span added up. A diameter is shared, not summed. */
export function getSpanVariables(parts, sheetsById) {
  const totals = {};
  for (const part of parts) {
    for (const [name, value] of Object.entries(
      getMeasurementVariables(part, sheetsById[part.sheetId]),
    )) {
      totals[name] = name === 'diameter' ? value : (totals[name] ?? 0) + value;
    }
  }
  return totals;
}
