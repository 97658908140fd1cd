import { createSheetDocuments } from '../../services/documentEngine/createSheetDocuments';
import { createTileCache } from '../../services/files/createTileCache';
import { createMemoryFileStore } from './createMemoryFileStore';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';

const WHITE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==';

/** Answers from `handlers`, which a test may extend. A method with no handler never settles. */
function createFakeEngine() {
  const handlers = {
    openDocument: () => ({ pages: [{ widthPx: 2592, heightPx: 1728 }] }),
    closeDocument: () => {},
    renderTile: () => ({ pngBase64: WHITE_PIXEL_PNG }),
    extractText: () => ({ textItems: [] }),
  };
  return {
    handlers,
    request: async (method, params, options) =>
      handlers[method] ? handlers[method](params, options) : new Promise(() => {}),
  };
}

function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener());
    },
  };
}

/**
 * The device services in memory, without React Native. filePicker.queueFile(name, bytes) sets what
 * the next pick returns, and sharing.sharedFiles records what was shared.
 */
export function createMemoryServices() {
  const bytesByUri = new Map();
  const fileStore = createMemoryFileStore(bytesByUri);
  const tileCache = createTileCache(createMemoryFileStore(bytesByUri, 'memory://tiles/'));
  const secrets = createMemoryKeyValueStore();
  const secureStore = { get: secrets.getItem, set: secrets.setItem, delete: secrets.removeItem };
  const documentEngine = createFakeEngine();
  const queuedFiles = [];
  const sharedFiles = [];
  const takeQueuedFiles = async () => queuedFiles.splice(0);
  const recordSharedFile = async (file) => void sharedFiles.push(file);
  return {
    bytesByUri,
    keyValueStore: createMemoryKeyValueStore(),
    fileStore,
    tileCache,
    secureStore,
    documentEngine,
    sheetDocuments: createSheetDocuments({ documentEngine, fileStore, secureStore, tileCache }),
    filePicker: {
      pickDocuments: takeQueuedFiles,
      pickPhotos: takeQueuedFiles,
      readBytes: async (uri) => bytesByUri.get(uri),
      queueFile(name, bytes) {
        const uri = `memory://picked/${name}`;
        bytesByUri.set(uri, bytes);
        queuedFiles.push({ uri, name, size: bytes.length });
      },
    },
    imageConverter: { convertToJpeg: async (uri) => uri },
    sharing: { sharedFiles, shareFile: recordSharedFile, shareHtmlAsPdf: recordSharedFile },
    network: createFakeNetwork(),
    haptics: { playSelection: () => {} },
    splashScreen: { hide: () => {} },
  };
}
