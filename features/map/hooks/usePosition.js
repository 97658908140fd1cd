import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';

const NO_RESULT = { position: null, error: null };

/**
 * Watches the phone's position while the screen is focused, from the first requestPosition() or at
 * once with isImmediate. onFirstPosition(position) runs once for each request.
 */
export function usePosition({ isImmediate = false, onFirstPosition } = {}) {
  const { location } = useServices();
  const isFocused = useIsFocused();
  const [request, setRequest] = useState(isImmediate ? {} : null);
  const [result, setResult] = useState(NO_RESULT);

  const handlePosition = useEffectEvent((position) => {
    if (!result.position) onFirstPosition?.(position);
    setResult({ position, error: null });
  });

  useEffect(() => {
    if (!request || !isFocused) return undefined;
    let isActive = true;
    const handleError = (error) => isActive && setResult({ position: null, error });
    const watch = location
      .watchPosition((position) => isActive && handlePosition(position), handleError)
      .catch(handleError);
    return () => {
      isActive = false;
      watch.then((stopWatching) => stopWatching && stopWatching());
    };
  }, [location, request, isFocused]);

  return {
    ...result,
    isWaiting: request !== null && !result.position && !result.error,
    requestPosition() {
      setResult(NO_RESULT);
      setRequest({});
    },
    stopWatching() {
      setResult(NO_RESULT);
      setRequest(null);
    },
  };
}
