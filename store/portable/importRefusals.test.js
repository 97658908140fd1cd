import { encodeManifest, MANIFEST_PATH } from '../../lib/portable/archiveManifest';
import { computeBytesChecksum } from '../../lib/portable/checksums';
import { decodeJson, encodeJson } from '../../lib/portable/jsonBytes';
import { SAMPLE_FILE_KEY } from '../../tests/support/buildProject';
import { createPortableHarness } from '../../tests/support/portableHarness';
import { listStoredKeys, SOURCE_TEXT } from '../../tests/support/storageHarness';
import { importZip } from './importProject';

const MEASUREMENTS_PATH = 'records/measurements-0.json';

let harness;
let services;
let exportedFiles;

beforeEach(async () => {
  harness = await createPortableHarness();
  ({ services, exportedFiles } = harness);
});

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

describe('import refuses, and changes nothing,', () => {
  beforeEach(() => harness.exportDirectory());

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
    await expectRefusal(() => harness.importExportedDirectory(), code);
  });

  test('a file that is not a zip', () =>
    expectRefusal(() => harness.importZipBytes(Buffer.from(SOURCE_TEXT)), 'archiveForeign'));

  test('a truncated zip', async () => {
    const bytes = await harness.exportZipBytes();
    await expectRefusal(
      () => harness.importZipBytes(bytes.slice(0, bytes.length / 2)),
      'archiveDamaged',
    );
  });

  test('a zip entry that leaves the archive', async () => {
    exportedFiles.set('../outside.txt', Buffer.from('text'));
    await expectRefusal(
      async () => harness.importZipBytes(await harness.zipExportedFiles()),
      'archiveUnsafePath',
    );
  });

  test('a zip entry that inflates past its listed size', async () => {
    exportedFiles.set(SAMPLE_FILE_KEY, new Uint8Array(1_000_000));
    await expectRefusal(
      async () => harness.importZipBytes(await harness.zipExportedFiles()),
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
      () => harness.importExportedDirectory({ signal: controller.signal, onProgress }),
      'cancelled',
    );
  });
});
