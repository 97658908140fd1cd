import { toByteArray } from 'base64-js';
import { assertNotCancelled } from '../../../lib/cancellation';
import { toStorageError } from '../../../store/persistence/toStorageError';

async function resolveSources(sheetDocuments, page) {
  const layers = await Promise.all(
    page.layers.map(async ({ sheet, matrix, clip }) => ({
      source: await sheetDocuments.getSource(sheet),
      pageIndex: sheet.pageIndex,
      matrix,
      clip,
    })),
  );
  return { ...page, layers };
}

/** Appends each chunk to pdfFile as it arrives, so that the app never holds the whole PDF. */
async function writePdf(sheetDocuments, { title, pages }, pdfFile, { signal, onProgress }) {
  const enginePages = await Promise.all(pages.map((page) => resolveSources(sheetDocuments, page)));
  let writeError = null;

  // The engine's message handler calls this, so an error thrown here would be uncaught.
  function receiveChunk({ fraction, base64 }) {
    if (writeError) return;
    try {
      if (base64) pdfFile.append(toByteArray(base64));
      else onProgress({ message: title, fraction });
    } catch (error) {
      writeError = error;
    }
  }

  await sheetDocuments.request(
    'exportPdf',
    pages[0].layers[0].sheet,
    { title, pages: enginePages },
    { signal, onChunk: receiveChunk },
  );
  assertNotCancelled(signal);
  if (writeError) throw toStorageError(writeError);
}

/** Has the engine write pages (see pdfPages) as one PDF, and opens the share sheet with it. */
export async function sharePdf({ sheetDocuments, sharing, portableFiles }, { title, pages }, task) {
  const pdfFile = portableFiles.createTemporaryFile();
  try {
    await writePdf(sheetDocuments, { title, pages }, pdfFile, task);
    await sharing.shareFile({
      fileName: `${title}.pdf`,
      mimeType: 'application/pdf',
      content: { sourceUri: pdfFile.close() },
    });
  } finally {
    pdfFile.delete();
  }
}
