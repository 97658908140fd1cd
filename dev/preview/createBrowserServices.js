import { TextInput } from 'react-native';
import { createEngineClient } from '../../services/documentEngine/createEngineClient';
import { createSheetDocuments } from '../../services/documentEngine/createSheetDocuments';
import { createTileCache } from '../../services/files/createTileCache';
import { offerSamplePlans } from '../sample/offerSamplePlans';
import { browserFilePicker, browserSharing, chooseOption } from './browserDialogs';
import { createBrowserFileStore, createBrowserKeyValueStore } from './browserStorage';
import { EngineFrame } from './EngineFrame';

const network = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const eventNames = ['online', 'offline'];
    eventNames.forEach((name) => window.addEventListener(name, listener));
    return () => eventNames.forEach((name) => window.removeEventListener(name, listener));
  },
};

/** The browser's stand-ins for createDeviceServices. */
export function createBrowserServices() {
  const documentEngine = createEngineClient();
  const fileStore = createBrowserFileStore('files');
  const tileCache = createTileCache(createBrowserFileStore('tiles'));
  const secrets = createBrowserKeyValueStore('secrets');
  const secureStore = { get: secrets.getItem, set: secrets.setItem, delete: secrets.removeItem };
  return {
    keyValueStore: createBrowserKeyValueStore('values'),
    fileStore,
    tileCache,
    secureStore,
    documentEngine,
    sheetDocuments: createSheetDocuments({ documentEngine, fileStore, secureStore, tileCache }),
    DocumentEngineHost: () => <EngineFrame client={documentEngine} />,
    filePicker: offerSamplePlans({ filePicker: browserFilePicker, tileCache }, chooseOption),
    imageConverter: {
      convertToJpeg: () => Promise.reject(new Error('the browser preview cannot decode HEIC')),
    },
    sharing: browserSharing,
    network,
    haptics: { playSelection: () => {} },
    splashScreen: { hide: () => {} },
    BottomSheetInput: TextInput,
  };
}
