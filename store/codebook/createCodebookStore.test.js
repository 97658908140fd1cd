import { createMemoryKeyValueStore } from '../../dev/fakes/createMemoryKeyValueStore';
import { searchRecords } from '../../lib/codebook/searchRecords';
import { createCodebookStore } from './createCodebookStore';
import {
  deleteCodebookRecord,
  importRateItems,
  importRateItemsInSteps,
  saveCodebookRecord,
  setComponent,
} from './edits';
import { listAssemblies, listRateItems } from './selectors';

const PIPE = {
  kind: 'rate',
  code: 'P-8',
  description: '8" PVC pipe',
  unit: 'LF',
  costType: 'material',
  rate: 36.5,
};
const CATALOGUE = Array.from({ length: 1500 }, (_, index) => ({
  code: `C${index}`,
  description: `Pay item ${index}`,
  unit: 'EA',
  costType: null,
  rate: null,
}));

async function openStore(keyValueStore = createMemoryKeyValueStore()) {
  const store = createCodebookStore({ keyValueStore });
  await store.whenLoaded;
  return {
    ...store.actions,
    keyValueStore,
    getState: store.getState,
    listItems: () => listRateItems(store.getState()),
  };
}

async function openCatalogue() {
  const store = await openStore();
  store.applyEdit(importRateItems, { items: CATALOGUE, defaultCostType: 'material' });
  await store.flush();
  return store;
}

const listChunkKeys = ({ keyValueStore }) =>
  [...keyValueStore.values.keys()].filter((key) => key.includes('chunk'));

describe('storage', () => {
  test('a new codebook is empty', async () => {
    expect((await openStore()).listItems()).toEqual([]);
  });

  test('a catalogue survives a restart', async () => {
    const store = await openCatalogue();
    expect((await openStore(store.keyValueStore)).listItems()).toEqual(store.listItems());
  });

  test('an edit rewrites only its own chunk and the last one', async () => {
    const store = await openCatalogue();
    const previousKeys = listChunkKeys(store);
    store.applyEdit(saveCodebookRecord, { id: store.listItems()[0].id, rate: 5 });
    await store.flush();
    expect(listChunkKeys(store).filter((key) => previousKeys.includes(key))).toHaveLength(
      previousKeys.length - 2,
    );
  });

  test('a save that stops before the manifest leaves the previous codebook', async () => {
    const store = await openCatalogue();
    const { setItem, values } = store.keyValueStore;
    let valuesAtCrash;
    store.keyValueStore.setItem = (key, value) => {
      if (key.endsWith('manifest')) valuesAtCrash = new Map(values);
      return setItem(key, value);
    };
    store.applyEdit(deleteCodebookRecord, store.listItems()[0]);
    await store.flush();
    expect((await openStore(createMemoryKeyValueStore(valuesAtCrash))).listItems()).toHaveLength(
      CATALOGUE.length,
    );
  });

  test('a damaged chunk is reported and never deleted', async () => {
    const original = await openCatalogue();
    const [damagedKey] = listChunkKeys(original);
    original.keyValueStore.values.set(damagedKey, '[{"id"');
    const store = await openStore(original.keyValueStore);
    store.applyEdit(saveCodebookRecord, PIPE);
    await store.flush();
    expect([store.getState().isDamaged, store.keyValueStore.values.get(damagedKey)]).toEqual([
      true,
      '[{"id"',
    ]);
  });

  test('the chunks load without a readable manifest', async () => {
    const { keyValueStore } = await openCatalogue();
    keyValueStore.values.set('codebook/manifest', '{');
    expect((await openStore(keyValueStore)).listItems()).toHaveLength(CATALOGUE.length);
  });
});

describe('edits', () => {
  test.each([
    [40, 40],
    [null, 36.5],
  ])(
    'importing an existing item with the rate %p leaves one item at %p',
    async (rate, expected) => {
      const store = await openStore();
      store.applyEdit(saveCodebookRecord, PIPE);
      store.applyEdit(importRateItems, { items: [{ ...PIPE, rate }] });
      expect(store.listItems()).toMatchObject([{ rate: expected }]);
    },
  );

  test('undo restores a deleted item', async () => {
    const store = await openStore();
    const { result: id } = store.applyEdit(saveCodebookRecord, PIPE);
    store.applyEdit(deleteCodebookRecord, { id }).undo();
    expect(store.listItems()).toMatchObject([PIPE]);
  });

  test('search matches every word in any order, with the phone’s quotes', async () => {
    const store = await openCatalogue();
    store.applyEdit(saveCodebookRecord, PIPE);
    expect(searchRecords(store.listItems(), 'pvc 8”')).toMatchObject([PIPE]);
  });

  async function openStoreWithAssembly() {
    const store = await openStore();
    const { result: rateItemId } = store.applyEdit(saveCodebookRecord, PIPE);
    const { result: assemblyId } = store.applyEdit(saveCodebookRecord, {
      kind: 'assembly',
      description: 'Sewer main',
      unit: 'LF',
    });
    store.applyEdit(setComponent, { assemblyId, rateItemId, quantity: 1 });
    return { store, rateItemId };
  }

  test('an assembly follows the rates of its items', async () => {
    const { store, rateItemId } = await openStoreWithAssembly();
    store.applyEdit(saveCodebookRecord, { id: rateItemId, rate: 40 });
    expect(listAssemblies(store.getState())[0].components).toMatchObject([{ rate: 40 }]);
  });

  test('an item that an assembly uses cannot be deleted', async () => {
    const { store, rateItemId } = await openStoreWithAssembly();
    expect(() => store.applyEdit(deleteCodebookRecord, { id: rateItemId })).toThrow(
      expect.objectContaining({ code: 'rateInAssembly' }),
    );
  });
});

describe('an import in slices', () => {
  const input = { items: CATALOGUE, defaultCostType: 'material' };

  test('changes nothing when it is cancelled', async () => {
    const store = await openStore();
    const controller = new AbortController();

    const pendingImport = store.applyEditInSlices(importRateItemsInSteps, input, controller.signal);
    controller.abort();

    await expect(pendingImport).rejects.toMatchObject({ code: 'cancelled' });
    expect(store.listItems()).toEqual([]);
  });

  test('keeps an edit that is made while it runs', async () => {
    const store = await openStore();

    const pendingImport = store.applyEditInSlices(importRateItemsInSteps, input);
    store.applyEdit(saveCodebookRecord, PIPE);
    await pendingImport;

    expect(store.listItems()).toHaveLength(CATALOGUE.length + 1);
  });
});

describe('dismissed damage', () => {
  let keyValueStore;
  beforeEach(async () => {
    const catalogue = await openCatalogue();
    ({ keyValueStore } = catalogue);
    keyValueStore.values.set(listChunkKeys(catalogue)[0], '[{"id":');
    const store = await openStore(keyValueStore);
    store.dismissDamage();
    await store.flush();
  });

  test('is not reported after a restart', async () => {
    expect((await openStore(keyValueStore)).getState().isDamaged).toBe(false);
  });

  test('keeps the unreadable text', () => {
    expect([...keyValueStore.values.values()]).toContain('[{"id":');
  });
});
