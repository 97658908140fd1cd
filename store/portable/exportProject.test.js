import { getErrorMessage } from '../../lib/getErrorMessage';
import { MANIFEST_PATH } from '../../lib/portable/archiveManifest';
import { SAMPLE_FILE_KEY } from '../../tests/support/buildProject';
import { createPortableHarness } from '../../tests/support/portableHarness';
import { applyCommand } from '../applyCommand';
import { updateEstimate } from '../estimate/commands';
import { ALL_CATEGORIES } from './exportContents';
import { exportToDirectory, exportToZip } from './exportProject';

let harness;
let services;
let project;
let exportedFiles;

beforeEach(async () => {
  harness = await createPortableHarness();
  ({ services, project, exportedFiles } = harness);
});

test('holds only the manifest, the project’s records and its source file', async () => {
  await services.keyValueStore.setItem('settings', '{}');
  await services.fileStore.put('sources/other.pdf', { text: '%PDF' });
  await harness.exportDirectory({ history: false });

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
  await harness.exportDirectory({ estimates: false });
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
  await expect(harness.exportZipBytes()).rejects.toMatchObject({ code: 'zipTooLarge' });
});

test('leaves no directory when it is cancelled', async () => {
  const controller = new AbortController();
  const onProgress = () => exportedFiles.size > 0 && controller.abort();
  await expect(
    harness.exportDirectory({}, { signal: controller.signal, onProgress }),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(exportedFiles.size).toBe(0);
});
