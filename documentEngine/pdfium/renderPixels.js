import { withHeapBuffer } from './runtime';

const BGRX_FORMAT = 3;
const WHITE = 0xffffffff;
const DRAW_ANNOTATIONS = 0x01;
const RGBA_BYTE_ORDER = 0x10;

/** Returns the ImageData of the page drawn through matrix, from sheet pixels to output pixels. */
export function renderTransformed(pdfium, page, { matrix, width, height }) {
  const byteLength = width * height * 4;
  return withHeapBuffer(pdfium, byteLength + 40, (pointer) => {
    const [matrixPointer, clipPointer] = [pointer + byteLength, pointer + byteLength + 24];
    pdfium.pdfium.HEAPF32.set([...matrix, 0, 0, width, height], matrixPointer / 4);
    const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, BGRX_FORMAT, pointer, width * 4);
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    pdfium.FPDF_RenderPageBitmapWithMatrix(
      bitmap,
      page.handle,
      matrixPointer,
      clipPointer,
      DRAW_ANNOTATIONS | RGBA_BYTE_ORDER,
    );
    pdfium.FPDFBitmap_Destroy(bitmap);
    const pixels = pdfium.pdfium.HEAPU8.slice(pointer, pointer + byteLength);
    return new ImageData(new Uint8ClampedArray(pixels.buffer), width, height);
  });
}

/**
 * Returns the ImageData of a window onto the page drawn at scale output pixels for each sheet
 * pixel. x, y, width and height are whole output pixels.
 */
export function renderPixels(pdfium, page, { scale, x, y, width, height }) {
  return renderTransformed(pdfium, page, { matrix: [scale, 0, 0, scale, -x, -y], width, height });
}
