import { computeBoundingBox, computeDistance, interpolatePoint } from '../geometry/points';

/** Room names are printed at the center of a room, so an area's label sits below it. */
const AREA_LABEL_HEIGHT_RATIO = 0.72;

/** Returns the middle of the longest segment of points, which is farthest from its vertices. */
function findLongestSegmentCenter(points) {
  let longest = { length: 0, center: points[0] };
  for (let index = 1; index < points.length; index += 1) {
    const [start, end] = [points[index - 1], points[index]];
    const length = computeDistance(start, end);
    if (length > longest.length) longest = { length, center: interpolatePoint(start, end, 0.5) };
  }
  return longest.center;
}

/** Returns the middle of the widest interior span at the label's height. A centroid can lie outside. */
function findInteriorPoint(rings) {
  const [, minY, , maxY] = computeBoundingBox(rings[0]);
  const y = minY + (maxY - minY) * AREA_LABEL_HEIGHT_RATIO;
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
  return type === 'area' ? findInteriorPoint(rings) : findLongestSegmentCenter(rings[0]);
}

/** Returns how far the label of an area may rise, to clear that of another area in the same room. */
export function computeMaxLabelRise(outline) {
  const [, minY, , maxY] = computeBoundingBox(outline);
  return (maxY - minY) * (2 * AREA_LABEL_HEIGHT_RATIO - 1);
}
