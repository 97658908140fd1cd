import { readFloats, withHeapBuffer } from './runtime';

const QUARTER_TURN_MATRICES = [
  ([left, top]) => [1, 0, 0, -1, -left, top],
  ([left, , , bottom]) => [0, 1, 1, 0, -bottom, -left],
  ([, , right, bottom]) => [-1, 0, 0, 1, right, -bottom],
  ([, top, right]) => [0, -1, -1, 0, top, right],
];

/** Returns the matrix from PDF user space to sheet pixels, after CropBox and Rotate. */
export function getSheetMatrix(pdfium, page) {
  const visibleBox = withHeapBuffer(pdfium, 16, (pointer) => {
    pdfium.FPDF_GetPageBoundingBox(page.handle, pointer);
    return readFloats(pdfium, pointer, 4);
  });
  return QUARTER_TURN_MATRICES[pdfium.FPDFPage_GetRotation(page.handle)](visibleBox);
}
