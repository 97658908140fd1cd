import { getBoxCorners } from '../geometry/points';
import { getOutlinePoints } from '../takeoff/quantities';

const PREVIEW_STYLE = { color: '#C026D3', width: 3 };
const MARK_RADIUS_PX = 12;

function buildPointShape([x, y]) {
  const box = [x - MARK_RADIUS_PX, y - MARK_RADIUS_PX, x + MARK_RADIUS_PX, y + MARK_RADIUS_PX];
  return { ...PREVIEW_STYLE, points: getBoxCorners(box), isClosed: true, isFilled: true };
}

export function buildMeasurementShapes(measurement) {
  if (measurement.type === 'count') return measurement.points.map(buildPointShape);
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
  return [buildPointShape(point), ...(leaderPoint ? [buildLineShape([point, leaderPoint])] : [])];
}
