import { PDFDocument } from 'pdf-lib';
import { assertNotCancelled } from '../../lib/cancellation';
import { yieldToEventLoop } from '../../lib/yieldToEventLoop';
import { encodeBlobAsBase64 } from '../files';
import { createTypesetter } from '../pdfExport/createTypesetter';
import { drawPage } from '../pdfExport/drawPage';
import { embedDrawings } from '../pdfExport/embedDrawings';

/** A multiple of 3, so that the base64 of consecutive chunks can be concatenated. */
const CHUNK_BYTES = 3 * 64 * 1024;

/**
 * Writes a PDF with one page for each of pages: { box, layers, scene, legend }.
 * - box and scene are in the coordinates of SheetCanvas, and scene has its format.
 * - layers is [{ source, pageIndex, matrix, clip }], with clip in sheet pixels.
 * - legend is null or { title, subtitle, rows: [{ color, name, quantity }] }.
 * Emits { fraction } as it works and then the file as { base64 } chunks. Resolves to { byteLength }.
 */
export async function handleRequest({ title, pages }, { signal, emitChunk }) {
  const layers = pages.flatMap((page) => page.layers);
  const stepCount = 2 * layers.length + pages.length + 1;
  let finishedStepCount = 0;

  async function finishStep() {
    finishedStepCount += 1;
    emitChunk({ fraction: finishedStepCount / stepCount });
    await yieldToEventLoop();
    assertNotCancelled(signal);
  }

  const output = await PDFDocument.create();
  output.setTitle(title);
  output.setCreator('Tallyrod');
  const drawingsByLayer = await embedDrawings(output, layers, finishStep);
  const typesetter = await createTypesetter(output);
  for (const page of pages) {
    await drawPage(output, page, { drawingsByLayer, typesetter });
    await finishStep();
  }
  const file = new Blob([await output.save()]);
  await finishStep();
  for (let start = 0; start < file.size; start += CHUNK_BYTES) {
    emitChunk({ base64: encodeBlobAsBase64(file.slice(start, start + CHUNK_BYTES)) });
    await yieldToEventLoop();
    assertNotCancelled(signal);
  }
  return { byteLength: file.size };
}
