import { createPortableHarness } from '../../tests/support/portableHarness';
import { applyCommand } from '../applyCommand';
import { listCurrentMeasurements } from '../measurements/selectors';
import { listFileKeys } from '../persistence/listFileKeys';
import { reattachSourceFile } from './commands';
import { listSourceFiles } from './listSourceFiles';

let harness;
let services;

beforeEach(async () => {
  harness = await createPortableHarness();
  ({ services } = harness);
});

describe('a copy without source files', () => {
  let copy;
  const PAGES = Array(4).fill({ widthPx: 2592, heightPx: 1728 });
  const reattachPages = (pages) =>
    applyCommand(copy, reattachSourceFile, {
      previousFileUri: listFileKeys(copy)[0],
      fileUri: 'sources/new.pdf',
      kind: 'pdf',
      pages,
    });

  beforeEach(async () => {
    await harness.exportDirectory({ sources: false });
    copy = await harness.importExportedDirectory();
  });

  test('keeps its quantities', () => {
    expect(listCurrentMeasurements(copy)).toMatchObject([{ computedQty: 10 }]);
  });

  test('lists the file as missing', async () => {
    expect(await listSourceFiles(services.fileStore, copy)).toMatchObject([{ isMissing: true }]);
  });

  test('takes a file with matching pages', () => {
    expect(listFileKeys(reattachPages(PAGES))).toEqual(['sources/new.pdf']);
  });

  test.each([
    ['fewer pages', PAGES.slice(1)],
    ['another page size', Array(4).fill({ widthPx: 1224, heightPx: 792 })],
  ])('refuses a file with %s', (_, pages) => {
    expect(() => reattachPages(pages)).toThrow(/does not match/);
  });
});
