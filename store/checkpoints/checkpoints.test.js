import { SAMPLE_FILE_KEY } from '../../tests/support/buildProject';
import {
  addWall,
  listStoredKeys,
  normalizeIds,
  openStoredProject,
  readStoredProject,
  startStores,
} from '../../tests/support/storageHarness';
import { addLineItems } from '../estimate/commands';
import { listCurrentMeasurements } from '../measurements/selectors';
import { renameProject } from '../project/commands';
import { readCheckpoint } from './checkpointFiles';
import { listRecoveryOptions, recoverProject } from './recoverProject';
import { startAutomaticCheckpoints } from './startAutomaticCheckpoints';

const MINUTE_MS = 60_000;

let stores;
const listCheckpoints = () => stores.checkpointStore.getState().checkpoints;
const listLabels = (project = stores.getProject()) =>
  listCurrentMeasurements(project).map(({ label }) => label);
const createCheckpoint = (reason = 'Test') =>
  stores.checkpointStore.actions.createCheckpoint(reason);
const restoreCheckpoint = (checkpoint) =>
  stores.checkpointStore.actions.restoreCheckpoint(checkpoint);
const addSouthWall = () => stores.actions.runCommand(addWall, { label: 'South wall' });

function removeAllSheets(draft) {
  Object.assign(draft, { sheets: {}, measurements: {} });
}

beforeEach(async () => {
  stores = await openStoredProject();
});

test('a checkpoint holds the state at the time of the call', async () => {
  const pendingCheckpoint = createCheckpoint();
  addSouthWall();
  await pendingCheckpoint;
  expect(listCheckpoints()[0].counts).toMatchObject({ sheets: 4, measurements: 1, lineItems: 1 });
});

test('a checkpoint records the bid total', async () => {
  stores.actions.runCommand((draft) => {
    draft.lineItems = {};
    addLineItems(draft, {
      lines: [{ description: 'Slab', unit: 'SF', takeoffQty: 10, materialRate: 7 }],
    });
  });
  await createCheckpoint();
  expect(listCheckpoints()[0].bidTotal).toBe('70.00');
});

test('only the 20 newest checkpoints are kept', async () => {
  for (let number = 1; number <= 22; number += 1) await createCheckpoint(`${number}`);

  expect([listCheckpoints()[0].reason, listCheckpoints().at(-1).reason]).toEqual(['22', '3']);
  expect(await stores.services.fileStore.list('checkpoints')).toHaveLength(2 * 20);
});

test('a source file is deleted with the last checkpoint that refers to it', async () => {
  await createCheckpoint();
  stores.actions.runCommand(removeAllSheets);
  for (let count = 0; count < 19; count += 1) await createCheckpoint();
  expect(await listStoredKeys(stores.services)).toContain(SAMPLE_FILE_KEY);

  await createCheckpoint();
  expect(await listStoredKeys(stores.services)).not.toContain(SAMPLE_FILE_KEY);
});

describe('restore', () => {
  beforeEach(async () => {
    await createCheckpoint();
    addSouthWall();
  });

  test('replaces the records', async () => {
    await restoreCheckpoint(listCheckpoints()[0]);
    expect(
      listLabels(await readStoredProject(stores.services, stores.getProject().info.id)),
    ).toEqual(['North wall']);
  });

  test('keeps the project’s current name', async () => {
    stores.actions.runCommand(renameProject, { name: 'Renamed' });
    await restoreCheckpoint(listCheckpoints()[0]);
    expect(stores.getProject().info.name).toBe('Renamed');
  });

  test('can be reversed with the checkpoint that it makes', async () => {
    await restoreCheckpoint(listCheckpoints()[0]);
    await restoreCheckpoint(listCheckpoints()[0]);
    expect(listLabels()).toEqual(['North wall', 'South wall']);
  });

  test('of the oldest of 20 checkpoints keeps the files that only it refers to', async () => {
    stores.actions.runCommand(removeAllSheets);
    for (let count = 0; count < 19; count += 1) await createCheckpoint();
    await restoreCheckpoint(listCheckpoints().at(-1));
    expect(await listStoredKeys(stores.services)).toContain(SAMPLE_FILE_KEY);
  });

  test('refuses a checkpoint with a changed byte', async () => {
    const bytes = await stores.services.fileStore.get(listCheckpoints()[0].archiveUri);
    bytes[Buffer.from(bytes).indexOf('North wall')] += 1;

    await expect(restoreCheckpoint(listCheckpoints()[0])).rejects.toMatchObject({
      code: 'checkpointDamaged',
    });
    expect(listLabels()).toEqual(['North wall', 'South wall']);
  });

  test('does not start when the current state cannot be checkpointed', async () => {
    jest.spyOn(stores.services.fileStore, 'put').mockRejectedValue(new Error('ENOSPC'));

    await expect(restoreCheckpoint(listCheckpoints()[0])).rejects.toMatchObject({
      code: 'storageWriteFailed',
    });
    expect(listLabels()).toEqual(['North wall', 'South wall']);
  });
});

