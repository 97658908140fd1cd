import { z } from 'zod';
import { createMemoryKeyValueStore } from '../../dev/fakes/createMemoryKeyValueStore';
import { createDocumentStore } from './createDocumentStore';

async function loadStore(keyValueStore) {
  const store = createDocumentStore(
    keyValueStore,
    'counter',
    z.object({ count: z.int().default(0) }),
  );
  await store.getState().whenLoaded;
  return store.getState();
}

async function saveCount(keyValueStore, count) {
  const { update, flush } = await loadStore(keyValueStore);
  update({ count });
  await flush();
}

test('an update is present after a restart', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await saveCount(keyValueStore, 3);
  expect((await loadStore(keyValueStore)).value).toEqual({ count: 3 });
});

test('unreadable text is copied before it is overwritten', async () => {
  const keyValueStore = createMemoryKeyValueStore(new Map([['counter', '{"schemaVer']]));
  await saveCount(keyValueStore, 3);
  expect(await keyValueStore.getItem('counter.unreadable')).toBe('{"schemaVer');
});
