import fc from 'fast-check';
import JSZip from 'jszip';
import { getErrorMessage } from '../../lib/getErrorMessage';
import { encodeManifest, MANIFEST_PATH } from '../../lib/portable/archiveManifest';
import { computeBytesChecksum } from '../../lib/portable/checksums';
import { decodeJson, encodeJson } from '../../lib/portable/jsonBytes';
import { SAMPLE_FILE_KEY } from '../../tests/support/buildProject';
import {
  addWall,
  buildWallProject,
  listStoredKeys,
  normalizeIds,
  openStoredProject,
  readStoredProject,
  SOURCE_TEXT,
} from '../../tests/support/storageHarness';
import { applyCommand } from '../applyCommand';
import { updateEstimate } from '../estimate/commands';
import { saveEstimateSnapshot } from '../estimate/snapshotCommands';
import { decodeSnapshot } from '../estimate/snapshotContent';
import { listCurrentMeasurements } from '../measurements/selectors';
import { listFileKeys } from '../persistence/listFileKeys';
import { deleteRecord } from '../records';
import { purgeProject } from '../trash/purge';
import { reattachSourceFile } from './commands';
import { ALL_CATEGORIES } from './exportContents';
import { exportToDirectory, exportToZip } from './exportProject';
import { importDirectory, importZip } from './importProject';
import { listSourceFiles } from './listSourceFiles';

const UUIDS = /[0-9a-f]{8}-[0-9a-f-]{27}/g;
const MEASUREMENTS_PATH = 'records/measurements-0.json';

let stores;
let services;
let project;
let exportedFiles;

const exportDirectory = (categories, task) =>
  exportToDirectory(services, project, { ...ALL_CATEGORIES, ...categories }, task);
const importExportedDirectory = async (task) =>
  importDirectory(services, await services.portableFiles.pickImportDirectory(), task);
const readText = async (key) => Buffer.from(await services.fileStore.get(key)).toString();

async function exportZipBytes() {
  await exportToZip(services, project, ALL_CATEGORIES);
  return services.bytesByUri.get(services.sharing.sharedFiles.at(-1).content.sourceUri);
}

function importZipBytes(bytes) {
  services.bytesByUri.set('memory://picked/project.zip', bytes);
  return importZip(services, { uri: 'memory://picked/project.zip', size: bytes.length });
}

