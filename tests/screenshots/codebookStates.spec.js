import {
  chooseFiles,
  fillField,
  launchApp,
  openRoute,
  restartApp,
  seedProject,
  tapButton,
  tapTab,
  test,
} from '../e2e/support/app';
import { buildProject } from '../support/buildProject';
import { buildWorkbook } from '../support/sampleTables';
import { captureScreen } from './captureScreen';

const LONG_DESCRIPTION =
  'Reinforced concrete pipe, 36 inch, class V, with gasketed joints, furnished to the trench side';

const WORKBOOK_FILE = {
  name: 'Supplier price book, spring edition, with the district surcharges.xlsx',
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(
    buildWorkbook({
      Pipe: [
        ['Code', 'Description', 'Unit', 'Material'],
        ['RCP-36-CL5-GASKETED', LONG_DESCRIPTION, 'LF', 1_234_567.125],
        ['RCP-12', 'Concrete pipe, 12 inch', 'LF', 'Call'],
      ],
      Notes: [['Prices hold for 30 days']],
    }),
  ),
};

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await seedProject(page, buildProject());
  await openRoute(page, 'Codebook');
});

test('codebook, empty tabs and a refused rate', async ({ page }) => {
  await tapButton(page, 'Add rate');
  await fillField(page, 'Description', 'Bedding stone');
  await tapButton(page, 'Save');
  await captureScreen(page, 'codebook-rate-error');
  await tapButton(page, 'Cancel');
  await tapTab(page, 'Crews');
  await captureScreen(page, 'codebook-crews-empty');
  await tapTab(page, 'This project');
  await captureScreen(page, 'codebook-library-empty');
});

test('codebook, long text and damage', async ({ page }) => {
  await tapButton(page, 'Import from CSV or Excel');
  await chooseFiles(page, () => tapButton(page, 'Choose a file'), [WORKBOOK_FILE]);
  await page.getByText(LONG_DESCRIPTION).waitFor();
  await captureScreen(page, 'codebook-import-workbook');
  await tapButton(page, 'Import 2 rates');
  await tapButton(page, 'Codebook actions');
  await captureScreen(page, 'codebook-menu');
  await tapButton(page, 'Close');
  await fillField(page, 'Search code or description', 'rebar');
  await captureScreen(page, 'codebook-no-match');

  await page.evaluate(async () => {
    const { keyValueStore } = globalThis.tallyrod.services;
    const { chunkKeys } = JSON.parse(await keyValueStore.getItem('codebook/manifest'));
    await keyValueStore.setItem(chunkKeys[0], '[{');
  });
  await restartApp(page);
  await openRoute(page, 'Codebook');
  await captureScreen(page, 'codebook-damaged');
});
