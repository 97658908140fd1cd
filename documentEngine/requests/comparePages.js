import { assertNotCancelled } from '../../lib/cancellation';
import { multiplyMatrices } from '../../lib/geometry/affine';
import { compareDrawings } from '../../lib/revisions/compareDrawings';
import { withPage } from '../pdfium/documents';
import { renderTransformed } from '../pdfium/renderPixels';

/** The WebAssembly heap never shrinks, so a page is rendered in bands of this many rows. */
const BAND_HEIGHT = 1024;

function renderRaster(pdfium, page, { matrix, width, height }) {
  const darkness = new Uint8Array(width * height);
  for (let top = 0; top < height; top += BAND_HEIGHT) {
    const { data } = renderTransformed(pdfium, page, {
      matrix: multiplyMatrices([1, 0, 0, 1, 0, -top], matrix),
      width,
      height: Math.min(BAND_HEIGHT, height - top),
    });
    // The darkest channel is used, so that yellow ink counts as much as black.
    for (let offset = 0, index = top * width; offset < data.length; offset += 4, index += 1)
      darkness[index] = 255 - Math.min(data[offset], data[offset + 1], data[offset + 2]);
  }
  return { width, height, darkness };
}

function openPage({ source, pageIndex }, signal) {
  return withPage(source, pageIndex, (_, { widthPx, heightPx }) => ({
    widthPx,
    heightPx,
    render(options) {
      assertNotCancelled(signal);
      return withPage(source, pageIndex, (pdfium, page) => renderRaster(pdfium, page, options));
    },
  }));
}

/** previous is the { source, pageIndex } of the earlier revision. See compareDrawings. */
export async function handleRequest({ source, pageIndex, previous, manualMatrix }, { signal }) {
  return compareDrawings(
    await openPage(previous, signal),
    await openPage({ source, pageIndex }, signal),
    manualMatrix,
  );
}
