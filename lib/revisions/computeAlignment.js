import { AppError } from '../AppError';
import { transformPoint } from '../geometry/affine';
import { computeDistance } from '../geometry/points';

/** Over a shorter span, the error of a tap would visibly turn or resize the drawing. */
const MIN_SPAN_PX = 50;

/** Returns the similarity matrix that maps the two oldPoints onto the two newPoints. */
export function computeAlignment(oldPoints, newPoints) {
  const spanPx = Math.min(computeDistance(...oldPoints), computeDistance(...newPoints));
  if (spanPx < MIN_SPAN_PX)
    throw new AppError('alignmentSpanTooShort', `spanPx ${spanPx} < ${MIN_SPAN_PX}`);
  const [[oldX, oldY], [newX, newY]] = [oldPoints, newPoints].map(([start, end]) => [
    end[0] - start[0],
    end[1] - start[1],
  ]);
  const squaredSpan = oldX ** 2 + oldY ** 2;
  const [cos, sin] = [
    (oldX * newX + oldY * newY) / squaredSpan,
    (oldX * newY - oldY * newX) / squaredSpan,
  ];
  const [x, y] = transformPoint([cos, sin, -sin, cos, 0, 0], oldPoints[0]);
  return [cos, sin, -sin, cos, newPoints[0][0] - x, newPoints[0][1] - y];
}
