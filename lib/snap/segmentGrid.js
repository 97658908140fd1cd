// A grid lists the segments that cross each of its square cells. A search spreads from the cell of
// its point, so unlike the descent of a tree, its cost does not depend on the size of the drawing.

const MAX_CELL_COUNT = 250_000;
/** Cells get larger when the segments would otherwise cross more of them than this. */
const MAX_CROSSING_COUNT = 500_000;
/** Bounds the search of a blank area when the view is zoomed far out. */
const MAX_RING_COUNT = 24;

/** Returns [left, top, cellSize, columnCount, rowCount]. */
function computeFrame(coordinates, minCellSize) {
  let [left, top, right, bottom, totalLength] = [Infinity, Infinity, -Infinity, -Infinity, 0];
  for (let offset = 0; offset < coordinates.length; offset += 4) {
    const [startX, startY, endX, endY] = coordinates.subarray(offset, offset + 4);
    [left, right] = [Math.min(left, startX, endX), Math.max(right, startX, endX)];
    [top, bottom] = [Math.min(top, startY, endY), Math.max(bottom, startY, endY)];
    totalLength += Math.abs(endX - startX) + Math.abs(endY - startY);
  }
  const cellSize = Math.max(
    minCellSize,
    (right - left + bottom - top) / 2 / Math.sqrt(MAX_CELL_COUNT),
    totalLength / MAX_CROSSING_COUNT,
  );
  const countCells = (length) => Math.floor(length / cellSize) + 1;
  return Float64Array.of(left, top, cellSize, countCells(right - left), countCells(bottom - top));
}

function listCrossedCells([left, top, cellSize, columnCount], [startX, startY, endX, endY]) {
  const [minX, maxX] = [Math.min(startX, endX), Math.max(startX, endX)];
  const getColumn = (x) => Math.floor((Math.min(maxX, Math.max(minX, x)) - left) / cellSize);
  const getRow = (y) => Math.floor((y - top) / cellSize);
  const getX = (row) =>
    startX + ((top + row * cellSize - startY) * (endX - startX)) / (endY - startY);
  const cells = [];
  for (let row = getRow(Math.min(startY, endY)); row <= getRow(Math.max(startY, endY)); row += 1) {
    const columns = (startY === endY ? [minX, maxX] : [getX(row), getX(row + 1)]).map(getColumn);
    for (let column = Math.min(...columns); column <= Math.max(...columns); column += 1)
      cells.push(row * columnCount + column);
  }
  return cells;
}

/**
 * Returns the grid of coordinates, which is not empty: { frame, cellOffsets, segmentIndexes }. The
 * segments of cell n, in row-major order, are segmentIndexes[cellOffsets[n] … cellOffsets[n + 1]).
 */
export function buildSegmentGrid(coordinates, minCellSize) {
  const frame = computeFrame(coordinates, minCellSize);
  const [, , , columnCount, rowCount] = frame;
  const indexesByCell = Array.from({ length: columnCount * rowCount }, () => []);
  for (let index = 0; index < coordinates.length / 4; index += 1) {
    for (const cell of listCrossedCells(frame, coordinates.subarray(index * 4, index * 4 + 4)))
      indexesByCell[cell].push(index);
  }
  const cellOffsets = new Uint32Array(indexesByCell.length + 1);
  indexesByCell.forEach((indexes, cell) => {
    cellOffsets[cell + 1] = cellOffsets[cell] + indexes.length;
  });
  return { frame, cellOffsets, segmentIndexes: Uint32Array.from(indexesByCell.flat()) };
}

/** Allocates nothing and calls nothing, because it runs for every segment that a search meets. */
function computeSquaredDistance(coordinates, index, x, y) {
  const offset = index * 4;
  const offsetX = x - coordinates[offset];
  const offsetY = y - coordinates[offset + 1];
  const deltaX = coordinates[offset + 2] - coordinates[offset];
  const deltaY = coordinates[offset + 3] - coordinates[offset + 1];
  let fraction = (offsetX * deltaX + offsetY * deltaY) / (deltaX * deltaX + deltaY * deltaY);
  if (fraction < 0) fraction = 0;
  else if (fraction > 1) fraction = 1;
  const gapX = offsetX - fraction * deltaX;
  const gapY = offsetY - fraction * deltaY;
  return gapX * gapX + gapY * gapY;
}

/** Returns the indexes of up to maxCount segments within radius of [x, y], nearest first. */
export function findNearestSegments(
  { coordinates, frame, cellOffsets, segmentIndexes },
  [x, y],
  maxCount,
  radius,
) {
  const cellSize = frame[2];
  const columnCount = frame[3];
  const rowCount = frame[4];
  const cellX = (x - frame[0]) / cellSize;
  const cellY = (y - frame[1]) / cellSize;
  const centerColumn = Math.floor(cellX);
  const centerRow = Math.floor(cellY);
  const edgeDistance = Math.min(
    cellX - centerColumn,
    centerColumn + 1 - cellX,
    cellY - centerRow,
    centerRow + 1 - cellY,
  );
  const indexes = [];
  const distances = [];
  // distances and bound are squared. bound shrinks once maxCount segments are found.
  let bound = radius * radius;

  function searchCells(row, firstColumn, lastColumn) {
    if (row < 0 || row >= rowCount || lastColumn < 0 || firstColumn >= columnCount) return;
    const end =
      cellOffsets[row * columnCount + (lastColumn < columnCount ? lastColumn + 1 : columnCount)];
    for (
      let offset = cellOffsets[row * columnCount + (firstColumn > 0 ? firstColumn : 0)];
      offset < end;
      offset += 1
    ) {
      const index = segmentIndexes[offset];
      const distance = computeSquaredDistance(coordinates, index, x, y);
      if (distance >= bound || indexes.includes(index)) continue;
      let rank = indexes.length < maxCount ? indexes.length : maxCount - 1;
      for (; rank > 0 && distances[rank - 1] > distance; rank -= 1) {
        indexes[rank] = indexes[rank - 1];
        distances[rank] = distances[rank - 1];
      }
      indexes[rank] = index;
      distances[rank] = distance;
      if (indexes.length === maxCount) bound = distances[maxCount - 1];
    }
  }

  searchCells(centerRow, centerColumn, centerColumn);
  for (let ring = 1; ring <= MAX_RING_COUNT; ring += 1) {
    const ringDistance = (ring - 1 + edgeDistance) * cellSize;
    if (ringDistance * ringDistance >= bound) break;
    const left = centerColumn - ring;
    const right = centerColumn + ring;
    searchCells(centerRow - ring, left, right);
    searchCells(centerRow + ring, left, right);
    for (let row = centerRow - ring + 1; row < centerRow + ring; row += 1) {
      searchCells(row, left, left);
      searchCells(row, right, right);
    }
  }
  return indexes;
}
