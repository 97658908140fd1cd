import { useEffect, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { searchTextItems } from '../../../lib/sheets/searchTextItems';

const DEBOUNCE_MS = 250;
const PROGRESS_INTERVAL_MS = 200;
const MIN_QUERY_LENGTH = 2;
export const MAX_MATCH_COUNT = 500;

async function searchSheets({ sheetDocuments, sheets, query, signal, onProgress }) {
  let progress = { query, matches: [], searchedCount: 0, textlessCount: 0, isDone: false };
  let nextProgressTime = 0;
  for (const sheet of sheets) {
    // A sheet that cannot be read is reported with those that have no text.
    const textItems = await sheetDocuments.getTextItems(sheet, { signal }).catch(() => []);
    if (signal.aborted) return;
    const sheetMatches = searchTextItems(textItems, query).map((match) => ({ ...match, sheet }));
    progress = {
      ...progress,
      matches: [...progress.matches, ...sheetMatches].slice(0, MAX_MATCH_COUNT),
      searchedCount: progress.searchedCount + 1,
      textlessCount: progress.textlessCount + (textItems.length === 0 ? 1 : 0),
    };
    if (progress.matches.length === MAX_MATCH_COUNT) break;
    if (Date.now() < nextProgressTime) continue;
    onProgress(progress);
    nextProgressTime = Date.now() + PROGRESS_INTERVAL_MS;
  }
  onProgress({ ...progress, isDone: true });
}

/** Returns null for too short a query, and else { matches, searchedCount, textlessCount, isDone }. */
export function useSheetSearch(sheets, query) {
  const { sheetDocuments } = useServices();
  const [progress, setProgress] = useState(null);
  const isSearchable = query.trim().length >= MIN_QUERY_LENGTH;

  useEffect(() => {
    if (!isSearchable) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(
      () =>
        searchSheets({
          sheetDocuments,
          sheets,
          query,
          signal: controller.signal,
          onProgress: setProgress,
        }),
      DEBOUNCE_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [sheetDocuments, sheets, query, isSearchable]);

  if (!isSearchable) return null;
  return progress?.query === query
    ? progress
    : { matches: [], searchedCount: 0, textlessCount: 0, isDone: false };
}
