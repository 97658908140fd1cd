// A point is [x, y]. A box is [minX, minY, maxX, maxY].

export function computeDistance(start, end) {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function interpolatePoint(start, end, fraction) {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

export function computePolylineLength(points) {
  let length = 0;
  for (let index = 1; index < points.length; index += 1) {
    length += computeDistance(points[index - 1], points[index]);
  }
  return length;
}

export function removeRepeatedPoints(points) {
  return points.filter(
    (point, index) => index === 0 || computeDistance(points[index - 1], point) > 0,
  );
}

export function computeBoundingBox(points) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    if (x < box[0]) box[0] = x;
    if (y < box[1]) box[1] = y;
    if (x > box[2]) box[2] = x;
    if (y > box[3]) box[3] = y;
  }
  return box;
}

export function getBoxCorners([minX, minY, maxX, maxY]) {
  return [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
}

export function doBoxesIntersect(first, second) {
  return (
    first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3]
  );
}
