import { assertNotCancelled } from '../../../lib/cancellation';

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

/** Has the engine write pages (see pdfPages) as one PDF, and opens the share sheet with it. */
export async function sharePdf(
  { sheetDocuments, sharing },
  { title, pages },
  { signal, onProgress },
) {
  const enginePages = await Promise.all(pages.map((page) => resolveSources(sheetDocuments, page)));
  const base64Parts = [];
  function receiveChunk({ fraction, base64 }) {
    if (base64) base64Parts.push(base64);
    else onProgress({ message: title, fraction });
  }
  await sheetDocuments.request(
    'exportPdf',
    pages[0].layers[0].sheet,
    { title, pages: enginePages },
    { signal, onChunk: receiveChunk },
  );
  assertNotCancelled(signal);
  await sharing.shareFile({
    fileName: `${title}.pdf`,
    mimeType: 'application/pdf',
    content: { base64: base64Parts.join('') },
  });
}
