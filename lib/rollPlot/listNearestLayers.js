import { computeBoundingBox, doBoxesIntersect } from '../geometry/points';
import { computeDistanceToSegment } from '../geometry/segments';
import { findVisibleLayer, getBoxCenter, listEdges } from './layout';

export function computeDistanceToRing(point, ring) {
  return Math.min(...listEdges(ring).map((edge) => computeDistanceToSegment(point, ...edge)));
}

/** Returns layers, starting with the one visible at point, and then by distance to their outlines. */
export function sortLayersByDistance(layers, point) {
  const visibleLayer = findVisibleLayer(layers, point);
  const getDistance = (layer) =>
    layer === visibleLayer ? -1 : computeDistanceToRing(point, layer.outline);
  return [...layers].sort((first, second) => getDistance(first) - getDistance(second));
}

/** Returns the layers that reach into box, starting with the one at its center. */
export function listNearestLayers(layers, box) {
  return sortLayersByDistance(
    layers.filter(({ outline }) => doBoxesIntersect(computeBoundingBox(outline), box)),
    getBoxCenter(box),
  );
}
