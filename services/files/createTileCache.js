import { BYTES_PER_MB } from '../../constants/limits';
import { sumSizes } from '../../lib/portable/formatSize';

const MAX_CACHE_BYTES = 400 * BYTES_PER_MB;
/** Listing the cache is slow, so its size is checked only at this interval. */
const PUTS_PER_TRIM = 200;

/** A size-capped cache over a FileStore. It evicts the oldest files first. */
export function createTileCache(cacheStore, maxBytes = MAX_CACHE_BYTES) {
  let putCount = 0;

  async function deleteDirectory(directoryKey) {
    for (const { key } of await cacheStore.list(directoryKey)) await cacheStore.delete(key);
  }

  async function trimCache() {
    const files = await cacheStore.list();
    let totalBytes = sumSizes(files);
    for (const file of files.sort((first, second) => first.modifiedAt - second.modifiedAt)) {
      if (totalBytes <= maxBytes) return;
      await cacheStore.delete(file.key);
      totalBytes -= file.size;
    }
  }

  return {
    get: cacheStore.get,
    getUri: cacheStore.getUri,
    deleteDirectory,
    clear: () => deleteDirectory(),
    getSize: async () => sumSizes(await cacheStore.list()),
    async put(key, content) {
      if (putCount++ % PUTS_PER_TRIM === 0) await trimCache();
      await cacheStore.put(key, content);
    },
  };
}
