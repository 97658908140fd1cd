import * as idb from 'idb-keyval';

export function createBrowserKeyValueStore(databaseName) {
  const store = idb.createStore(databaseName, 'entries');
  return {
    getItem: async (key) => (await idb.get(key, store)) ?? null,
    setItem: (key, value) => idb.set(key, value, store),
    removeItem: (key) => idb.del(key, store),
    multiGet: async (keys) =>
      (await idb.getMany(keys, store)).map((value, index) => [keys[index], value ?? null]),
    multiSet: (entries) => idb.setMany(entries, store),
    multiRemove: (keys) => idb.delMany(keys, store),
    getAllKeys: () => idb.keys(store),
  };
}

/** content is what FileStore.put takes. */
export async function toBlob({ sourceUri, base64, bytes, text }) {
  if (!sourceUri && !base64) return new Blob([bytes ?? text]);
  return (await fetch(sourceUri ?? `data:;base64,${base64}`)).blob();
}

export function createBrowserFileStore(databaseName) {
  const store = idb.createStore(databaseName, 'entries');
  const urisByKey = new Map();
  return {
    async put(key, content) {
      await idb.set(key, { blob: await toBlob(content), modifiedAt: Date.now() }, store);
      urisByKey.delete(key);
    },
    async get(key) {
      const entry = await idb.get(key, store);
      return entry ? new Uint8Array(await entry.blob.arrayBuffer()) : null;
    },
    async getUri(key) {
      const entry = await idb.get(key, store);
      if (!entry) return null;
      if (!urisByKey.has(key)) urisByKey.set(key, URL.createObjectURL(entry.blob));
      return urisByKey.get(key);
    },
    delete: (key) => idb.del(key, store),
    async list(directoryKey) {
      return (await idb.entries(store))
        .filter(([key]) => !directoryKey || key.startsWith(`${directoryKey}/`))
        .map(([key, { blob, modifiedAt }]) => ({ key, size: blob.size, modifiedAt }));
    },
  };
}
