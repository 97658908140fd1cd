import { subtractPolygons } from './clipPolygons';
import { computeDistance, computePolylineLength, removeRepeatedPoints } from './points';
import { doSegmentsTouch, isPointOnSegment } from './segments';

/** Returns the vertices of a polygon without consecutive repeats or a repeated closing point. */
export function normalizeRing(points) {
  const ring = removeRepeatedPoints(points);
  const isClosed = ring.length > 1 && computeDistance(ring[0], ring.at(-1)) === 0;
  return isClosed ? ring.slice(0, -1) : ring;
}

/** Shoelace formula. Positive for a clockwise ring when y points down. */
export function computeSignedArea(points) {
  let doubleArea = 0;
  points.forEach(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    doubleArea += x * nextY - nextX * y;
  });
  return doubleArea / 2;
}

export function computePolygonArea(points) {
  return Math.abs(computeSignedArea(points));
}

export function computePolygonPerimeter(points) {
  return computePolylineLength([...points, points[0]]);
}

/** True when the polygon encloses an area and no edge crosses, touches or retraces another. */
export function isSimplePolygon(points) {
  const ring = normalizeRing(points);
  const vertexCount = ring.length;
  if (vertexCount < 3) return false;
  const getVertex = (index) => ring[index % vertexCount];
  for (let first = 0; first < vertexCount; first += 1) {
    const [start, end, next] = [getVertex(first), getVertex(first + 1), getVertex(first + 2)];
    if (isPointOnSegment(next, start, end) || isPointOnSegment(start, end, next)) return false;
    const lastNonAdjacent = first === 0 ? vertexCount - 2 : vertexCount - 1;
    for (let second = first + 2; second <= lastNonAdjacent; second += 1) {
      if (doSegmentsTouch(start, end, getVertex(second), getVertex(second + 1))) return false;
    }
  }
  return true;
}

export function isPointInPolygon([x, y], points) {
  let isInside = false;
  points.forEach(([startX, startY], index) => {
    const [endX, endY] = points[(index + 1) % points.length];
    const spansY = startY > y !== endY > y;
    if (spansY && x < startX + ((y - startY) / (endY - startY)) * (endX - startX))
      isInside = !isInside;
  });
  return isInside;
}

/** Returns outline minus cutouts as polygons, each [outerRing, ...holeRings]. */
export function subtractCutouts(outline, cutouts) {
  if (cutouts.length === 0) return [[outline]];
  return subtractPolygons(
    [[outline]],
    cutouts.map((cutout) => [cutout]),
  ).map((rings) => rings.map(normalizeRing));
}

/** Returns the area of polygons, each [outerRing, ...holeRings]. */
export function computeMultiPolygonArea(polygons) {
  let area = 0;
  for (const [outerRing, ...holeRings] of polygons) {
    area += computePolygonArea(outerRing);
    for (const holeRing of holeRings) area -= computePolygonArea(holeRing);
  }
  return area;
}
