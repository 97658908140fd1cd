import { closeDocument } from '../pdfium/documents';
import { loadPdfium } from '../pdfium/runtime';

export async function handleRequest({ source }) {
  closeDocument(await loadPdfium(), source.uri);
}
