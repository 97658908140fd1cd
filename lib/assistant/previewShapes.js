import { computeBoundingBox, getBoxCorners } from '../geometry/points';
import { getOutlinePoints } from '../takeoff/quantities';

const PREVIEW_STYLE = { color: '#C026D3', width: 2 };
const MIN_MARK_RADIUS_PX = 6;
const MAX_MARK_RADIUS_PX = 36;
const MARK_RADIUS_RATIO = 0.04;

/** A preview opens zoomed to its points, so marks grow with their extent to stay visible. */
function buildPointShapes(points) {
  const [minX, minY, maxX, maxY] = computeBoundingBox(points);
  const extentPx = Math.max(maxX - minX, maxY - minY);
  const radiusPx = Math.min(
    MAX_MARK_RADIUS_PX,
    Math.max(MIN_MARK_RADIUS_PX, extentPx * MARK_RADIUS_RATIO),
  );
  return points.map(([x, y]) => ({
    ...PREVIEW_STYLE,
    points: getBoxCorners([x - radiusPx, y - radiusPx, x + radiusPx, y + radiusPx]),
    isClosed: true,
    isFilled: true,
  }));
}

export function buildMeasurementShapes(measurement) {
  if (measurement.type === 'count') return buildPointShapes(measurement.points);
  const isArea = measurement.type === 'area';
  return [
    {
      ...PREVIEW_STYLE,
      points: getOutlinePoints(measurement),
      holes: measurement.cutouts,
      isClosed: isArea,
      isFilled: isArea,
    },
  ];
}

export function buildLineShape(points) {
  return { ...PREVIEW_STYLE, points };
}

export function buildNoteShapes({ point, leaderPoint }) {
  return [
    ...buildPointShapes([point]),
    ...(leaderPoint ? [buildLineShape([point, leaderPoint])] : []),
  ];
}
