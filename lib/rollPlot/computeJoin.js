import { AppError } from '../AppError';
import { transformPoint } from '../geometry/affine';
import { computeDistance, interpolatePoint } from '../geometry/points';
import { getSlotMatrix, normalizeDegrees } from './layout';

const MIN_JOIN_SPAN_PX = 10;
/** A larger difference means different points or a wrong scale, which no rotation corrects. */
const MAX_SPAN_DIFFERENCE = 0.05;

function getBearingDegrees([start, end]) {
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

function getMidpoint(points) {
  return interpolatePoint(points[0], points.at(-1), 0.5);
}

function assertSpansAgree(spanPx, targetSpanPx) {
  if (Math.min(spanPx, targetSpanPx) < MIN_JOIN_SPAN_PX)
    throw new AppError(
      'joinSpanTooShort',
      `spanPx ${spanPx} or ${targetSpanPx} < ${MIN_JOIN_SPAN_PX}`,
    );
  const difference = Math.abs(spanPx / targetSpanPx - 1);
  if (difference > MAX_SPAN_DIFFERENCE)
    throw new AppError(
      'joinSpansDiffer',
      `spanPx ${spanPx} differs from targetSpanPx ${targetSpanPx}`,
      { percent: Math.round(difference * 100) },
    );
}

/**
 * Returns the { origin, rotationDegrees } that put points (one or two, in the slot's sheet pixels)
 * on targetPoints (in the roll plot), and residualPx, the distance left at each point. One point
 * keeps the rotation. The sheet is never stretched, because its calibration sets its size.
 */
export function computeJoin(slot, points, targetPoints) {
  let { rotationDegrees } = slot;
  let residualPx = 0;
  if (points.length === 2) {
    const spanPx = computeDistance(...points) * slot.factor;
    const targetSpanPx = computeDistance(...targetPoints);
    assertSpansAgree(spanPx, targetSpanPx);
    rotationDegrees = normalizeDegrees(getBearingDegrees(targetPoints) - getBearingDegrees(points));
    residualPx = Math.abs(spanPx - targetSpanPx) / 2;
  }
  const [x, y] = transformPoint(
    getSlotMatrix({ ...slot, origin: [0, 0], rotationDegrees }),
    getMidpoint(points),
  );
  const [targetX, targetY] = getMidpoint(targetPoints);
  return { origin: [targetX - x, targetY - y], rotationDegrees, residualPx };
}
