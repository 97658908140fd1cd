import { invertMatrix, transformPoint } from '../geometry/affine';
import { getDrawingArea, getNearbyDarkness } from './raster';

/** Side of a cell, in raster pixels. */
export const CELL_SIZE = 6;
/** A smaller difference in darkness is a change of screening or compression. */
const MIN_DARKNESS_DIFFERENCE = 56;
/** Anti-aliasing can spread a hairline over two pixels, each with half of its darkness. */
const MIN_MATCHING_SHARE = 0.45;
/** Printer drivers and scanners leave a line along the edge of the page. In raster pixels. */
const EDGE_MARGIN = 4;

function hasMatchingInk(raster, x, y, value) {
  const nearby = getNearbyDarkness(raster, x, y);
  return value - nearby < MIN_DARKNESS_DIFFERENCE || nearby >= value * MIN_MATCHING_SHARE;
}

/** Counts, in each cell, the pixels of raster whose ink otherRaster lacks. */
function countUnmatchedInk(raster, otherRaster, columnCount, isIgnored) {
  const { width, height, darkness } = raster;
  const counts = new Uint8Array(columnCount * Math.ceil(height / CELL_SIZE));
  for (let index = 0; index < darkness.length; index += 1) {
    const value = darkness[index];
    if (value - otherRaster.darkness[index] < MIN_DARKNESS_DIFFERENCE) continue;
    const [x, y] = [index % width, Math.floor(index / width)];
    if (hasMatchingInk(otherRaster, x, y, value) || isIgnored([x, y], value)) continue;
    counts[Math.floor(y / CELL_SIZE) * columnCount + Math.floor(x / CELL_SIZE)] += 1;
  }
  return counts;
}

function combineRasters([first, second], pickValue) {
  if (!second) return first;
  const darkness = new Uint8Array(first.darkness.length);
  for (let index = 0; index < darkness.length; index += 1)
    darkness[index] = pickValue(first.darkness[index], second.darkness[index]);
  return { ...first, darkness };
}

/**
 * Returns { columnCount, added, removed }: the changed pixels in each cell, row by row.
 * alignedRasters are one or two renderings of oldRaster's page moved by about matrix onto newRaster. Ink has
 * changed only if it differs from all of them. A border or title block that stayed in place while
 * the drawing moved is not a change.
 */
export function findChangedCells({ oldRaster, alignedRasters, newRaster, matrix }) {
  const { width, height } = newRaster;
  const columnCount = Math.ceil(width / CELL_SIZE);
  const [minX, minY, maxX, maxY] = getDrawingArea(newRaster);
  const inverseMatrix = invertMatrix(matrix);
  const toOldPoint = (point) => transformPoint(inverseMatrix, point).map(Math.round);
  const isOnEdge = ([x, y]) =>
    Math.min(...[x, y, width - x, height - y].map(Math.abs)) <= EDGE_MARGIN;
  const isFrameInk = (raster, [x, y], value) =>
    isOnEdge([x, y]) ||
    ((x < minX || x > maxX || y < minY || y > maxY) && hasMatchingInk(raster, x, y, value));
  return {
    columnCount,
    added: countUnmatchedInk(
      newRaster,
      combineRasters(alignedRasters, Math.max),
      columnCount,
      (point, value) => isFrameInk(oldRaster, point, value),
    ),
    removed: countUnmatchedInk(
      combineRasters(alignedRasters, Math.min),
      newRaster,
      columnCount,
      (point, value) => isFrameInk(newRaster, toOldPoint(point), value),
    ),
  };
}
