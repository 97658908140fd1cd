import { AppError } from '../AppError';
import { getBoxCorners } from '../geometry/points';
import { isPointInPolygon } from '../geometry/polygon';
import { doSegmentsTouch } from '../geometry/segments';
import { findScaleRegion, getScaleAtPoint } from './getScaleAtPoint';

function doesShapeTouchBox({ type, points }, box) {
  const corners = getBoxCorners(box);
  if (type === 'area' && isPointInPolygon(corners[0], points)) return true;
  const path = type === 'area' ? [...points, points[0]] : points;
  return path
    .slice(1)
    .some((end, index) =>
      corners.some((corner, cornerIndex) =>
        doSegmentsTouch(path[index], end, corner, corners[(cornerIndex + 1) % 4]),
      ),
    );
}

/** Returns a region of sheet that shape lies partly inside, or null. A count has no extent. */
export function findCrossedRegion(sheet, shape) {
  if (shape.type === 'count' || sheet.scaleRegions.length === 0) return null;
  const ownRegion = findScaleRegion(sheet, shape.points[0]);
  for (const point of shape.points) {
    const region = findScaleRegion(sheet, point);
    if (region !== ownRegion) return ownRegion ?? region;
  }
  const overridingRegions = sheet.scaleRegions.slice(sheet.scaleRegions.indexOf(ownRegion) + 1);
  return overridingRegions.find(({ box }) => doesShapeTouchBox(shape, box)) ?? null;
}

/** Returns the feet per sheet pixel that applies to shape, which is { type, points }. */
export function getScaleForShape(sheet, shape) {
  const scaleFtPerPx = getScaleAtPoint(sheet, shape.points[0]);
  if (scaleFtPerPx === null)
    throw new AppError('sheetNotCalibrated', `sheet ${sheet.id} has no scaleFtPerPx`);
  const crossedRegion = findCrossedRegion(sheet, shape);
  if (crossedRegion) {
    throw new AppError(
      'shapeCrossesScaleRegion',
      `${shape.type} crosses the edge of region ${crossedRegion.id}`,
      { regionName: crossedRegion.name },
    );
  }
  return scaleFtPerPx;
}
