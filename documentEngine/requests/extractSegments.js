import { buildSnapIndex } from '../../lib/snap/buildSnapIndex';
import { encodeSnapIndex } from '../../lib/snap/snapIndexChunks';
import { withPage } from '../pdfium/documents';
import { readSegments } from '../pdfium/readSegments';

/** Emits the page's snap index in chunks (see snapIndexChunks). Resolves to { segmentCount }. */
export async function handleRequest({ source, pageIndex }, { emitChunk }) {
  const segments = await withPage(source, pageIndex, readSegments);
  encodeSnapIndex(buildSnapIndex(segments), emitChunk);
  return { segmentCount: segments.curveFlags.length };
}
