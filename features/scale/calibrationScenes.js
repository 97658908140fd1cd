import { lightTheme } from '../../constants/theme';
import { getBoxCorners } from '../../lib/geometry/points';
import { buildRegionScene } from '../../lib/scale/buildRegionScene';
import { getOutlinePoints } from '../../lib/takeoff/quantities';

// Drawings stay white in the dark theme, so everything on them takes the light theme's colors.
const { accent, danger } = lightTheme.colors;
const MATCH_COLOR = '#059669';

function buildHandleMarkers(points) {
  return points.map((point) => ({ point, color: accent, kind: 'handle' }));
}

export function buildSpanScene(points) {
  return {
    shapes: points.length === 2 ? [{ points, color: accent }] : [],
    markers: buildHandleMarkers(points),
    labels: [],
  };
}

/** box is the selected region's, or nothing. */
export function buildSelectionScene(box) {
  if (!box) return buildSpanScene([]);
  const points = getBoxCorners(box);
  return {
    shapes: [{ points, color: accent, isClosed: true, isFilled: true }],
    markers: buildHandleMarkers(points),
    labels: [],
  };
}

/** Marks the dimension lines behind check, a checkScale result or null. */
export function buildCheckScene(check) {
  const color = check?.status === 'confirmed' ? MATCH_COLOR : danger;
  const shapes = (check?.dimensions ?? []).map(({ start, end }) => ({
    points: [start, end],
    color,
  }));
  return { shapes, markers: [], labels: [] };
}

/** Outlines the regions of sheet, and the measurements that their edges cut. */
export function buildRegionReviewScene(sheet, cutMeasurements, units) {
  const { shapes, labels } = buildRegionScene(sheet, units);
  const cutShapes = cutMeasurements.map((measurement) => ({
    points: getOutlinePoints(measurement),
    color: danger,
    isClosed: measurement.type === 'area',
  }));
  return {
    shapes: [...shapes.map((shape) => ({ ...shape, isFilled: true })), ...cutShapes],
    markers: [],
    labels,
  };
}
