import { assertNotCancelled } from '../../lib/cancellation';
import { invertMatrix, transformPoint } from '../../lib/geometry/affine';
import { computeBoundingBox, getBoxCorners } from '../../lib/geometry/points';
import { loadOcrWorker } from '../ocr/loadOcrWorker';
import { withPage } from '../pdfium/documents';
import { renderPixels } from '../pdfium/renderPixels';

const MIN_LINE_CONFIDENCE = 30;

/** Returns a canvas on which text that reads at angle is upright, and the matrix onto it. */
async function rotateUpright(imageData, angle) {
  const radians = (angle * Math.PI) / 180;
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  const rotation = [cos, -sin, sin, cos, 0, 0];
  const [minX, minY, maxX, maxY] = computeBoundingBox(
    getBoxCorners([0, 0, imageData.width, imageData.height]).map((corner) =>
      transformPoint(rotation, corner),
    ),
  );
  const matrix = [cos, -sin, sin, cos, -minX, -minY];
  const canvas = new OffscreenCanvas(Math.round(maxX - minX), Math.round(maxY - minY));
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  const bitmap = await createImageBitmap(imageData);
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.setTransform(...matrix);
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return { canvas, matrix };
}

/**
 * Reads the text of tile (as renderPixels takes it) whose direction is angle degrees clockwise.
 * Resolves to { textItems }, which have the fields of extractText's.
 */
export async function handleRequest({ source, pageIndex, tile, angle, archiveUri }, { signal }) {
  const worker = await loadOcrWorker(archiveUri);
  const imageData = await withPage(source, pageIndex, (pdfium, page) =>
    renderPixels(pdfium, page, tile),
  );
  const { canvas, matrix } = await rotateUpright(imageData, angle);
  assertNotCancelled(signal);
  const { data } = await worker.recognize(canvas, {}, { text: false, blocks: true });

  const inverse = invertMatrix(matrix);
  function toSheetPoint(canvasPoint) {
    const [x, y] = transformPoint(inverse, canvasPoint);
    return [(x + tile.x) / tile.scale, (y + tile.y) / tile.scale];
  }

  const textItems = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
    .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE && line.text.trim() !== '')
    .map(({ text, bbox: { x0, y0, x1, y1 } }) => {
      const [x, y, maxX, maxY] = computeBoundingBox(
        getBoxCorners([x0, y0, x1, y1]).map(toSheetPoint),
      );
      return {
        text: text.trim(),
        x,
        y,
        width: maxX - x,
        height: maxY - y,
        angle,
        fontSize: (y1 - y0) / tile.scale,
      };
    });
  return { textItems };
}
