import { createPortableHarness } from '../../tests/support/portableHarness';
import { normalizeIds, readStoredProject, SOURCE_TEXT } from '../../tests/support/storageHarness';
import { decodeSnapshot } from '../estimate/snapshotContent';
import { listFileKeys } from '../persistence/listFileKeys';
import { purgeProject } from '../trash/purge';
import { ALL_CATEGORIES } from './exportContents';
import { exportToDirectory } from './exportProject';

const UUIDS = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

let harness;
let services;
let project;

beforeEach(async () => {
  harness = await createPortableHarness();
  ({ services, project } = harness);
});

describe.each([
  ['a directory', () => harness.exportDirectory().then(() => harness.importExportedDirectory())],
  ['a zip', async () => harness.importZipBytes(await harness.exportZipBytes())],
  [
    'a directory compressed by another tool',
    () =>
      harness
        .exportDirectory()
        .then(() => harness.zipExportedFiles('Shop/'))
        .then((bytes) => harness.importZipBytes(bytes)),
  ],
])('%s', (_, transferProject) => {
  test('imports as the same project but for ids', async () => {
    const copy = await readStoredProject(services, (await transferProject()).info.id);
    expect(normalizeIds(copy)).toEqual(normalizeIds(project));
  });

  test('brings its own copy of the source file', async () => {
    const [fileKey] = listFileKeys(await transferProject());
    await purgeProject(services, project.info.id);
    expect(await harness.readText(fileKey)).toBe(SOURCE_TEXT);
  });
});

test('a copy shares no id with its origin but originProjectId', async () => {
  await harness.exportDirectory();
  const copy = await harness.importExportedDirectory();

  const sharedIds = JSON.stringify(copy)
    .match(UUIDS)
    .filter((id) => JSON.stringify(project).includes(id));
  expect(sharedIds).toEqual([project.info.id]);
  expect(copy.info.originProjectId).toBe(project.info.id);
});

test('an imported snapshot refers to the imported lines', async () => {
  await harness.exportDirectory();
  const copy = await harness.importExportedDirectory();
  const { lineItems } = decodeSnapshot(Object.values(copy.estimateSnapshots)[0]);
  expect(lineItems.map(({ id }) => id)).toEqual(Object.keys(copy.lineItems));
});

test('a copy of a copy is numbered', async () => {
  await harness.exportDirectory();
  await exportToDirectory(services, await harness.importExportedDirectory(), ALL_CATEGORIES);

  expect((await harness.importExportedDirectory()).info.name).toBe('Mill Creek Shop (copy 2)');
});
