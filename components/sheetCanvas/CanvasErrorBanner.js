import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getErrorMessage } from '../../lib/getErrorMessage';
import { Banner } from '../Banner';

/** A retry cannot fix these errors. Choosing the source file again does. */
const REATTACH_LABELS_BY_CODE = { fileNotFound: 'Find file', passwordRequired: 'Unlock' };

/** Explains why a sheet is not drawn. onRetry also runs when the user returns to the screen. */
export function CanvasErrorBanner({ error, onRetry }) {
  const navigation = useNavigation();
  const reattachLabel = REATTACH_LABELS_BY_CODE[error.code];

  useEffect(() => navigation.addListener('focus', onRetry), [navigation, onRetry]);

  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      actionLabel={reattachLabel ?? 'Retry'}
      onAction={reattachLabel ? () => navigation.navigate('ReattachFiles') : onRetry}
    />
  );
}
