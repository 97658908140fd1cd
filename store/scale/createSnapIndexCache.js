import { getPageKey } from '../../lib/sheets/getPageKey';
import { createSnapIndexDecoder } from '../../lib/snap/snapIndexChunks';

/** The index of a dense sheet takes several megabytes. */
const MAX_CACHED_PAGE_COUNT = 3;

/** Keeps the snap indexes of the pages used last, so that screens on one sheet share a load. */
export function createSnapIndexCache({ sheetDocuments }) {
  const snapIndexesByPage = new Map();

  async function requestSnapIndex(sheet, signal) {
    const { addChunk, getSnapIndex } = createSnapIndexDecoder();
    await sheetDocuments.request('extractSegments', sheet, {}, { signal, onChunk: addChunk });
    return getSnapIndex();
  }

  /** Resolves to the snap index of sheet ({ fileUri, kind, pageIndex }), for findDrawingSnap. */
  async function loadSnapIndex(sheet, { signal } = {}) {
    if (sheet.kind === 'image') return [];
    const pageKey = getPageKey(sheet);
    const snapIndex = snapIndexesByPage.get(pageKey) ?? (await requestSnapIndex(sheet, signal));
    snapIndexesByPage.delete(pageKey);
    snapIndexesByPage.set(pageKey, snapIndex);
    if (snapIndexesByPage.size > MAX_CACHED_PAGE_COUNT)
      snapIndexesByPage.delete(snapIndexesByPage.keys().next().value);
    return snapIndex;
  }

  return { loadSnapIndex };
}
