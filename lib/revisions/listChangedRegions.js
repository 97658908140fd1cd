/** Side of a tile, as a fraction of the sheet's longer side. Adjacent changed tiles form a region. */
const TILE_FRACTION = 0.01;
/** Above this count the tiles double, so that a redrawn sheet stays possible to step through. */
const MAX_REGION_COUNT = 40;
/** A region with fewer changed raster pixels is noise. */
const MIN_PIXEL_COUNT = 4;
const MAX_MINOR_SHARE = 0.1;

const countPixels = ({ addedCount, removedCount }) => addedCount + removedCount;

function mergeClusters(first, second) {
  return {
    box: first.box.map((value, index) =>
      (index < 2 ? Math.min : Math.max)(value, second.box[index]),
    ),
    addedCount: first.addedCount + second.addedCount,
    removedCount: first.removedCount + second.removedCount,
  };
}

/** Returns a Map from the index of each tile with changed pixels to their cluster. */
function indexChangedTiles({ columnCount, added, removed }, tileSize) {
  const clustersByTile = new Map();
  for (let index = 0; index < added.length; index += 1) {
    if (added[index] + removed[index] === 0) continue;
    const [column, row] = [index % columnCount, Math.floor(index / columnCount)];
    const tile = Math.floor(row / tileSize) * columnCount + Math.floor(column / tileSize);
    const cell = {
      box: [column, row, column + 1, row + 1],
      addedCount: added[index],
      removedCount: removed[index],
    };
    clustersByTile.set(
      tile,
      clustersByTile.has(tile) ? mergeClusters(clustersByTile.get(tile), cell) : cell,
    );
  }
  return clustersByTile;
}

/** Returns one cluster for each connected component of changed tiles. tileSize is in cells. */
function listClusters(cells, tileSize) {
  const clustersByTile = indexChangedTiles(cells, tileSize);
  const neighborOffsets = [-1, 0, 1].flatMap((row) =>
    [-1, 0, 1].map((column) => row * cells.columnCount + column),
  );
  const visitedTiles = new Set();
  const clusters = [];
  for (const firstTile of clustersByTile.keys()) {
    if (visitedTiles.has(firstTile)) continue;
    const component = new Set([firstTile]);
    for (const tile of component) {
      visitedTiles.add(tile);
      for (const offset of neighborOffsets) {
        if (clustersByTile.has(tile + offset)) component.add(tile + offset);
      }
    }
    clusters.push([...component].map((tile) => clustersByTile.get(tile)).reduce(mergeClusters));
  }
  return clusters.filter((cluster) => countPixels(cluster) >= MIN_PIXEL_COUNT);
}

function getKind(cluster) {
  const addedShare = cluster.addedCount / countPixels(cluster);
  if (addedShare <= MAX_MINOR_SHARE) return 'removed';
  return addedShare >= 1 - MAX_MINOR_SHARE ? 'added' : 'changed';
}

/**
 * Groups the result of findChangedCells. Returns [{ box, kind }], the most changed ink first. box
 * is in sheet pixels, and kind is 'added', 'removed' or 'changed'.
 */
export function listChangedRegions(cells, cellSizePx) {
  const rowCount = cells.added.length / cells.columnCount;
  let tileSize = Math.max(2, Math.ceil(Math.max(cells.columnCount, rowCount) * TILE_FRACTION));
  let clusters = listClusters(cells, tileSize);
  while (clusters.length > MAX_REGION_COUNT) {
    tileSize *= 2;
    clusters = listClusters(cells, tileSize);
  }
  return clusters
    .sort((first, second) => countPixels(second) - countPixels(first))
    .map((cluster) => ({
      box: cluster.box.map((value) => value * cellSizePx),
      kind: getKind(cluster),
    }));
}
