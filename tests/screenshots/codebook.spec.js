import {
  chooseFiles,
  fillField,
  launchApp,
  openRoute,
  readProject,
  restartApp,
  seedProject,
  tapButton,
  tapTab,
  test,
} from '../e2e/support/app';
import { buildReportProject } from '../support/buildReportProject';
import { buildWorkbook, PRICE_BOOK_FILE } from '../support/sampleTables';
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
  await seedProject(page, buildReportProject());
  await openRoute(page, 'Codebook');
});

test('codebook, filled', async ({ page }) => {
  await captureScreen(page, 'codebook-empty');
  await tapButton(page, 'Import from CSV or Excel');
  await chooseFiles(page, () => tapButton(page, 'Choose a file'), [PRICE_BOOK_FILE]);
  await tapButton(page, 'Cost type: Choose');
  await page.getByRole('radio', { name: 'Material' }).tap();
  await captureScreen(page, 'codebook-import');
  await tapButton(page, 'Import 5 rates');
  await page.getByText('5 rates added').waitFor();
  await captureScreen(page, 'codebook-rates', { isMainScreen: true });
  await page.getByRole('button', { name: /^Pipe layer/ }).tap();
  await captureScreen(page, 'codebook-rate-editor');
  await tapButton(page, 'Cancel');

  await tapTab(page, 'Crews');
  await tapButton(page, 'Add crew or assembly');
  await fillField(page, 'Description', 'Sewer main crew');
  await fillField(page, 'Unit', 'LF');
  await tapButton(page, 'Save');
  await fillField(page, 'Production', '25');
  for (const name of [/^Pipe layer/, /^Excavator/]) {
    await tapButton(page, 'Add a rate');
    await page.getByRole('dialog').getByRole('button', { name }).tap();
  }
  await fillField(page, 'Quantity of Pipe layer', '3');
  await captureScreen(page, 'codebook-crew');

  await openRoute(page, 'LineEditor', {
    lineItemId: Object.keys((await readProject(page)).lineItems)[0],
  });
  await tapButton(page, 'From codebook');
  await captureScreen(page, 'codebook-rate-picker');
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
