import { Directory, File, Paths } from 'expo-file-system';
import { createMemoryServices } from '../../dev/fakes/createMemoryServices';
import { createId } from '../../lib/createId';
import { listFileKeys } from '../../store/persistence/listFileKeys';
import { ALL_CATEGORIES } from '../../store/portable/exportContents';
import { exportToDirectory, exportToZip } from '../../store/portable/exportProject';
import { importDirectory, importZip } from '../../store/portable/importProject';
import {
  buildWallProject,
  normalizeIds,
  openStoredProject,
  SOURCE_TEXT,
} from '../../tests/support/storageHarness';
import { createFileStore } from '../files/createFileStore';
import { createPortableServices } from './createPortableServices';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm, bytes) =>
    Uint8Array.from(require('node:crypto').createHash(algorithm).update(bytes).digest()).buffer,
}));

const { portableFiles } = createPortableServices();

function createDirectory() {
  return Paths.document.createDirectory(createId());
}

function openProjectOnDevice() {
  return openStoredProject(buildWallProject(), {
    ...createMemoryServices(),
    portableFiles,
    fileStore: createFileStore(createDirectory(), createDirectory()),
    filePicker: { readBytes: (uri) => new File(uri).bytes() },
  });
}

async function expectSameProject(copy, { services, getProject }) {
  expect(normalizeIds(copy)).toEqual(normalizeIds(getProject()));
  expect(Buffer.from(await services.fileStore.get(listFileKeys(copy)[0])).toString()).toBe(
    SOURCE_TEXT,
  );
}

afterEach(() => jest.restoreAllMocks());

test('a project exported to a picked directory imports from it', async () => {
  const stores = await openProjectOnDevice();
  const pickedDirectory = createDirectory();
  const pickDirectory = jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockResolvedValue(pickedDirectory);
  await exportToDirectory(stores.services, stores.getProject(), ALL_CATEGORIES);

  pickDirectory.mockResolvedValue(pickedDirectory.list()[0]);
  await expectSameProject(
    await importDirectory(stores.services, await portableFiles.pickImportDirectory()),
    stores,
  );
});

test('a zip streamed to a temporary file imports', async () => {
  const stores = await openProjectOnDevice();
  const sharedFile = new File(createDirectory(), 'shared.zip');
  const sharing = { shareFile: ({ content }) => new File(content.sourceUri).copy(sharedFile) };
  await exportToZip({ ...stores.services, sharing }, stores.getProject(), ALL_CATEGORIES);

  await expectSameProject(await importZip(stores.services, sharedFile), stores);
});

test('readRange reads from an offset', async () => {
  const file = createDirectory().createFile('bytes.bin', null);
  file.write(Uint8Array.of(1, 2, 3, 4));
  expect([...(await portableFiles.readRange(file.uri, 1, 2))]).toEqual([2, 3]);
});

test('a file in a content:// directory is found by its display name', async () => {
  const file = createDirectory().createFile('msf-1042', null);
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue({
    uri: 'content://com.android.providers.downloads.documents/tree/msd%3A1041/',
    list: () => [file],
    info: () => ({ files: ['tallyrod.json'] }),
  });
  const directory = await portableFiles.pickImportDirectory();
  expect(await directory.findFile('tallyrod.json')).toEqual({ uri: file.uri, size: 0 });
});

test.each([
  ['ERR_PICKER_CANCELLED', 'cancelled'],
  ['ERR_FILE_PICKING_CANCELLED', 'cancelled'],
  ['ERR_MISSING_PERMISSION', 'accessDenied'],
])('the picker error %s becomes %s', async (nativeCode, code) => {
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValue(Object.assign(new Error(), { code: nativeCode }));
  await expect(portableFiles.pickExportDirectory('Project')).rejects.toMatchObject({ code });
});
