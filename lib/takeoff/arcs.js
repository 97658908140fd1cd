// A shape's arcIndexes lists the points that are the middle of a three-point arc, which runs from
// the previous point through that one to the next.

/** Chords of 1.5° understate an arc's length by 0.003% and a circle's area by 0.012%. */
const MAX_CHORD_ANGLE = Math.PI / 120;
const FULL_TURN = 2 * Math.PI;
const COLLINEAR_TOLERANCE = 1e-6;

/** Returns the points of the arc between start and end, both excluded. */
function sampleArc(start, middle, end) {
  const [middleX, middleY] = [middle[0] - start[0], middle[1] - start[1]];
  const [endX, endY] = [end[0] - start[0], end[1] - start[1]];
  const middleSquared = middleX ** 2 + middleY ** 2;
  const endSquared = endX ** 2 + endY ** 2;
  const cross = middleX * endY - middleY * endX;
  if (Math.abs(cross) <= COLLINEAR_TOLERANCE * Math.sqrt(middleSquared * endSquared))
    return [middle];

  const centerX = (endY * middleSquared - middleY * endSquared) / (2 * cross);
  const centerY = (middleX * endSquared - endX * middleSquared) / (2 * cross);
  const radius = Math.hypot(centerX, centerY);
  const startAngle = Math.atan2(-centerY, -centerX);
  const endAngle = Math.atan2(endY - centerY, endX - centerX);
  const positiveSweep = (endAngle - startAngle + FULL_TURN) % FULL_TURN;
  const sweep = cross > 0 ? positiveSweep : positiveSweep - FULL_TURN;
  const chordCount = Math.max(2, Math.ceil(Math.abs(sweep) / MAX_CHORD_ANGLE));
  return Array.from({ length: chordCount - 1 }, (_, index) => {
    const angle = startAngle + (sweep * (index + 1)) / chordCount;
    return [
      start[0] + centerX + radius * Math.cos(angle),
      start[1] + centerY + radius * Math.sin(angle),
    ];
  });
}

/** Returns the arcIndexes that have a point on each side. In a closed shape the last point has. */
export function listCompleteArcIndexes(points, arcIndexes, isClosed) {
  const lastIndex = points.length - (isClosed && points.length > 2 ? 1 : 2);
  return arcIndexes.filter((index) => index > 0 && index <= lastIndex);
}

/** Returns points with each arc's middle point replaced by chords along the arc. */
export function flattenArcs(points, arcIndexes, isClosed) {
  if (arcIndexes.length === 0) return points;
  const completeIndexes = listCompleteArcIndexes(points, arcIndexes, isClosed);
  return points.flatMap((point, index) =>
    completeIndexes.includes(index)
      ? sampleArc(points[index - 1], point, points[(index + 1) % points.length])
      : [point],
  );
}
