import { isScanPage } from '../../lib/sheets/isScanPage';
import { measureImageArea } from './measureImageArea';
import { renderPixels } from './renderPixels';

// PDFium decodes a large image from its first row on every render. So the tiles that one view needs
// from a scan are rendered together, as a strip, and each request takes its tile from the strip.

const MAX_STRIP_PIXEL_COUNT = 9 * 1024 * 1024;

const isScanByPage = new WeakMap();
let cachedStrip = null;

export function isScan(pdfium, page) {
  if (!isScanByPage.has(page))
    isScanByPage.set(page, isScanPage({ ...page, imageAreaPx: measureImageArea(pdfium, page) }));
  return isScanByPage.get(page);
}

function containsTile(strip, page, tile) {
  return (
    strip.page === page &&
    strip.scale === tile.scale &&
    strip.x <= tile.x &&
    strip.y <= tile.y &&
    strip.x + strip.width >= tile.x + tile.width &&
    strip.y + strip.height >= tile.y + tile.height
  );
}

function renderStrip(pdfium, page, tile, batch) {
  const rowCount = Math.max(1, Math.floor(MAX_STRIP_PIXEL_COUNT / (batch.width * tile.height)));
  const height = Math.min(rowCount * tile.height, batch.y + batch.height - tile.y);
  const frame = { ...batch, y: tile.y, height };
  return { ...frame, page, imageData: renderPixels(pdfium, page, frame) };
}

function cropStrip(strip, { x, y, width, height }) {
  const imageData = new ImageData(width, height);
  for (let row = 0; row < height; row += 1) {
    const start = ((y - strip.y + row) * strip.width + x - strip.x) * 4;
    imageData.data.set(strip.imageData.data.subarray(start, start + width * 4), row * width * 4);
  }
  return imageData;
}

/** Returns the ImageData of tile. batch is the window around the tiles requested with it. */
export function renderScanTile(pdfium, page, tile, batch) {
  if (!cachedStrip || !containsTile(cachedStrip, page, tile))
    cachedStrip = renderStrip(pdfium, page, tile, batch);
  return cropStrip(cachedStrip, tile);
}
