export const TILE_SIZE = 1024;
const THUMBNAIL_SIZE = 480;
/** Negative levels keep the memory of many small sheets in proportion to the screen. */
const MIN_LEVEL = -4;
/** Output pixels for each sheet pixel at the sharpest level. */
const MAX_TILE_SCALE = { pdf: 48, image: 1 };

// A tile is { scale, x, y, width, height }: a window, in output pixels, onto the sheet drawn at
// scale. Level 0 fits the whole sheet in one tile, and each further level doubles the scale.

function getFitScale(sheet, size) {
  return size / Math.max(sheet.widthPx, sheet.heightPx);
}

function createTile(sheet, scale, x, y) {
  const clampSize = (sheetSize, offset) =>
    Math.max(1, Math.min(TILE_SIZE, Math.ceil(sheetSize * scale - offset)));
  return { scale, x, y, width: clampSize(sheet.widthPx, x), height: clampSize(sheet.heightPx, y) };
}

export function getThumbnailTile(sheet) {
  return createTile(sheet, getFitScale(sheet, THUMBNAIL_SIZE), 0, 0);
}

/** Returns the lowest level with at least devicePixelsPerPx output pixels for each sheet pixel. */
export function selectLevel(sheet, devicePixelsPerPx) {
  const scale = Math.min(devicePixelsPerPx, MAX_TILE_SCALE[sheet.kind]);
  return Math.max(MIN_LEVEL, Math.ceil(Math.log2(scale / getFitScale(sheet, TILE_SIZE))));
}

/** Returns the tiles of level that intersect box, which is in sheet pixels. */
export function listTiles(sheet, level, [minX, minY, maxX, maxY]) {
  const scale = getFitScale(sheet, TILE_SIZE) * 2 ** level;
  const getStart = (minimum) => Math.floor((Math.max(0, minimum) * scale) / TILE_SIZE) * TILE_SIZE;
  const getEnd = (maximum, sheetSize) => Math.floor(Math.min(maximum, sheetSize) * scale);
  const tiles = [];
  for (let y = getStart(minY); y < getEnd(maxY, sheet.heightPx); y += TILE_SIZE) {
    for (let x = getStart(minX); x < getEnd(maxX, sheet.widthPx); x += TILE_SIZE)
      tiles.push(createTile(sheet, scale, x, y));
  }
  return tiles;
}

/** Returns the smallest window that contains tiles, which share one scale. */
export function getBoundingTile(tiles) {
  const x = Math.min(...tiles.map((tile) => tile.x));
  const y = Math.min(...tiles.map((tile) => tile.y));
  const width = Math.max(...tiles.map((tile) => tile.x + tile.width)) - x;
  const height = Math.max(...tiles.map((tile) => tile.y + tile.height)) - y;
  return { scale: tiles[0].scale, x, y, width, height };
}

/** Returns the part of the sheet that tile shows, in sheet pixels. */
export function getTileBox({ scale, x, y, width, height }) {
  return [x / scale, y / scale, (x + width) / scale, (y + height) / scale];
}

/** Returns the tile that shows box (in sheet pixels) with maxSize pixels on its longer side. */
export function getCropTile([minX, minY, maxX, maxY], maxSize) {
  const scale = maxSize / Math.max(maxX - minX, maxY - minY);
  const toPixels = (length) => Math.max(1, Math.round(length * scale));
  return {
    scale,
    x: Math.round(minX * scale),
    y: Math.round(minY * scale),
    width: toPixels(maxX - minX),
    height: toPixels(maxY - minY),
  };
}

export function getTileName({ scale, x, y, width, height }) {
  return [scale.toFixed(5), x, y, width, height].join('_');
}
