import { useEffect, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { isCancellationError } from '../../../lib/cancellation';
import { analyzeSheet, EMPTY_ANALYSIS } from '../../../store/scale/analyzeSheet';

const LOADING = { analysis: EMPTY_ANALYSIS, isLoading: true, error: null };

/** Returns { analysis, isLoading, error, retry }. analysis is empty while loading and on failure. */
export function useScaleAnalysis({ fileUri, kind, pageIndex }) {
  const { sheetDocuments } = useServices();
  const [state, setState] = useState(LOADING);
  const { isLoading } = state;

  useEffect(() => {
    if (!isLoading) return undefined;
    const controller = new AbortController();
    analyzeSheet(sheetDocuments, { fileUri, kind, pageIndex }, { signal: controller.signal }).then(
      (analysis) => setState({ analysis, isLoading: false, error: null }),
      (error) => {
        if (!isCancellationError(error))
          setState({ analysis: EMPTY_ANALYSIS, isLoading: false, error });
      },
    );
    return () => controller.abort();
  }, [sheetDocuments, fileUri, kind, pageIndex, isLoading]);

  return { ...state, retry: () => setState(LOADING) };
}
