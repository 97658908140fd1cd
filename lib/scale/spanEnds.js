import { computeDistance } from '../geometry/points';

// An end of a calibration span is { point, tolerancePx, isInspected }. tolerancePx is the snap
// radius at the zoom where it was placed, so it bounds the distance to the intended feature.

/** A typical tap misses by a third of the snap radius, which is then 0.25% of the span. */
const MAX_TOLERANCE_RATIO = 0.0075;
/** A view of this radius, as a fraction of the span, meets MAX_TOLERANCE_RATIO on a phone. */
const INSPECTION_RADIUS_RATIO = 1 / 14;

function computeSpanPx([start, end]) {
  return computeDistance(start.point, end.point);
}

/** Returns the index of the first end that was placed too far out and not inspected, or null. */
export function findImpreciseEndIndex(ends) {
  if (ends.length < 2) return null;
  const maxTolerancePx = MAX_TOLERANCE_RATIO * computeSpanPx(ends);
  const index = ends.findIndex((end) => !end.isInspected && end.tolerancePx > maxTolerancePx);
  return index === -1 ? null : index;
}

/** Returns the box to zoom to around ends[index]. It contains every feature that the tap could mean. */
export function getInspectionBox(ends, index) {
  const { point, tolerancePx } = ends[index];
  const radiusPx = Math.max(tolerancePx, INSPECTION_RADIUS_RATIO * computeSpanPx(ends));
  return [point[0] - radiusPx, point[1] - radiusPx, point[0] + radiusPx, point[1] + radiusPx];
}
