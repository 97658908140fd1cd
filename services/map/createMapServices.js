import ocrArchiveModule from '../../assets/generated/ocr.zip';
import { installAsset } from '../documentEngine/installAsset';
import { createMapboxView } from './createMapboxView';
import { createTextRecognizer } from './createTextRecognizer';
import { deviceLocation } from './deviceLocation';

/** MapView is null in a build that has no Mapbox token. */
export function createMapServices({ sheetDocuments }) {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN;
  return {
    MapView: accessToken ? createMapboxView(accessToken) : null,
    location: deviceLocation,
    textRecognizer: createTextRecognizer(sheetDocuments, () =>
      installAsset(ocrArchiveModule, 'ocr'),
    ),
  };
}
