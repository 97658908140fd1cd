import { AppError } from '../../lib/AppError';
import { readFileBlob } from '../files';
import { wrapImageAsPdf } from '../images/wrapImageAsPdf';
import { loadDocument } from './loadDocument';
import { loadPdfium } from './runtime';

// A source is { uri, kind: 'pdf' | 'image', password }. An image is read as a one-page PDF.

const MAX_OPEN_DOCUMENT_COUNT = 4;
const MAX_OPEN_PAGE_COUNT = 3;
/** A document keeps every object that it has parsed, so it is reopened to bound its memory. */
const MAX_PAGE_LOADS_PER_DOCUMENT = 12;

/** Both are ordered from least to most recently used. */
let openDocuments = [];
let openPages = [];

function closePages(pdfium, pages) {
  for (const page of pages) pdfium.FPDF_ClosePage(page.handle);
  openPages = openPages.filter((page) => !pages.includes(page));
}

function findDocument(uri) {
  return openDocuments.find((document) => document.uri === uri);
}

export function closeDocument(pdfium, uri) {
  const document = findDocument(uri);
  if (!document) return;
  closePages(
    pdfium,
    openPages.filter((page) => page.uri === uri),
  );
  document.close();
  openDocuments = openDocuments.filter((other) => other !== document);
}

async function readSourceBlob({ uri, kind }) {
  const blob = await readFileBlob(uri);
  return kind === 'image' ? wrapImageAsPdf(blob) : blob;
}

function acquireDocument(pdfium, { uri, password }, blob) {
  if (findDocument(uri)?.pageLoadCount >= MAX_PAGE_LOADS_PER_DOCUMENT) closeDocument(pdfium, uri);
  const document = findDocument(uri) ?? {
    uri,
    blob,
    pageLoadCount: 0,
    ...loadDocument(pdfium, blob, password),
  };
  openDocuments = [...openDocuments.filter((other) => other !== document), document];
  if (openDocuments.length > MAX_OPEN_DOCUMENT_COUNT) closeDocument(pdfium, openDocuments[0].uri);
  return document;
}

function loadPage(pdfium, document, pageIndex) {
  closePages(pdfium, openPages.slice(0, 1 - MAX_OPEN_PAGE_COUNT));
  const handle = pdfium.FPDF_LoadPage(document.handle, pageIndex);
  if (!handle)
    throw new AppError('unreadableFile', `FPDF_LoadPage failed for pageIndex ${pageIndex}`);
  document.pageLoadCount += 1;
  return {
    uri: document.uri,
    pageIndex,
    handle,
    widthPx: pdfium.FPDF_GetPageWidthF(handle),
    heightPx: pdfium.FPDF_GetPageHeightF(handle),
  };
}

/**
 * Resolves to readDocument(pdfium, document). readDocument must be synchronous, because another
 * request may close document.handle at any await.
 */
export async function withDocument(source, readDocument) {
  const pdfium = await loadPdfium();
  const blob = findDocument(source.uri)?.blob ?? (await readSourceBlob(source));
  return readDocument(pdfium, acquireDocument(pdfium, source, blob));
}

/** Resolves to the synchronous readPage(pdfium, { handle, widthPx, heightPx }). */
export function withPage(source, pageIndex, readPage) {
  return withDocument(source, (pdfium, document) => {
    const page =
      openPages.find((other) => other.uri === source.uri && other.pageIndex === pageIndex) ??
      loadPage(pdfium, document, pageIndex);
    openPages = [...openPages.filter((other) => other !== page), page];
    return readPage(pdfium, page);
  });
}
