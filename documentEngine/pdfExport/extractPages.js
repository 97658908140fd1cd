import { AppError } from '../../lib/AppError';
import { withDocument } from '../pdfium/documents';
import { getSheetMatrix } from '../pdfium/getSheetMatrix';
import { loadPdfium, withHeapBuffer } from '../pdfium/runtime';

const FLATTEN_FOR_DISPLAY = 0;

function importPages(pdfium, targetHandle, sourceHandle, pageIndexes) {
  const isImported = withHeapBuffer(pdfium, pageIndexes.length * 4, (pointer) => {
    pdfium.pdfium.HEAP32.set(pageIndexes, pointer / 4);
    return pdfium.FPDF_ImportPagesByIndex(
      targetHandle,
      sourceHandle,
      pointer,
      pageIndexes.length,
      0,
    );
  });
  if (!isImported)
    throw new AppError(
      'unreadableFile',
      `FPDF_ImportPagesByIndex failed for pageIndexes ${pageIndexes}`,
    );
}

/** Merges the page's annotations into its content, and returns its matrix to sheet pixels. */
function flattenPage(pdfium, documentHandle, pageIndex) {
  const handle = pdfium.FPDF_LoadPage(documentHandle, pageIndex);
  if (!handle)
    throw new AppError('unreadableFile', `FPDF_LoadPage failed for pageIndex ${pageIndex}`);
  const sheetMatrix = getSheetMatrix(pdfium, { handle });
  pdfium.FPDFPage_Flatten(handle, FLATTEN_FOR_DISPLAY);
  pdfium.FPDF_ClosePage(handle);
  return sheetMatrix;
}

export function saveDocument(pdfium, documentHandle) {
  const writer = pdfium.PDFiumExt_OpenFileWriter();
  try {
    pdfium.PDFiumExt_SaveAsCopy(documentHandle, writer);
    const byteLength = pdfium.PDFiumExt_GetFileWriterSize(writer);
    return withHeapBuffer(pdfium, byteLength, (pointer) => {
      pdfium.PDFiumExt_GetFileWriterData(writer, pointer, byteLength);
      return pdfium.pdfium.HEAPU8.slice(pointer, pointer + byteLength);
    });
  } finally {
    pdfium.PDFiumExt_CloseFileWriter(writer);
  }
}

/**
 * Resolves to { bytes, sheetMatrices }: an unencrypted PDF of only the pages at pageIndexes, and
 * each page's matrix from PDF user space to sheet pixels. It awaits finishStep() after each page.
 */
export async function extractPages(source, pageIndexes, finishStep) {
  const pdfium = await loadPdfium();
  const documentHandle = pdfium.FPDF_CreateNewDocument();
  try {
    await withDocument(source, (_, { handle }) =>
      importPages(pdfium, documentHandle, handle, pageIndexes),
    );
    const sheetMatrices = [];
    for (const index of pageIndexes.keys()) {
      sheetMatrices.push(flattenPage(pdfium, documentHandle, index));
      await finishStep();
    }
    return { bytes: saveDocument(pdfium, documentHandle), sheetMatrices };
  } finally {
    pdfium.FPDF_CloseDocument(documentHandle);
  }
}
