import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import { selectionAsync } from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { createNetwork } from './device/createNetwork';
import { createSharing } from './device/createSharing';
import { filePicker } from './device/filePicker';
import { imageConverter } from './device/imageConverter';
import { installRandomValues } from './device/installRandomValues';
import { secureStore } from './device/secureStore';
import { createEngineClient } from './documentEngine/createEngineClient';
import { createSheetDocuments } from './documentEngine/createSheetDocuments';
import { EngineWebView } from './documentEngine/EngineWebView';
import { createFileStore } from './files/createFileStore';
import { createTileCache } from './files/createTileCache';

function createFileStoreIn(parentDirectory, name) {
  return createFileStore(
    new Directory(parentDirectory, name),
    new Directory(Paths.cache, 'staging'),
  );
}

/** The adapters for the phone's own storage, pickers and sensors. */
export function createDeviceServices() {
  installRandomValues();
  SplashScreen.preventAutoHideAsync();
  const documentEngine = createEngineClient();
  const fileStore = createFileStoreIn(Paths.document, 'files');
  const tileCache = createTileCache(createFileStoreIn(Paths.cache, 'tiles'));
  return {
    keyValueStore: AsyncStorage,
    fileStore,
    tileCache,
    secureStore,
    documentEngine,
    sheetDocuments: createSheetDocuments({ documentEngine, fileStore, secureStore, tileCache }),
    DocumentEngineHost: () => <EngineWebView client={documentEngine} />,
    filePicker,
    imageConverter,
    sharing: createSharing(createFileStoreIn(Paths.cache, 'outbox')),
    network: createNetwork(),
    // A device without a haptic engine may reject.
    haptics: { playSelection: () => selectionAsync().catch(() => {}) },
    splashScreen: { hide: SplashScreen.hide },
    BottomSheetInput: BottomSheetTextInput,
  };
}
