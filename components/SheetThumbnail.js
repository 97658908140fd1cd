import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/useTheme';
import { isCancellationError } from '../lib/cancellation';
import { getPageKey } from '../lib/sheets/getPageKey';
import { Icon } from './Icon';

const FRAME = { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' };
const IMAGE = { width: '100%', height: '100%' };

/** style gives the size. sheet may be null. */
export function SheetThumbnail({ sheet, style }) {
  const { sheetDocuments } = useServices();
  const { colors } = useTheme();
  const { fileUri, kind, pageIndex, widthPx, heightPx } = sheet ?? {};
  const pageKey = getPageKey({ fileUri, pageIndex });
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!fileUri) return undefined;
    const controller = new AbortController();
    sheetDocuments
      .getThumbnailUri(
        { fileUri, kind, pageIndex, widthPx, heightPx },
        { signal: controller.signal },
      )
      .then(
        (uri) => !controller.signal.aborted && setResult({ pageKey, uri }),
        (error) => !isCancellationError(error) && setResult({ pageKey, hasFailed: true }),
      );
    return () => controller.abort();
  }, [sheetDocuments, pageKey, fileUri, kind, pageIndex, widthPx, heightPx]);

  // A recycled list cell still holds the result of its previous sheet.
  const { uri, hasFailed } = result?.pageKey === pageKey ? result : {};
  return (
    <View
      aria-hidden
      style={[FRAME, { backgroundColor: uri ? colors.paper : colors.section }, style]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={pageKey}
          cachePolicy="memory"
          contentFit="contain"
          alt=""
          style={IMAGE}
        />
      ) : (
        <Icon
          name={hasFailed ? 'alert-circle-outline' : 'document-outline'}
          size={24}
          color="inputBorder"
        />
      )}
    </View>
  );
}
