import { computeDistance, interpolatePoint } from '../geometry/points';
import { projectOntoSegment } from '../geometry/segments';

/** The nearest segments taken from each layer. The limits bound a query's cost on any sheet. */
const MAX_SEGMENT_COUNTS = [12, 6];
/**
 * A candidate costs its distance, in tolerances, plus its penalty; the cheapest wins. A dimension
 * line overshoots its tick, so the junction there must beat the nearer free ends around it.
 */
const PENALTIES = { junction: 0, endpoint: 0.7, midpoint: 0.8, line: 1.8 };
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

/** Rejects a long diagonal segment whose bounding box is near [x, y] while its line is not. */
function isLineNear(coordinates, index, x, y, tolerancePx) {
  const startX = coordinates[index * 4];
  const startY = coordinates[index * 4 + 1];
  const deltaX = coordinates[index * 4 + 2] - startX;
  const deltaY = coordinates[index * 4 + 3] - startY;
  const cross = (x - startX) * deltaY - (y - startY) * deltaX;
  return cross * cross <= tolerancePx * tolerancePx * (deltaX * deltaX + deltaY * deltaY);
}

function listNearbySegments(snapIndex, [x, y], tolerancePx) {
  return snapIndex.flatMap((layer, layerIndex) =>
    layer.tree
      .neighbors(x, y, MAX_SEGMENT_COUNTS[layerIndex], tolerancePx, (index) =>
        isLineNear(layer.coordinates, index, x, y, tolerancePx),
      )
      .map((index) => readSegment(layer, index)),
  );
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

  function considerCandidate(candidatePoint, kind, penalty, lengthPx) {
    if (penalty >= bestCost) return;
    const distance = computeDistance(point, candidatePoint) / tolerancePx;
    const cost =
      distance + penalty + (lengthPx < MIN_LEGIBLE_LENGTH * tolerancePx ? ILLEGIBLE_PENALTY : 0);
    if (distance > 1 || cost >= bestCost) return;
    bestSnap = { point: candidatePoint, kind };
    bestCost = cost;
  }

  const segments = listNearbySegments(snapIndex, point, tolerancePx);
  segments.forEach((segment, index) => {
    const { start, end, length } = segment;
    for (let otherIndex = 0; otherIndex < index; otherIndex += 1) {
      const junction = findJunction(segments[otherIndex], segment);
      if (junction)
        considerCandidate(
          junction.point,
          junction.kind,
          PENALTIES.junction,
          Math.min(length, segments[otherIndex].length),
        );
    }
    if (!segment.isCurve) {
      considerCandidate(start, 'endpoint', PENALTIES.endpoint, length);
      considerCandidate(end, 'endpoint', PENALTIES.endpoint, length);
      considerCandidate(interpolatePoint(start, end, 0.5), 'midpoint', PENALTIES.midpoint, length);
    }
    considerCandidate(projectOntoSegment(point, start, end), 'line', PENALTIES.line, length);
  });
  return bestSnap;
}
