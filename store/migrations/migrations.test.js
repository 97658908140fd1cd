import fs from 'node:fs';
import path from 'node:path';
import {
  createStorageServices,
  readStoredProject,
  startStores,
} from '../../tests/support/storageHarness';
import { readCheckpoint } from '../checkpoints/checkpointFiles';
import { getEstimateTotals } from '../estimate/selectors';
import { listCurrentMeasurements } from '../measurements/selectors';
import { importZip } from '../portable/importProject';
import { listCurrentSheets } from '../sheets/selectors';
import { migrateRecord, SCHEMA_VERSION } from './schemaVersion';

const VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

function expectFixtureProject(project) {
  const [measurement] = listCurrentMeasurements(project);
  expect(listCurrentSheets(project).map(({ name }) => name)).toEqual([
    'G-001',
    'A-101',
    'C-301',
    'C-302',
  ]);
  expect(measurement).toMatchObject({ label: 'North wall', computedQty: 10, scopeCode: 'Framing' });
  expect(project.groups[measurement.groupId].name).toBe('Exterior walls');
  expect(Number(getEstimateTotals(project).bidTotal)).toBe(70);
}

describe.each(VERSIONS)('format version %i', (version) => {
  const readFixture = (name) =>
    fs.readFileSync(path.join(__dirname, `../../tests/fixtures/version${version}`, name));

  test('the stored project opens', async () => {
    const services = createStorageServices();
    await services.keyValueStore.multiSet(
      Object.entries(JSON.parse(readFixture('storedProject.json'))),
    );
    const [{ id }] = (await startStores(services)).projectStore.getState().summaries;
    expectFixtureProject(await readStoredProject(services, id));
  });

  test('the checkpoint opens', async () => {
    const { fileStore } = createStorageServices();
    const checkpoint = JSON.parse(readFixture('checkpoint.json'));
    await fileStore.put(checkpoint.archiveUri, { bytes: readFixture('checkpoint.zip') });
    expectFixtureProject(await readCheckpoint(fileStore, checkpoint));
  });

  test('the portable folder imports', async () => {
    const { services } = await startStores();
    services.filePicker.queueFile('portableFolder.zip', readFixture('portableFolder.zip'));
    const [file] = await services.filePicker.pickDocuments('archive');
    expectFixtureProject(await importZip(services, file));
  });
});

test('a record passes through the migrations after its version, in order', () => {
  const migrations = [2, 3, 4].map((version) => (collectionName, versions) => [
    ...versions,
    version,
  ]);
  expect(migrateRecord([], 'sheets', 2, migrations)).toEqual([3, 4]);
});
