import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Calls load(), which must be memoized, whenever the screen gains focus. Returns { value, error,
 * reload }. value is null until the first result, and keeps a result while the next one loads.
 */
export function useAsyncValue(load) {
  const [result, setResult] = useState({ value: null, error: null });
  const [reloadCount, setReloadCount] = useState(0);

  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setResult({ value, error: null }),
      (error) => isCurrent && setResult({ value: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, isFocused, reloadCount]);

  return { ...result, reload: () => setReloadCount((count) => count + 1) };
}
