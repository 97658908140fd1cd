import { AppError } from '../AppError';
import { removeRepeatedPoints } from '../geometry/points';
import { isSimplePolygon, normalizeRing } from '../geometry/polygon';
import { computeGeodesicArea, computeGeodesicLength, toLocalFeet } from './geodesics';

export const MIN_POINT_COUNTS = { line: 2, polygon: 3 };

/** Returns feet for a line and square feet for a polygon. It accepts an unfinished shape. */
export function computeMapValue(kind, coords) {
  if (coords.length < MIN_POINT_COUNTS[kind]) return 0;
  return kind === 'line' ? computeGeodesicLength(coords) : computeGeodesicArea(coords);
}

/** Returns { coords, valueFt } without repeated points. Throws when the shape has no valid value. */
export function measureMapShape(kind, drawnCoords) {
  const coords = kind === 'line' ? removeRepeatedPoints(drawnCoords) : normalizeRing(drawnCoords);
  const minPointCount = MIN_POINT_COUNTS[kind];
  if (coords.length < minPointCount) {
    throw new AppError('tooFewPoints', `${kind} has ${coords.length} points < ${minPointCount}`, {
      minPointCount,
    });
  }
  if (
    kind === 'polygon' &&
    !isSimplePolygon(coords.map((coord) => toLocalFeet(coords[0], coord)))
  ) {
    throw new AppError('polygonNotSimple', 'coords do not form a simple polygon');
  }
  return { coords, valueFt: computeMapValue(kind, coords) };
}
