import { transformPoint } from '../geometry/affine';
import { computeBoundingBox, doBoxesIntersect } from '../geometry/points';
import { isPointInPolygon } from '../geometry/polygon';
import { doSegmentsTouch } from '../geometry/segments';
import {
  buildCalloutScene,
  buildMeasurementScene,
  listVisibleMeasurements,
  mergeScenes,
} from '../takeoff/markupScene';
import { getFittingCount } from '../takeoff/pipe';
import { getEffectiveQuantity, getOutlinePoints } from '../takeoff/quantities';

function transformScene({ shapes, markers, labels }, matrix) {
  const toWorld = (points) => points.map((point) => transformPoint(matrix, point));
  const moveToWorld = (element) => ({ ...element, point: transformPoint(matrix, element.point) });
  return {
    shapes: shapes.map((shape) => ({
      ...shape,
      points: toWorld(shape.points),
      holes: shape.holes?.map(toWorld),
    })),
    markers: markers.map(moveToWorld),
    labels: labels.map(moveToWorld),
  };
}

function doesTouchClip(points, clip) {
  if (!doBoxesIntersect(computeBoundingBox(points), computeBoundingBox(clip))) return false;
  if (points.some((point) => isPointInPolygon(point, clip)) || isPointInPolygon(clip[0], points))
    return true;
  return points
    .slice(1)
    .some((end, index) =>
      clip.some((vertex, vertexIndex) =>
        doSegmentsTouch(points[index], end, vertex, clip[(vertexIndex + 1) % clip.length]),
      ),
    );
}

/**
 * Returns the layer's { measurements, callouts } without those that its crop removes. Parts of a
 * span and possible double counts (overlapIds) always show.
 */
export function listShownMarkups({ clip }, { measurements, callouts }, overlapIds) {
  if (!clip) return { measurements, callouts };
  return {
    measurements: measurements.filter(
      (measurement) =>
        measurement.spanId ||
        overlapIds.has(measurement.id) ||
        doesTouchClip(getOutlinePoints(measurement), clip),
    ),
    callouts: callouts.filter(({ point, leaderPoint }) =>
      isPointInPolygon(leaderPoint ?? point, clip),
    ),
  };
}

/** Returns the largest of a span's parts, with the quantity and fitting count of them all. */
export function combineSpanParts(parts) {
  const sumParts = (getValue) => parts.reduce((sum, part) => sum + getValue(part), 0);
  const largest = parts.reduce((best, part) => (part.computedQty > best.computedQty ? part : best));
  return {
    ...largest,
    computedQty: sumParts((part) => part.computedQty),
    manualQty: parts.some((part) => part.manualQty !== null)
      ? sumParts(getEffectiveQuantity)
      : null,
    pipe: largest.pipe && { ...largest.pipe, fittingCountOverride: sumParts(getFittingCount) },
  };
}

/**
 * Returns the scene of markups, [{ layer, measurements, callouts }], in roll plot coordinates.
 * A span has one label, with its total.
 */
export function buildRollPlotScene(markups, { groups, units, overlapIds }) {
  const spanParts = markups.flatMap(({ measurements }) =>
    measurements.filter(({ spanId }) => spanId),
  );

  function buildPartScene({ measurement, color }) {
    const isOverlapping = overlapIds.has(measurement.id);
    if (!measurement.spanId) return buildMeasurementScene(measurement, color, units, isOverlapping);
    const span = combineSpanParts(spanParts.filter(({ spanId }) => spanId === measurement.spanId));
    if (span.id === measurement.id) return buildMeasurementScene(span, color, units, isOverlapping);
    return { ...buildMeasurementScene(measurement, color, units, isOverlapping), labels: [] };
  }

  return mergeScenes(
    markups.map(({ layer, measurements, callouts }) =>
      transformScene(
        mergeScenes([
          ...listVisibleMeasurements(measurements, groups).map(buildPartScene),
          ...callouts.map((callout) => buildCalloutScene(callout)),
        ]),
        layer.matrix,
      ),
    ),
  );
}
