import { encodeBlobAsBase64 } from '../files';
import { encodePng } from '../images/encodeImage';
import { withPage } from '../pdfium/documents';
import { renderPixels } from '../pdfium/renderPixels';

/** tile is { scale, x, y, width, height }, as renderPixels takes it. Resolves to { pngBase64 }. */
export async function handleRequest({ source, pageIndex, tile }) {
  const imageData = await withPage(source, pageIndex, (pdfium, page) =>
    renderPixels(pdfium, page, tile),
  );
  return { pngBase64: encodeBlobAsBase64(await encodePng(imageData)) };
}
