import { computePolylineLength } from '../geometry/points';
import { computeMultiPolygonArea, subtractCutouts } from '../geometry/polygon';
import { flattenArcs } from './arcs';

export const UNIT_BY_TYPE = { length: 'ft', pipe: 'ft', area: 'sq ft', count: 'ea' };
export const MIN_POINT_COUNT_BY_TYPE = { length: 2, pipe: 2, area: 3, count: 1 };

/** Returns the measurement's path in sheet pixels, with arcs flattened to segments. */
export function getOutlinePoints({ type, points, arcIndexes = [] }) {
  return flattenArcs(points, arcIndexes, type === 'area');
}

function computeSingleQuantity(measurement, scaleFtPerPx) {
  if (measurement.type === 'count') return measurement.points.length;
  const outline = getOutlinePoints(measurement);
  if (measurement.type !== 'area') return computePolylineLength(outline) * scaleFtPerPx;
  return computeMultiPolygonArea(subtractCutouts(outline, measurement.cutouts)) * scaleFtPerPx ** 2;
}

/** Returns the quantity in UNIT_BY_TYPE[measurement.type], multiplier included. */
export function computeQuantity(measurement, scaleFtPerPx) {
  return computeSingleQuantity(measurement, scaleFtPerPx) * measurement.multiplier;
}

export function getEffectiveQuantity(measurement) {
  return measurement.manualQty ?? measurement.computedQty;
}

export function sumEffectiveQuantities(measurements) {
  return measurements.reduce((sum, measurement) => sum + getEffectiveQuantity(measurement), 0);
}
