import fc from 'fast-check';
import {
  addWall,
  buildWallProject,
  createStorageServices,
  listStoredKeys,
  normalizeIds,
  openStoredProject,
  startStores,
} from '../../tests/support/storageHarness';
import { listCheckpoints, readCheckpoint } from '../checkpoints/checkpointFiles';
import { deleteMeasurements, updateMeasurement } from '../measurements/commands';
import { ALL_CATEGORIES } from '../portable/exportContents';
import { exportToDirectory } from '../portable/exportProject';
import { importDirectory } from '../portable/importProject';
import { deleteSheet } from '../sheets/commands';
import { purgeProject, purgeRecords } from '../trash/purge';
import { listTrashItems } from '../trash/selectors';
import { listFileKeys } from './listFileKeys';
import { loadProject } from './projectStorage';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
const SHEET_IDS = ['A-101', 'C-301', 'C-302'];
const SCENARIO_COUNT = 25;
/** These add up to 1,000. */
const MIN_CRASH_COUNT_BY_OPERATION = {
  save: 120,
  import: 230,
  restore: 250,
  purgeProject: 300,
  purgeRecords: 100,
};

const editArbitrary = fc.record({
  kind: fc.constantFrom('add', 'add', 'add', 'relabel', 'delete'),
  index: fc.nat(),
  label: fc.string({ unit: 'grapheme', maxLength: 12 }),
});
const editsArbitrary = fc.array(editArbitrary, { minLength: 3, maxLength: 10 });
const scenarios = fc.sample(
  fc.record({ earlierEdits: editsArbitrary, laterEdits: editsArbitrary, edits: editsArbitrary }),
  { seed: 20270110, numRuns: SCENARIO_COUNT },
);

function applyEdits(draft, edits) {
  for (const { kind, index, label } of edits) {
    const ids = Object.values(draft.measurements).flatMap(Object.keys);
    const measurementId = ids[index % ids.length];
    if (kind === 'add') addWall(draft, { sheetId: SHEET_IDS[index % SHEET_IDS.length], label });
    if (kind === 'relabel') updateMeasurement(draft, { measurementId, changes: { label } });
    if (kind === 'delete') deleteMeasurements(draft, { measurementIds: [measurementId] });
  }
}

/** Returns a copy of services' storage whose writes all fail once writeLimit of them are done. */
function cloneStorage(services, writeLimit = Infinity) {
  const clone = createStorageServices();
  const copyEntries = (source, target) => source.forEach((value, key) => target.set(key, value));
  copyEntries(services.keyValueStore.values, clone.keyValueStore.values);
  copyEntries(services.bytesByUri, clone.bytesByUri);
  copyEntries(services.portableFiles.exportedFiles, clone.portableFiles.exportedFiles);

  const counter = { writeCount: 0 };
  const limitWrites = (write) => async (key, value) => {
    if (counter.writeCount++ >= writeLimit) throw new Error(`crash after ${writeLimit} writes`);
    if (typeof value === 'string' && Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES)
      throw new Error(`value of ${key} is too large`);
    return write(key, value);
  };
  const { keyValueStore, fileStore } = clone;
  Object.assign(keyValueStore, {
    setItem: limitWrites(keyValueStore.setItem),
    removeItem: limitWrites(keyValueStore.removeItem),
    // One write for each key, as on iOS.
    async multiSet(entries) {
      for (const [key, value] of entries) await keyValueStore.setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await keyValueStore.removeItem(key);
    },
  });
  Object.assign(fileStore, {
    put: limitWrites(fileStore.put),
    delete: limitWrites(fileStore.delete),
  });
  return { ...clone, counter };
}

/** Relaunches on a copy of the storage, and returns what its projects and checkpoints hold. */
async function readState(crashedServices) {
  const { services, projectStore } = await startStores(cloneStorage(crashedServices));
  const projects = [];
  for (const { id, name } of projectStore.getState().summaries) {
    const { project } = await loadProject(services.keyValueStore, id);
    const files = await Promise.all(listFileKeys(project).map(services.fileStore.get));
    for (const checkpoint of await listCheckpoints(services.fileStore, id))
      await readCheckpoint(services.fileStore, checkpoint);
    projects.push({ name, records: normalizeIds(project), files: files.map(String) });
  }
  const keys = await listStoredKeys(services);
  const ownerIds = new Set(
    keys
      .filter((key) => /^(project|checkpoints|cleanup)\//.test(key))
      .map((key) => key.split('/')[1]),
  );
  return JSON.stringify({
    projects,
    ownerCount: ownerIds.size,
    sourceCount: keys.filter((key) => key.startsWith('sources/')).length,
  });
}

async function prepareScenario({ earlierEdits, laterEdits }) {
  const stores = await openStoredProject(
    buildWallProject((draft) => applyEdits(draft, earlierEdits)),
  );
  await stores.checkpointStore.actions.createCheckpoint('Automatic');
  stores.actions.runCommand(applyEdits, laterEdits);
  stores.actions.runCommand(deleteSheet, { sheetId: 'G-001' });
  await stores.actions.flush();
  await exportToDirectory(stores.services, stores.getProject(), ALL_CATEGORIES);
  return stores;
}

const OPERATIONS = {
  async save({ actions }, { edits }) {
    actions.runCommand(applyEdits, edits);
    await actions.flush();
  },
  import: async ({ services }) =>
    importDirectory(services, await services.portableFiles.pickImportDirectory()),
  async restore({ services, checkpointStore, getProject }) {
    const [checkpoint] = await listCheckpoints(services.fileStore, getProject().info.id);
    await checkpointStore.actions.restoreCheckpoint(checkpoint);
  },
  purgeProject: ({ services, getProject }) => purgeProject(services, getProject().info.id),
  purgeRecords: ({ services, getProject }) => purgeRecords(services, listTrashItems(getProject())),
};

async function runOperation(name, scenario, { services, getProject }, writeLimit) {
  const stores = await startStores(cloneStorage(services, writeLimit));
  await stores.actions.openProject(getProject().info.id);
  const operation = OPERATIONS[name](stores, scenario);
  await (writeLimit === Infinity ? operation : operation.catch(() => {}));
  return stores.services;
}

// The date is fixed so that two runs of an operation give equal records. Timers are dropped, as in
// a crash, except the zero-delay ones that yield to the event loop.
beforeAll(() => {
  jest.useFakeTimers({
    doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick', 'performance'],
  });
  jest
    .spyOn(global, 'setTimeout')
    .mockImplementation((callback, delayMs) => void (delayMs === 0 && setImmediate(callback)));
});
afterAll(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test.each(Object.keys(OPERATIONS))(
  'a crash at any write of %s leaves the state before it or after it',
  async (name) => {
    let crashCount = 0;
    for (const scenario of scenarios) {
      const stores = await prepareScenario(scenario);
      const completedServices = await runOperation(name, scenario, stores, Infinity);
      const expectedStates = [await readState(stores.services), await readState(completedServices)];
      for (let writeLimit = 0; writeLimit < completedServices.counter.writeCount; writeLimit += 1) {
        expect(expectedStates).toContain(
          await readState(await runOperation(name, scenario, stores, writeLimit)),
        );
        crashCount += 1;
      }
    }

    expect(crashCount).toBeGreaterThanOrEqual(MIN_CRASH_COUNT_BY_OPERATION[name]);
  },
);