test('a copy of a checkpoint is a separate project on the same source file', async () => {
  await createCheckpoint();
  const copy = await stores.checkpointStore.actions.copyCheckpoint(listCheckpoints()[0]);

  expect(stores.listNames()).toEqual(['Mill Creek Shop', 'Mill Creek Shop (copy)']);
  expect(normalizeIds(copy)).toEqual(normalizeIds(stores.getProject()));
  expect(Object.values(copy.sheets)[0].fileUri).toBe(SAMPLE_FILE_KEY);
});

describe('automatic checkpoints', () => {
  let stopCheckpoints;
  const advanceMinutes = (minutes) => jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
  const listMeasurementCounts = () => listCheckpoints().map(({ counts }) => counts.measurements);

  beforeEach(async () => {
    await stores.checkpointStore.actions.runExclusive(() => {});
    jest.useFakeTimers();
    stopCheckpoints = startAutomaticCheckpoints(stores.services, jest.fn());
  });
  afterEach(() => {
    stopCheckpoints();
    jest.useRealTimers();
  });

  test('an hour of edits gives four', async () => {
    for (let minute = 0; minute <= 60; minute += 1) {
      addSouthWall();
      await advanceMinutes(1);
    }
    expect(listMeasurementCounts()).toEqual([61, 46, 31, 16]);
  });

  test('an hour without edits gives none', async () => {
    await advanceMinutes(60);
    expect(listCheckpoints()).toEqual([]);
  });

  test('the first edit after a pause saves the state before that edit', async () => {
    await advanceMinutes(60);
    addSouthWall();
    await advanceMinutes(1);
    expect(listMeasurementCounts()).toEqual([1]);
  });

  test('a clock set back does not postpone one', async () => {
    jest.setSystemTime(Date.now() - 600 * MINUTE_MS);
    addSouthWall();
    await advanceMinutes(16);
    expect(listMeasurementCounts()).toEqual([2]);
  });
});

describe('a damaged project', () => {
  let projectId;

  function damageValues(searchText) {
    const { values } = stores.services.keyValueStore;
    for (const [key, text] of values)
      if (text.includes(searchText)) values.set(key, `damaged ${text}`);
  }

  beforeEach(async () => {
    projectId = stores.getProject().info.id;
    await createCheckpoint();
    addSouthWall();
    await stores.actions.flush();
    stores.actions.runCommand(addWall, { label: 'East wall' });
    await stores.actions.closeProject();
  });

  test('is recovered from its last good save', async () => {
    damageValues('East wall');
    const { lastGoodSave } = await listRecoveryOptions(stores.services, projectId);
    await recoverProject(stores.services, lastGoodSave);
    expect(listLabels(await readStoredProject(stores.services, projectId))).toEqual([
      'North wall',
      'South wall',
    ]);
  });

  test('is recovered from a checkpoint when both manifests are unreadable', async () => {
    damageValues('"sequence"');
    const { checkpoints } = await listRecoveryOptions(stores.services, projectId);
    await recoverProject(
      stores.services,
      await readCheckpoint(stores.services.fileStore, checkpoints[0]),
    );
    expect(listLabels(await readStoredProject(stores.services, projectId))).toEqual(['North wall']);
  });

  test('keeps its unreadable data in a file after recovery', async () => {
    damageValues('East wall');
    await recoverProject(
      stores.services,
      (await listRecoveryOptions(stores.services, projectId)).lastGoodSave,
    );
    const backupKey = (await listStoredKeys(stores.services)).find((key) =>
      key.endsWith('.damaged'),
    );
    expect(Buffer.from(await stores.services.fileStore.get(backupKey)).toString()).toContain(
      'East wall',
    );
  });

  test('does not keep another project from opening', async () => {
    damageValues('"sequence"');
    const { actions, getProject } = await startStores(stores.services);
    await actions.openProject(await actions.createProject('Warehouse A'));
    expect(getProject().info.name).toBe('Warehouse A');
  });
});
