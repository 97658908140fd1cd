import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';

export const MAX_QUERY_LENGTH = 200;
const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 350;

/**
 * Searches the gazetteer for text once typing pauses, and returns { places, error, isSearching,
 * retry }. places is null until there is a response. getNear returns a { lat, lng } to favor, or null.
 */
export function usePlaceSearch(text, getNear) {
  const { cloudFunctions } = useServices();
  const [response, setResponse] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const query = text.trim().slice(-MAX_QUERY_LENGTH);
  const isSearchable = query.length >= MIN_QUERY_LENGTH;
  const callSearch = useEffectEvent(() =>
    cloudFunctions.call('searchPlaces', { query, near: getNear?.() ?? null }),
  );

  useEffect(() => {
    if (!isSearchable) return undefined;
    let isActive = true;
    const saveResponse = (fields) => isActive && setResponse({ query, attempt, ...fields });
    const timer = setTimeout(
      () => callSearch().then(saveResponse, (error) => saveResponse({ error })),
      DEBOUNCE_MS,
    );
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [query, isSearchable, attempt]);

  const hasResponse = response?.query === query && response.attempt === attempt;
  const { places = null, error = null } = hasResponse ? response : {};
  return {
    places,
    error,
    isSearching: isSearchable && !hasResponse,
    retry: () => setAttempt(attempt + 1),
  };
}
