import { computeDistance, interpolatePoint } from '../geometry/points';
import { projectOntoSegment } from '../geometry/segments';
import { LAYERS, MAX_SHORT_LENGTH_PX } from './buildSnapIndex';
import { findNearestSegments } from './segmentGrid';

/** The nearest segments taken from each layer. The limits bound the pairs that a query tests. */
const MAX_SEGMENT_COUNTS = [8, 6, 4];
/**
 * A candidate costs its distance, in tolerances, plus its penalty; the cheapest wins. A junction
 * has no penalty: a dimension line overshoots its tick, which must beat the free ends around it.
 */
const PENALTIES = { endpoint: 0.7, midpoint: 0.8, line: 1.8 };
/** Geometry under this length, in tolerances, is too small to be aimed at. */
const MIN_LEGIBLE_LENGTH = 0.25;
const ILLEGIBLE_PENALTY = 0.4;
/** Segments that meet at under 10 degrees continue one line. */
const MIN_JUNCTION_SINE = 0.17;
/** PDF writers round coordinates, so segments that meet can miss each other by this much. */
const CONTACT_TOLERANCE_PX = 0.15;

function readSegment({ coordinates, curveFlags }, index) {
  const start = [coordinates[index * 4], coordinates[index * 4 + 1]];
  const end = [coordinates[index * 4 + 2], coordinates[index * 4 + 3]];
  const length = computeDistance(start, end);
  const directionX = (end[0] - start[0]) / length;
  const directionY = (end[1] - start[1]) / length;
  return { start, end, length, directionX, directionY, isCurve: curveFlags[index] === 1 };
}

/** Returns how far position lies inside segment from its nearer end: negative when beyond it. */
function computeInset(segment, position) {
  return Math.min(position, segment.length - position);
}

/** Returns { point, kind } where two segments cross or meet. A shared corner is an end point. */
function findJunction(first, second) {
  if (first.isCurve && second.isCurve) return null;
  const sine = first.directionX * second.directionY - first.directionY * second.directionX;
  if (sine < MIN_JUNCTION_SINE && sine > -MIN_JUNCTION_SINE) return null;
  const offsetX = second.start[0] - first.start[0];
  const offsetY = second.start[1] - first.start[1];
  const firstPosition = (offsetX * second.directionY - offsetY * second.directionX) / sine;
  const firstInset = computeInset(first, firstPosition);
  if (firstInset < -CONTACT_TOLERANCE_PX) return null;
  const secondInset = computeInset(
    second,
    (offsetX * first.directionY - offsetY * first.directionX) / sine,
  );
  if (secondInset < -CONTACT_TOLERANCE_PX) return null;
  return {
    point: interpolatePoint(first.start, first.end, firstPosition / first.length),
    kind: Math.max(firstInset, secondInset) <= CONTACT_TOLERANCE_PX ? 'endpoint' : 'intersection',
  };
}

/**
 * Returns the best { point, kind } within tolerancePx of point, or null. kind is 'endpoint',
 * 'intersection', 'midpoint' or 'line'. snapIndex comes from buildSnapIndex.
 */
export function findDrawingSnap(snapIndex, point, tolerancePx) {
  let bestSnap = null;
  let bestCost = Infinity;
  const segments = [];
  const getSizePenalty = (lengthPx) =>
    lengthPx < MIN_LEGIBLE_LENGTH * tolerancePx ? ILLEGIBLE_PENALTY : 0;

  function considerCandidate(candidatePoint, kind, penalty) {
    const distance = computeDistance(point, candidatePoint) / tolerancePx;
    if (distance > 1 || distance + penalty >= bestCost) return;
    bestSnap = { point: candidatePoint, kind };
    bestCost = distance + penalty;
  }

  function considerSegment(segment) {
    const { start, end } = segment;
    const sizePenalty = getSizePenalty(segment.length);
    const nearestPoint = projectOntoSegment(point, start, end);
    // No candidate on this segment can cost less than its nearest point.
    const minCost = computeDistance(point, nearestPoint) / tolerancePx + sizePenalty;
    if (minCost >= bestCost) return;
    for (const other of segments) {
      const junction = other.minCost < bestCost && findJunction(other.segment, segment);
      if (junction)
        considerCandidate(junction.point, junction.kind, Math.max(sizePenalty, other.sizePenalty));
    }
    segments.push({ segment, sizePenalty, minCost });
    if (minCost + PENALTIES.endpoint >= bestCost) return;
    if (!segment.isCurve) {
      considerCandidate(start, 'endpoint', PENALTIES.endpoint + sizePenalty);
      considerCandidate(end, 'endpoint', PENALTIES.endpoint + sizePenalty);
      considerCandidate(
        interpolatePoint(start, end, 0.5),
        'midpoint',
        PENALTIES.midpoint + sizePenalty,
      );
    }
    considerCandidate(nearestPoint, 'line', PENALTIES.line + sizePenalty);
  }

  snapIndex.forEach((layer, layerIndex) => {
    const minPenalty = layerIndex === LAYERS.short ? getSizePenalty(MAX_SHORT_LENGTH_PX) : 0;
    const radiusPx = Math.min(1, bestCost - minPenalty) * tolerancePx;
    if (!layer || radiusPx <= 0) return;
    for (const index of findNearestSegments(layer, point, MAX_SEGMENT_COUNTS[layerIndex], radiusPx))
      considerSegment(readSegment(layer, index));
  });
  return bestSnap;
}
