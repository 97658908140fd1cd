import {
  buildProject,
  buildSampleProject,
  insertSheet,
  SAMPLE_FILE_KEY,
} from '../../tests/support/buildProject';
import {
  addWall,
  buildWallProject,
  listStoredKeys,
  openStoredProject,
} from '../../tests/support/storageHarness';
import { applyCommand } from '../applyCommand';
import { listCurrentMeasurements } from '../measurements/selectors';
import { deleteProject } from '../project/commands';
import { deleteRecord, listAllRecords } from '../records';
import { listCurrentSheets } from '../sheets/selectors';
import { purgeTrashItems, restoreTrashItem } from './commands';
import { purgeProject, purgeRecords } from './purge';
import { purgeExpiredItems } from './purgeExpiredItems';
import { addClockReading, computeDaysLeft } from './retention';
import { listTrashItems } from './selectors';

const DAY_MS = 86_400_000;

const purgeAll = (project) =>
  applyCommand(project, purgeTrashItems, { items: listTrashItems(project) });
const deleteAllSheets = (draft) =>
  Object.keys(draft.sheets).forEach((id) => deleteRecord(draft, 'sheets', id));

describe('restore', () => {
  test('a sheet returns with its measurements', () => {
    const project = buildWallProject((draft) => deleteRecord(draft, 'sheets', 'A-101'));
    const restored = applyCommand(project, restoreTrashItem, listTrashItems(project)[0]);
    expect(listCurrentMeasurements(restored)).toMatchObject([{ label: 'North wall' }]);
  });

  test('a measurement returns with its deleted sheet', () => {
    const project = buildSampleProject((draft) => {
      deleteRecord(draft, 'measurements', addWall(draft, { id: 'wall' }));
      deleteRecord(draft, 'sheets', 'A-101');
    });
    const item = listTrashItems(project).find(({ id }) => id === 'wall');
    expect(listCurrentMeasurements(applyCommand(project, restoreTrashItem, item))).toHaveLength(1);
  });

  test('the parts of a span return together', () => {
    const project = buildSampleProject((draft) => {
      for (const sheetId of ['C-301', 'C-302'])
        deleteRecord(draft, 'measurements', addWall(draft, { sheetId, spanId: 'span' }));
    });
    expect(
      listCurrentMeasurements(applyCommand(project, restoreTrashItem, listTrashItems(project)[0])),
    ).toHaveLength(2);
  });
});

describe('purging records', () => {
  test('a sheet takes its measurements with it', () => {
    const project = purgeAll(buildWallProject((draft) => deleteRecord(draft, 'sheets', 'A-101')));
    expect(listAllRecords(project, 'measurements')).toEqual([]);
  });

  test('a group leaves its measurements ungrouped', () => {
    const project = purgeAll(
      buildWallProject((draft) => deleteRecord(draft, 'groups', Object.keys(draft.groups)[0])),
    );
    expect(listCurrentMeasurements(project)).toMatchObject([
      { label: 'North wall', groupId: null },
    ]);
  });

  test.each([
    ['first', 'third'],
    ['second', 'third'],
    ['third', 'second'],
  ])('without the %s of three revisions, only the %s is current', (purgedId, expectedId) => {
    const project = buildProject((draft) => {
      insertSheet(draft, { name: 'first' });
      insertSheet(draft, { name: 'second', supersedesSheetId: 'first' });
      insertSheet(draft, { name: 'third', supersedesSheetId: 'second' });
      deleteRecord(draft, 'sheets', purgedId);
    });
    expect(listCurrentSheets(purgeAll(project)).map(({ id }) => id)).toEqual([expectedId]);
  });

  test('a record restored since it was listed is kept', () => {
    const project = buildSampleProject((draft) => deleteRecord(draft, 'sheets', 'A-101'));
    const items = listTrashItems(project);
    const restored = applyCommand(project, restoreTrashItem, items[0]);
    expect(listCurrentSheets(applyCommand(restored, purgeTrashItems, { items }))).toHaveLength(4);
  });

  test('a source file is deleted with its last sheet, and not before', async () => {
    const { services, getProject } = await openStoredProject(buildSampleProject(deleteAllSheets));
    await purgeRecords(services, listTrashItems(getProject()).slice(1));
    expect(await listStoredKeys(services)).toContain(SAMPLE_FILE_KEY);

    await purgeRecords(services, listTrashItems(getProject()));
    expect(await listStoredKeys(services)).not.toContain(SAMPLE_FILE_KEY);
  });
});

