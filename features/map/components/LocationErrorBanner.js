import { Linking } from 'react-native';
import { Banner } from '../../../components/Banner';
import { getErrorMessage } from '../../../lib/getErrorMessage';

export function LocationErrorBanner({ error, onRetry, isInset }) {
  const isDenied = error.code === 'locationDenied';
  return (
    <Banner
      tone="warning"
      isInset={isInset}
      message={getErrorMessage(error)}
      actionLabel={isDenied ? 'Settings' : 'Retry'}
      onAction={isDenied ? () => Linking.openSettings() : onRetry}
    />
  );
}
