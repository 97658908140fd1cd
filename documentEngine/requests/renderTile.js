import { encodeBlobAsBase64 } from '../files';
import { encodePng } from '../images/encodeImage';
import { withPage } from '../pdfium/documents';
import { renderPixels } from '../pdfium/renderPixels';
import { isScan, renderScanTile } from '../pdfium/renderScanTile';

/**
 * tile is { scale, x, y, width, height }, as renderPixels takes it. The optional batch is the window
 * around the tiles that are requested with it. Resolves to { pngBase64 }.
 */
export async function handleRequest({ source, pageIndex, tile, batch }) {
  const imageData = await withPage(source, pageIndex, (pdfium, page) =>
    batch && isScan(pdfium, page)
      ? renderScanTile(pdfium, page, tile, batch)
      : renderPixels(pdfium, page, tile),
  );
  return { pngBase64: encodeBlobAsBase64(await encodePng(imageData)) };
}