/** Zips the exported directory as another tool would. */
function zipExportedFiles(prefix = '') {
  const zip = new JSZip();
  exportedFiles.forEach((bytes, path) => zip.file(prefix + path, bytes));
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

function editJsonFile(path, edit) {
  const value = decodeJson(exportedFiles.get(path));
  edit(value);
  exportedFiles.set(path, encodeJson(value));
}

/** Rewrites the manifest to match the files, so that only their content can be refused. */
async function updateManifest() {
  const files = [];
  exportedFiles.delete(MANIFEST_PATH);
  for (const [path, bytes] of exportedFiles)
    files.push({
      path,
      size: bytes.length,
      sha256: await computeBytesChecksum(services.portableFiles, bytes),
    });
  exportedFiles.set(
    MANIFEST_PATH,
    await encodeManifest({ schemaVersion: 1, files }, services.portableFiles.computeDigest),
  );
}

async function expectRefusal(runImport, code) {
  const keys = await listStoredKeys(services);
  await expect(runImport()).rejects.toMatchObject({ code });
  expect(await listStoredKeys(services)).toEqual(keys);
}

beforeEach(async () => {
  stores = await openStoredProject(
    buildWallProject((draft) => {
      deleteRecord(
        draft,
        'measurements',
        addWall(draft, { label: 'Mur ½ 🧱', spanId: '7b1c2f0e-55aa-4c1d-9e3b-0a1b2c3d4e5f' }),
      );
      saveEstimateSnapshot(draft, { reason: 'named', name: 'First pass' });
    }),
  );
  services = stores.services;
  project = stores.getProject();
  exportedFiles = services.portableFiles.exportedFiles;
});

describe.each([
  ['a directory', () => exportDirectory().then(() => importExportedDirectory())],
  ['a zip', async () => importZipBytes(await exportZipBytes())],
  [
    'a directory compressed by another tool',
    () =>
      exportDirectory()
        .then(() => zipExportedFiles('Shop/'))
        .then(importZipBytes),
  ],
])('%s', (_, transferProject) => {
  test('imports as the same project but for ids', async () => {
    const copy = await readStoredProject(services, (await transferProject()).info.id);
    expect(normalizeIds(copy)).toEqual(normalizeIds(project));
  });

  test('brings its own copy of the source file', async () => {
    const [fileKey] = listFileKeys(await transferProject());
    await purgeProject(services, project.info.id);
    expect(await readText(fileKey)).toBe(SOURCE_TEXT);
  });
});

test('a copy shares no id with its origin but originProjectId', async () => {
  await exportDirectory();
  const copy = await importExportedDirectory();

  const sharedIds = JSON.stringify(copy)
    .match(UUIDS)
    .filter((id) => JSON.stringify(project).includes(id));
  expect(sharedIds).toEqual([project.info.id]);
  expect(copy.info.originProjectId).toBe(project.info.id);
});

test('an imported snapshot refers to the imported lines', async () => {
  await exportDirectory();
  const copy = await importExportedDirectory();
  const { lineItems } = decodeSnapshot(Object.values(copy.estimateSnapshots)[0]);
  expect(lineItems.map(({ id }) => id)).toEqual(Object.keys(copy.lineItems));
});

describe('export', () => {
  test('holds only the manifest, the project’s records and its source file', async () => {
    await services.keyValueStore.setItem('settings', '{}');
    await services.fileStore.put('sources/other.pdf', { text: '%PDF' });
    await exportDirectory({ history: false });

    const recordNames = [
      'estimates-0',
      'groups-0',
      'info',
      'lineItems-0',
      'measurements-0',
      'scopes-0',
      'sheets-0',
    ];
    expect([...exportedFiles.keys()].sort()).toEqual([
      ...recordNames.map((name) => `records/${name}.json`),
      SAMPLE_FILE_KEY,
      MANIFEST_PATH,
    ]);
  });

  test('without the estimate also omits its history', async () => {
    await exportDirectory({ estimates: false });
    expect([...exportedFiles.keys()].filter((path) => /estimate|lineItems/.test(path))).toEqual([]);
  });

  test.each([exportToDirectory, exportToZip])(
    '%p is blocked by an external document',
    async (exportProject) => {
      const blockedProject = applyCommand(project, updateEstimate, {
        changes: { externalDocRefs: ['Geotechnical report'] },
      });
      const error = await exportProject(services, blockedProject, ALL_CATEGORIES).catch(
        (reason) => reason,
      );
      expect(getErrorMessage(error)).toBe(
        'Portable transfer not available for estimates with external documents.',
      );
    },
  );

  test('refuses a zip over 100 MB', async () => {
    await services.fileStore.put(SAMPLE_FILE_KEY, { bytes: new Uint8Array(101 * 1024 * 1024) });
    await expect(exportZipBytes()).rejects.toMatchObject({ code: 'zipTooLarge' });
  });

  test('leaves no directory when it is cancelled', async () => {
    const controller = new AbortController();
    const onProgress = () => exportedFiles.size > 0 && controller.abort();
    await expect(
      exportDirectory({}, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(exportedFiles.size).toBe(0);
  });
});

describe('a copy without source files', () => {
  let copy;
  const PAGES = Array(4).fill({ widthPx: 2592, heightPx: 1728 });
  const reattach = (pages) =>
    applyCommand(copy, reattachSourceFile, {
      previousFileUri: listFileKeys(copy)[0],
      fileUri: 'sources/new.pdf',
      kind: 'pdf',
      pages,
    });

  beforeEach(async () => {
    await exportDirectory({ sources: false });
    copy = await importExportedDirectory();
  });

  test('keeps its quantities', () => {
    expect(listCurrentMeasurements(copy)).toMatchObject([{ computedQty: 10 }]);
  });

  test('lists the file as missing', async () => {
    expect(await listSourceFiles(services.fileStore, copy)).toMatchObject([{ isMissing: true }]);
  });

  test('takes a file with matching pages', () => {
    expect(listFileKeys(reattach(PAGES))).toEqual(['sources/new.pdf']);
  });

  test.each([
    ['fewer pages', PAGES.slice(1)],
    ['another page size', Array(4).fill({ widthPx: 1224, heightPx: 792 })],
  ])('refuses a file with %s', (_, pages) => {
    expect(() => reattach(pages)).toThrow(/does not match/);
  });
});

describe('import refuses, and changes nothing,', () => {
  beforeEach(() => exportDirectory());

  const editRecords = (edit) => () => {
    editJsonFile(MEASUREMENTS_PATH, edit);
    return updateManifest();
  };
  const editManifest = (edit) => () => editJsonFile(MANIFEST_PATH, edit);

  test.each([
    ['no manifest', 'archiveForeign', () => exportedFiles.delete(MANIFEST_PATH)],
    [
      'another format',
      'archiveForeign',
      () => exportedFiles.set(MANIFEST_PATH, encodeJson({ name: 'other' })),
    ],
    [
      'a newer version',
      'newerSchemaVersion',
      editManifest((manifest) => (manifest.schemaVersion = 99)),
    ],
    [
      'a path that leaves it',
      'archiveUnsafePath',
      editManifest(({ files }) => (files[1].path = 'records/../../settings.json')),
    ],
    [
      'an oversized entry',
      'archiveEntryTooLarge',
      editManifest(({ files }) => (files.at(-1).size = 2 ** 30)),
    ],
    ['a shortened file list', 'archiveDamaged', editManifest(({ files }) => files.pop())],
    ['a missing file', 'archiveDamaged', () => exportedFiles.delete(SAMPLE_FILE_KEY)],
    [
      'a truncated source file',
      'archiveDamaged',
      () => exportedFiles.set(SAMPLE_FILE_KEY, Buffer.from('%PDF')),
    ],
    [
      'an edited quantity',
      'archiveDamaged',
      () => editJsonFile(MEASUREMENTS_PATH, ([record]) => (record.computedQty = 99)),
    ],
    [
      'a record that breaks its schema',
      'archiveDamaged',
      editRecords(([record]) => (record.points = [])),
    ],
    [
      'a record without its sheet',
      'archiveDamaged',
      editRecords(([record]) => (record.sheetId = 'absent')),
    ],
    [
      'a reserved name as an id',
      'archiveDamaged',
      editRecords(([record]) => (record.sheetId = '__proto__')),
    ],
  ])('a directory with %s', async (_, code, damageArchive) => {
    await damageArchive();
    await expectRefusal(importExportedDirectory, code);
  });

  test('a file that is not a zip', () =>
    expectRefusal(() => importZipBytes(Buffer.from(SOURCE_TEXT)), 'archiveForeign'));

  test('a truncated zip', async () => {
    const bytes = await exportZipBytes();
    await expectRefusal(() => importZipBytes(bytes.slice(0, bytes.length / 2)), 'archiveDamaged');
  });

  test('a zip entry that leaves the archive', async () => {
    exportedFiles.set('../outside.txt', Buffer.from('text'));
    await expectRefusal(async () => importZipBytes(await zipExportedFiles()), 'archiveUnsafePath');
  });

  test('a zip entry that inflates past its listed size', async () => {
    exportedFiles.set(SAMPLE_FILE_KEY, new Uint8Array(1_000_000));
    await expectRefusal(
      async () => importZipBytes(await zipExportedFiles()),
      'archiveEntryTooLarge',
    );
  });

  test('a zip over the size limit, unread', () =>
    expectRefusal(
      () => importZip(services, { uri: 'memory://absent', size: 2 ** 30 }),
      'zipTooLarge',
    ));

  test('when it is cancelled while copying', async () => {
    const controller = new AbortController();
    const onProgress = ({ message, fraction }) =>
      message === 'Copying source files' && fraction === 1 && controller.abort();
    await expectRefusal(
      () => importExportedDirectory({ signal: controller.signal, onProgress }),
      'cancelled',
    );
  });
});

test('each of 500 mutations of a zip imports whole or is refused without a change', async () => {
  const zipBytes = await exportZipBytes();
  const keys = await listStoredKeys(services);
  const mutationArbitrary = fc.record({
    kind: fc.constantFrom('overwrite', 'overwrite', 'overwrite', 'insert', 'remove', 'truncate'),
    fraction: fc.nat(9999).map((value) => value / 10_000),
    values: fc.array(fc.nat(255), { minLength: 1, maxLength: 4 }),
  });
  const outcomes = new Set();

  for (const { kind, fraction, values } of fc.sample(fc.noBias(mutationArbitrary), {
    seed: 20270110,
    numRuns: 500,
  })) {
    const bytes = [...zipBytes];
    const removedCount = {
      overwrite: values.length,
      insert: 0,
      remove: values.length,
      truncate: Infinity,
    }[kind];
    bytes.splice(
      Math.floor(fraction * bytes.length),
      removedCount,
      ...(['overwrite', 'insert'].includes(kind) ? values : []),
    );

    const result = await importZipBytes(Uint8Array.from(bytes)).catch((error) => error);
    outcomes.add(result.code ? 'refused' : 'imported');
    if (result.info) {
      expect(normalizeIds(await readStoredProject(services, result.info.id))).toEqual(
        normalizeIds(project),
      );
      expect(await readText(listFileKeys(result)[0])).toBe(SOURCE_TEXT);
      await purgeProject(services, result.info.id);
    } else {
      expect(result.code).toMatch(/^archive|^newerSchemaVersion$/);
    }
    expect(await listStoredKeys(services)).toEqual(keys);
  }
  expect(outcomes).toEqual(new Set(['imported', 'refused']));
});
