import Flatbush from 'flatbush';
import { computeBoundingBox, computeDistance } from '../geometry/points';
import { computePolygonArea, isPointInPolygon } from '../geometry/polygon';
import { projectOntoSegment } from '../geometry/segments';
import { getOutlinePoints } from './quantities';

/** Returns findNear(point, radiusPx), which lists the measurements whose box is that close. */
export function createMeasurementIndex(measurements) {
  if (measurements.length === 0) return () => [];
  const spatialIndex = new Flatbush(measurements.length);
  for (const measurement of measurements)
    spatialIndex.add(...computeBoundingBox(getOutlinePoints(measurement)));
  spatialIndex.finish();
  return ([x, y], radiusPx) =>
    spatialIndex
      .search(x - radiusPx, y - radiusPx, x + radiusPx, y + radiusPx)
      .map((index) => measurements[index]);
}

/** Returns the item whose getPoint(item) is nearest to point and within tolerancePx, or null. */
export function findNearest(items, point, tolerancePx, getPoint = (item) => item) {
  let nearestItem = null;
  let nearestDistance = tolerancePx;
  for (const item of items) {
    const distance = computeDistance(point, getPoint(item));
    if (distance <= nearestDistance) [nearestItem, nearestDistance] = [item, distance];
  }
  return nearestItem;
}

/** Returns the point nearest to point on each edge of the measurement. A count has no edges. */
export function projectOntoEdges(measurement, point) {
  if (measurement.type === 'count') return [];
  const paths = [getOutlinePoints(measurement), ...measurement.cutouts];
  return paths
    .map((path) => (measurement.type === 'area' ? [...path, path[0]] : path))
    .flatMap((path) =>
      path.slice(1).map((end, index) => projectOntoSegment(point, path[index], end)),
    );
}

function isInsideArea(measurement, point) {
  return (
    measurement.type === 'area' &&
    isPointInPolygon(point, getOutlinePoints(measurement)) &&
    !measurement.cutouts.some((cutout) => isPointInPolygon(point, cutout))
  );
}

/**
 * Returns the measurements that a tap at point hits, most specific first: the lines and stamps
 * within tolerancePx, the areas that contain it from the smallest, then areas with an edge near it.
 */
export function listTappedMeasurements(measurements, point, tolerancePx) {
  const nearHits = measurements
    .flatMap((measurement) => {
      const nearest = findNearest(
        [...measurement.points, ...projectOntoEdges(measurement, point)],
        point,
        tolerancePx,
      );
      return nearest ? [{ measurement, distance: computeDistance(point, nearest) }] : [];
    })
    .sort((first, second) => first.distance - second.distance)
    .map((hit) => hit.measurement);
  const getArea = (measurement) => computePolygonArea(getOutlinePoints(measurement));
  const containingAreas = measurements
    .filter((measurement) => isInsideArea(measurement, point))
    .sort((first, second) => getArea(first) - getArea(second));
  return [
    ...new Set([
      ...nearHits.filter(({ type }) => type !== 'area'),
      ...containingAreas,
      ...nearHits,
    ]),
  ];
}
