import { MAX_PLAN_PAGE_COUNT } from '../../constants/limits';
import { AppError } from '../../lib/AppError';
import { withDocument } from '../pdfium/documents';
import { readFloats, withHeapBuffer } from '../pdfium/runtime';

function readPageSize(pdfium, document, pageIndex) {
  return withHeapBuffer(pdfium, 8, (pointer) => {
    if (!pdfium.FPDF_GetPageSizeByIndexF(document.handle, pageIndex, pointer))
      throw new AppError('unreadableFile', `pageIndex ${pageIndex} has no size`);
    const [widthPx, heightPx] = readFloats(pdfium, pointer, 2);
    return { widthPx, heightPx };
  });
}

/** Resolves to { pages: [{ widthPx, heightPx }] }. */
export function handleRequest({ source }) {
  return withDocument(source, (pdfium, document) => {
    const pageCount = pdfium.FPDF_GetPageCount(document.handle);
    if (pageCount < 1) throw new AppError('unreadableFile', 'document has no pages');
    if (pageCount > MAX_PLAN_PAGE_COUNT)
      throw new AppError('tooManyPages', `pageCount ${pageCount} > ${MAX_PLAN_PAGE_COUNT}`);
    return {
      pages: Array.from({ length: pageCount }, (_, pageIndex) =>
        readPageSize(pdfium, document, pageIndex),
      ),
    };
  });
}