describe('purging a project', () => {
  test('removes its records, checkpoints, source files and tiles', async () => {
    const { services, checkpointStore, getProject } = await openStoredProject();
    await checkpointStore.actions.createCheckpoint('Test');
    await services.sheetDocuments.getThumbnailUri(getProject().sheets['A-101']);

    await purgeProject(services, getProject().info.id);

    expect(await listStoredKeys(services)).toEqual([]);
    expect(await services.tileCache.getSize()).toBe(0);
  });

  test('succeeds on a disk that the tile cache has filled', async () => {
    const { services, getProject, listNames } = await openStoredProject();
    const { setItem } = services.keyValueStore;
    await services.tileCache.put('other.pdf/tile.png', { text: 'tile' });
    services.keyValueStore.setItem = async (key, value) =>
      (await services.tileCache.getSize()) > 0
        ? Promise.reject(new Error('ENOSPC'))
        : setItem(key, value);

    await purgeProject(services, getProject().info.id);
    expect(listNames()).toEqual([]);
  });

  test('keeps a source file that a project in Trash refers to', async () => {
    const { services, actions, getProject } = await openStoredProject();
    await actions.addProject(buildSampleProject(deleteProject));
    await purgeProject(services, getProject().info.id);
    expect(await listStoredKeys(services)).toContain(SAMPLE_FILE_KEY);
  });

  test('keeps its source files while another project is unreadable', async () => {
    const { services, getProject } = await openStoredProject();
    await services.keyValueStore.setItem('project/other/manifest/0', '{');
    await purgeProject(services, getProject().info.id);
    expect(await listStoredKeys(services)).toContain(SAMPLE_FILE_KEY);
  });
});

describe('days left', () => {
  test.each([
    ['none have passed', [0], 30],
    ['ten have passed', [0, 3, 6, 10], 20],
    ['the clock jumped a year', [0, 2, 367, 368], 27],
    ['the clock jumped a year and came back', [0, 365, 368, 1], 29],
    ['the clock was set back', [0, 3, -100, -99], 30],
  ])('when %s', (_, readingDays, expectedDays) => {
    const spans = readingDays.map((day) => day * DAY_MS).reduce(addClockReading, []);
    expect(computeDaysLeft(new Date(0).toISOString(), spans)).toBe(expectedDays);
  });
});

describe('expiry', () => {
  let stores;

  async function launchAfterDays(...dayCounts) {
    for (const dayCount of dayCounts) {
      jest.setSystemTime(Date.now() + dayCount * DAY_MS);
      await purgeExpiredItems(stores.services);
    }
  }

  beforeEach(async () => {
    jest.useFakeTimers();
    stores = await openStoredProject(
      buildSampleProject((draft) => deleteRecord(draft, 'sheets', 'A-101')),
    );
    await stores.actions.addProject(buildProject(deleteProject, 'Deleted'));
    await launchAfterDays(0, ...Array(29).fill(1));
  });
  afterEach(() => jest.useRealTimers());

  test('a project is purged after 30 days', async () => {
    await launchAfterDays(1, 0);
    expect(stores.listNames()).toEqual(['Mill Creek Shop']);
  });

  test('a record is purged after 30 days', async () => {
    await launchAfterDays(1, 0);
    expect(Object.keys(stores.getProject().sheets)).toEqual(['G-001', 'C-301', 'C-302']);
  });

  test.each([
    ['two days', [2]],
    ['a year, with further launches', [365, 0, 0]],
  ])('a jump of %s on the last day purges nothing', async (_, dayCounts) => {
    await launchAfterDays(...dayCounts);
    expect(stores.listNames()).toContain('Deleted');
    expect(listTrashItems(stores.getProject())).toHaveLength(1);
  });
});
