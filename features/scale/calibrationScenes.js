import { lightTheme } from '../../constants/theme';
import { getBoxCorners } from '../../lib/geometry/points';
import { buildRegionScene } from '../../lib/scale/buildRegionScene';
import { getOutlinePoints } from '../../lib/takeoff/quantities';

// Drawings stay white in the dark theme, so everything on them takes the light theme's colors.
const { accent, danger } = lightTheme.colors;
const MATCH_COLOR = '#059669';

function buildMarkers(points, kind) {
  return points.map((point) => ({ point, color: accent, kind }));
}

/** While isInspecting, the ends are crosses, since a handle would hide the spot that it marks. */
export function buildSpanScene(points, isInspecting = false) {
  return {
    shapes: points.length === 2 ? [{ points, color: accent }] : [],
    markers: buildMarkers(points, isInspecting ? 'cross' : 'handle'),
    labels: [],
  };
}

/** box is the selected region's, or nothing. */
export function buildSelectionScene(box) {
  if (!box) return buildSpanScene([]);
  const points = getBoxCorners(box);
  return {
    shapes: [{ points, color: accent, isClosed: true, isFilled: true }],
    markers: buildMarkers(points, 'handle'),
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
