import Flatbush from 'flatbush';
import { buildSegmentGrid } from './segmentGrid';

/**
 * Segments are indexed in three layers that are searched separately, so that diagonal hatching,
 * stipple and lettering cannot crowd walls and grid lines out of a query's nearest segments.
 */
export const LAYERS = { orthogonal: 0, diagonal: 1, short: 2 };
export const MAX_SHORT_LENGTH_PX = 8;
const MIN_LENGTH_PX = 0.5;
const MAX_ORTHOGONAL_DRIFT_PX = 1;
/** For each of LAYERS. Lettering puts many short segments in a small area. */
const MIN_CELL_SIZES_PX = [16, 16, 4];
const NODE_SIZE = 8;

/** Returns a Flatbush of the bounding boxes of the segments in coordinates, which is not empty. */
export function buildSegmentTree(coordinates) {
  const tree = new Flatbush(coordinates.length / 4, NODE_SIZE, Float32Array);
  for (let offset = 0; offset < coordinates.length; offset += 4) {
    const [startX, startY, endX, endY] = coordinates.subarray(offset, offset + 4);
    tree.add(
      Math.min(startX, endX),
      Math.min(startY, endY),
      Math.max(startX, endX),
      Math.max(startY, endY),
    );
  }
  tree.finish();
  return tree;
}

function buildLayer(segments, segmentIndexes, minCellSize) {
  const coordinates = new Float32Array(segmentIndexes.length * 4);
  segmentIndexes.forEach((segmentIndex, index) => {
    coordinates.set(
      segments.coordinates.subarray(segmentIndex * 4, segmentIndex * 4 + 4),
      index * 4,
    );
  });
  const curveFlags = Uint8Array.from(segmentIndexes, (index) => segments.curveFlags[index]);
  return { coordinates, curveFlags, ...buildSegmentGrid(coordinates, minCellSize) };
}

function getLayerIndex(width, height) {
  if (Math.hypot(width, height) < MAX_SHORT_LENGTH_PX) return LAYERS.short;
  return Math.min(width, height) <= MAX_ORTHOGONAL_DRIFT_PX ? LAYERS.orthogonal : LAYERS.diagonal;
}

/**
 * Returns the snap index of segments ({ coordinates, curveFlags }, see readSegments), without
 * duplicates: for each of LAYERS, its coordinates and curveFlags with the fields of its grid, or
 * nothing when it is empty.
 */
export function buildSnapIndex(segments) {
  const indexesByLayer = Object.values(LAYERS).map(() => []);
  const segmentKeys = new Set();
  for (let index = 0; index < segments.curveFlags.length; index += 1) {
    const [startX, startY, endX, endY] = segments.coordinates.subarray(index * 4, index * 4 + 4);
    const [width, height] = [Math.abs(endX - startX), Math.abs(endY - startY)];
    if (!Number.isFinite(width + height) || Math.hypot(width, height) < MIN_LENGTH_PX) continue;
    const key = [`${startX},${startY}`, `${endX},${endY}`].sort().join();
    if (segmentKeys.has(key)) continue;
    segmentKeys.add(key);
    indexesByLayer[getLayerIndex(width, height)].push(index);
  }
  return indexesByLayer.map((indexes, layerIndex) =>
    indexes.length > 0 ? buildLayer(segments, indexes, MIN_CELL_SIZES_PX[layerIndex]) : null,
  );
}
