import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';
import { Banner } from '../../../components/Banner';
import { getErrorMessage } from '../../../lib/getErrorMessage';

/** After a refusal it opens the phone's Settings, and retries when the user returns from them. */
export function LocationErrorBanner({ error, onRetry, isInset }) {
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const isDenied = error.code === 'locationDenied';

  useEffect(() => {
    if (!hasOpenedSettings) return undefined;
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && onRetry(),
    );
    return () => subscription.remove();
  }, [hasOpenedSettings, onRetry]);

  function openSettings() {
    setHasOpenedSettings(true);
    Linking.openSettings();
  }

  return (
    <Banner
      tone="warning"
      isInset={isInset}
      message={getErrorMessage(error)}
      actionLabel={isDenied ? 'Settings' : 'Retry'}
      onAction={isDenied ? openSettings : onRetry}
    />
  );
}
