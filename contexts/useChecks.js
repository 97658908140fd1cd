import { useMemo } from 'react';
import { listChecks } from '../store/estimate/checks/listChecks';
import { checkOutdatedQuotes } from '../store/quotes/checkOutdatedQuotes';
import { createQuoteStore } from '../store/quotes/createQuoteStore';
import { getQuoteData } from '../store/quotes/selectors';
import { useAppState } from './useAppStore';

/** Returns the checks of project, with the one on its quotes, which are stored outside it. */
export function useChecks(project) {
  const quoteData = useAppState(createQuoteStore, getQuoteData);
  return useMemo(
    () => [...listChecks(project), checkOutdatedQuotes(project, quoteData)].filter(Boolean),
    [project, quoteData],
  );
}
