import { IDENTITY_MATRIX, invertMatrix, multiplyMatrices } from '../geometry/affine';
import { encodeChangedInk } from './changedInk';
import { CELL_SIZE, findChangedCells } from './findChangedCells';
import { findShift } from './findShift';
import { listChangedRegions } from './listChangedRegions';

/** About 100 dpi on a 24 × 36 inch sheet, which shows a changed digit in a dimension. */
const MAX_RASTER_PIXEL_COUNT = 9e6;
const MAX_RASTER_SCALE = 3;
/** With less of the old line work found in the new drawing, the two are not aligned. */
const MIN_MATCH_FRACTION = 0.5;
const SAME_SIZE_TOLERANCE = 0.005;
/**
 * PDFium snaps rectangles to whole pixels, so the slightest error in a shift can hide a hairline
 * under a text mask. A moved page is rendered this many raster pixels to either side of its shift.
 */
const SUBPIXEL_OFFSET = 0.2;

const createScaleMatrix = (scale) => [scale, 0, 0, scale, 0, 0];

/** A reissue on other paper keeps the drawing's size, or scales it with the page. */
function listPageMatrices(oldPage, newPage) {
  const ratio = Math.min(newPage.widthPx / oldPage.widthPx, newPage.heightPx / oldPage.heightPx);
  return Math.abs(ratio - 1) < SAME_SIZE_TOLERANCE
    ? [IDENTITY_MATRIX]
    : [createScaleMatrix(ratio), IDENTITY_MATRIX];
}

/** Resolves to { pageMatrix, oldRaster, shift, isAligned } for the first page matrix that fits. */
async function registerPages(pageMatrices, renderOld, newRaster) {
  for (const pageMatrix of pageMatrices) {
    const oldRaster = await renderOld(pageMatrix);
    const { shift, matchFraction } = findShift(oldRaster, newRaster);
    if (matchFraction >= MIN_MATCH_FRACTION)
      return { pageMatrix, oldRaster, shift, isAligned: true };
  }
  const [pageMatrix] = pageMatrices;
  return { pageMatrix, oldRaster: await renderOld(pageMatrix), shift: [0, 0], isAligned: false };
}

/**
 * Compares two pages, each { widthPx, heightPx, render({ matrix, width, height }) }, where render
 * resolves to a raster. manualMatrix, when not null, replaces the automatic registration.
 * Resolves to { matrix, alignment, regions, changedInk }. matrix maps old sheet pixels to new
 * ones, and alignment is 'automatic', 'manual' or 'failed'.
 */
export async function compareDrawings(oldPage, newPage, manualMatrix = null) {
  const scale = Math.min(
    MAX_RASTER_SCALE,
    Math.sqrt(MAX_RASTER_PIXEL_COUNT / (newPage.widthPx * newPage.heightPx)),
  );
  const size = {
    width: Math.ceil(newPage.widthPx * scale),
    height: Math.ceil(newPage.heightPx * scale),
  };
  const toRaster = (matrix) => multiplyMatrices(createScaleMatrix(scale), matrix);
  const renderOld = (matrix) => oldPage.render({ matrix: toRaster(matrix), ...size });
  const newRaster = await newPage.render({ matrix: toRaster(IDENTITY_MATRIX), ...size });

  const pageMatrices = listPageMatrices(oldPage, newPage);
  const { pageMatrix, oldRaster, shift, isAligned } = await registerPages(
    pageMatrices,
    renderOld,
    newRaster,
  );
  const matrix = manualMatrix ?? [...pageMatrix.slice(0, 4), shift[0] / scale, shift[1] / scale];
  const hasMoved = matrix.some((value, index) => value !== pageMatrix[index]);
  const renderOffset = (offset) =>
    renderOld(multiplyMatrices([1, 0, 0, 1, offset / scale, offset / scale], matrix));
  const cells = findChangedCells({
    oldRaster,
    alignedRasters: hasMoved
      ? [await renderOffset(-SUBPIXEL_OFFSET), await renderOffset(SUBPIXEL_OFFSET)]
      : [oldRaster],
    newRaster,
    matrix: multiplyMatrices(toRaster(matrix), invertMatrix(toRaster(pageMatrix))),
  });

  const cellSizePx = CELL_SIZE / scale;
  const regions = listChangedRegions(cells, cellSizePx);
  const automaticAlignment = isAligned ? 'automatic' : 'failed';
  return {
    matrix,
    alignment: manualMatrix ? 'manual' : automaticAlignment,
    regions,
    changedInk: encodeChangedInk(cells, regions, cellSizePx),
  };
}
