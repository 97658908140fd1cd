import { withPage } from '../pdfium/documents';
import { readTextItems } from '../pdfium/readTextItems';

/** Resolves to { textItems }. */
export async function handleRequest({ source, pageIndex }) {
  return { textItems: await withPage(source, pageIndex, readTextItems) };
}
