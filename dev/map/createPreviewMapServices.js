import { Asset } from 'expo-asset';
import ocrArchiveModule from '../../assets/generated/ocr.zip';
import { AppError } from '../../lib/AppError';
import { METERS_PER_FOOT } from '../../lib/units/lengthUnits';
import { createTextRecognizer } from '../../services/map/createTextRecognizer';
import { PreviewMap } from './PreviewMap';

const browserLocation = {
  async watchPosition(onPosition, onError) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) =>
        onPosition({
          coord: [coords.longitude, coords.latitude],
          accuracyFt: coords.accuracy / METERS_PER_FOOT,
        }),
      (error) =>
        onError(
          new AppError(
            error.code === error.PERMISSION_DENIED ? 'locationDenied' : 'locationUnavailable',
            error.message,
          ),
        ),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};

/** The engine's content security policy allows blob: URIs, and no http: ones. */
async function loadArchiveUri() {
  const response = await fetch(Asset.fromModule(ocrArchiveModule).uri);
  return URL.createObjectURL(await response.blob());
}

export function createPreviewMapServices({ sheetDocuments }) {
  return {
    MapView: PreviewMap,
    location: browserLocation,
    textRecognizer: createTextRecognizer(sheetDocuments, loadArchiveUri),
  };
}
