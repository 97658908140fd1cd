import {
  computeBoundingBox,
  computeDistance,
  computePolylineLength,
  interpolatePoint,
} from '../geometry/points';

function findPolylineMidpoint(points) {
  let remainingLength = computePolylineLength(points) / 2;
  for (let index = 1; index < points.length; index += 1) {
    const length = computeDistance(points[index - 1], points[index]);
    if (length > remainingLength)
      return interpolatePoint(points[index - 1], points[index], remainingLength / length);
    remainingLength -= length;
  }
  return points[0];
}

/** Returns the middle of the widest interior span at half height. A centroid can lie outside. */
function findInteriorPoint(rings) {
  const [, minY, , maxY] = computeBoundingBox(rings[0]);
  const y = (minY + maxY) / 2;
  const crossingXs = rings
    .flatMap((ring) =>
      ring.flatMap(([startX, startY], index) => {
        const [endX, endY] = ring[(index + 1) % ring.length];
        return startY > y === endY > y
          ? []
          : [startX + ((y - startY) / (endY - startY)) * (endX - startX)];
      }),
    )
    .sort((first, second) => first - second);
  let widest = { width: 0, point: rings[0][0] };
  for (let index = 0; index < crossingXs.length; index += 2) {
    const width = crossingXs[index + 1] - crossingXs[index];
    if (width > widest.width) widest = { width, point: [crossingXs[index] + width / 2, y] };
  }
  return widest.point;
}

/** Returns where the label of a shape goes. rings is [outline, ...holes]. */
export function getLabelPoint(type, rings) {
  if (type === 'count') return rings[0][0];
  return type === 'area' ? findInteriorPoint(rings) : findPolylineMidpoint(rings[0]);
}
