import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState } from 'react';
import { MapboxMap } from './MapboxMap';

/** Returns the map component. The native SDK starts when the first map shows, not with the app. */
export function createMapboxView(accessToken) {
  let startPromise = null;

  async function startMapbox() {
    await setAccessToken(accessToken);
    // On Android this call creates a native map, which needs the token.
    setTelemetryEnabled(false);
  }

  return function MapboxView(props) {
    const [isStarted, setIsStarted] = useState(false);
    const reportError = useEffectEvent(() => props.onError());
    useEffect(() => {
      startPromise ??= startMapbox();
      startPromise.then(
        () => setIsStarted(true),
        () => {
          // Retry mounts the map again, which must start the SDK again.
          startPromise = null;
          reportError();
        },
      );
    }, []);
    return isStarted && <MapboxMap {...props} />;
  };
}
