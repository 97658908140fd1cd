import { useMemo } from 'react';
import { hasCoordinates, resolveCoordinates } from '../../../lib/location/resolveCoordinates';
import { usePlaceSearch } from './usePlaceSearch';

function resolveLocally(text, gridSystem) {
  if (!hasCoordinates(text)) return null;
  try {
    const [lng, lat] = resolveCoordinates(text, gridSystem);
    return { places: [{ kind: 'coordinates', name: text, lat, lng }], error: null };
  } catch (error) {
    return { places: null, error };
  }
}

/** Like usePlaceSearch, but coordinates resolve on the phone, with or without the internet. */
export function useResolvedPlace(text, gridSystem, canSearch) {
  const localResult = useMemo(() => resolveLocally(text, gridSystem), [text, gridSystem]);
  const search = usePlaceSearch(localResult || !canSearch ? '' : text);
  return localResult ?? search;
}
