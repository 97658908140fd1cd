import { sumSizes } from '../../lib/portable/formatSize';

const KEYS_PER_READ = 32;

async function measureValues(keyValueStore) {
  const keys = await keyValueStore.getAllKeys();
  let size = 0;
  for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
    for (const [, text] of await keyValueStore.multiGet(keys.slice(start, start + KEYS_PER_READ)))
      size += text?.length ?? 0;
  }
  return size;
}

/** Resolves to sizes in bytes. records counts one byte for each character. */
export async function measureStorage({ keyValueStore, fileStore, tileCache }) {
  return {
    sources: sumSizes(await fileStore.list('sources')),
    records: await measureValues(keyValueStore),
    checkpoints: sumSizes(await fileStore.list('checkpoints')),
    tiles: await tileCache.getSize(),
  };
}
