import { computeDistance, interpolatePoint } from './points';

const CONTACT_TOLERANCE_PX = 1e-7;

/** Returns the point on the segment from start to end that is nearest to point. */
export function projectOntoSegment(point, start, end) {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return start;
  const fraction =
    ((point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY) / squaredLength;
  return interpolatePoint(start, end, Math.min(1, Math.max(0, fraction)));
}

export function computeDistanceToSegment(point, start, end) {
  return computeDistance(point, projectOntoSegment(point, start, end));
}

/** Returns the crossing point of two segments, or null when they are parallel or apart. */
export function findSegmentIntersection(firstStart, firstEnd, secondStart, secondEnd) {
  const firstX = firstEnd[0] - firstStart[0];
  const firstY = firstEnd[1] - firstStart[1];
  const secondX = secondEnd[0] - secondStart[0];
  const secondY = secondEnd[1] - secondStart[1];
  const determinant = firstX * secondY - firstY * secondX;
  if (Math.abs(determinant) < CONTACT_TOLERANCE_PX) return null;
  const offsetX = secondStart[0] - firstStart[0];
  const offsetY = secondStart[1] - firstStart[1];
  const firstFraction = (offsetX * secondY - offsetY * secondX) / determinant;
  const secondFraction = (offsetX * firstY - offsetY * firstX) / determinant;
  if (firstFraction < 0 || firstFraction > 1 || secondFraction < 0 || secondFraction > 1)
    return null;
  return interpolatePoint(firstStart, firstEnd, firstFraction);
}

export function isPointOnSegment(point, start, end) {
  return computeDistanceToSegment(point, start, end) < CONTACT_TOLERANCE_PX;
}

/** True when two segments cross, touch or overlap. */
export function doSegmentsTouch(firstStart, firstEnd, secondStart, secondEnd) {
  return (
    findSegmentIntersection(firstStart, firstEnd, secondStart, secondEnd) !== null ||
    isPointOnSegment(firstStart, secondStart, secondEnd) ||
    isPointOnSegment(firstEnd, secondStart, secondEnd) ||
    isPointOnSegment(secondStart, firstStart, firstEnd) ||
    isPointOnSegment(secondEnd, firstStart, firstEnd)
  );
}
