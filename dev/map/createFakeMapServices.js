import { View } from 'react-native';
import { createTextRecognizer } from '../../services/map/createTextRecognizer';

/** location.emitPosition(position) reports a position to every watcher. */
function createFakeLocation() {
  const listeners = new Set();
  return {
    emitPosition: (position) => listeners.forEach((listener) => listener(position)),
    async watchPosition(onPosition) {
      listeners.add(onPosition);
      return () => listeners.delete(onPosition);
    },
  };
}

/** Screen tests read the map's props, and fire its events, on the element with the test id "map". */
export function createFakeMapServices({ sheetDocuments }) {
  return {
    MapView: (props) => <View testID="map" {...props} />,
    location: createFakeLocation(),
    textRecognizer: createTextRecognizer(sheetDocuments, async () => 'memory://ocr.zip'),
  };
}
