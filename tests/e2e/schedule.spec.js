import { buildProject } from '../support/buildProject';
import { buildReportProject } from '../support/buildReportProject';
import {
  buildWorkbook,
  PRICE_BOOK_FILE,
  REVISED_SCHEDULE_FILE,
  SCHEDULE_FILE,
} from '../support/sampleTables';
import {
  captureSharedFile,
  chooseFiles,
  expect,
  fillField,
  getVisibleText,
  launchApp,
  openRoute,
  readProject,
  restartApp,
  seedProject,
  tapButton,
  test,
} from './support/app';

async function chooseTable(page, routeName, file) {
  await openRoute(page, routeName);
  await chooseFiles(page, () => tapButton(page, 'Choose a file'), [file]);
}

async function listOwnerQuantities(page) {
  const lines = Object.values((await readProject(page)).lineItems).filter(
    ({ deletedAt }) => !deletedAt,
  );
  return lines.map(({ description, ownerQty }) => [description, ownerQty]);
}

test('a revised schedule updates the imported one after its question is answered', async ({
  page,
}) => {
  await launchApp(page);
  await seedProject(page, buildProject());
  await chooseTable(page, 'ScheduleImport', SCHEDULE_FILE);
  await tapButton(page, 'Import 4 items');
  await expect(getVisibleText(page, 'Owner schedule')).toBeHidden();

  await chooseTable(page, 'ScheduleImport', REVISED_SCHEDULE_FILE);
  await tapButton(page, 'Review changes');
  await page.getByRole('radio', { name: 'Same as 48" manhole' }).tap();
  await tapButton(page, 'Apply revision');

  await expect
    .poll(() => listOwnerQuantities(page))
    .toEqual([
      ['Mobilization', 1],
      ['8" PVC sewer main', 1100],
      ['48" precast manhole', 9],
      ['Silt fence', 400],
    ]);
});

test('an Excel schedule is read by the document engine', async ({ page }) => {
  const bytes = buildWorkbook({
    Cover: [['Oak Street Sewer']],
    Items: [['Description', 'Unit', 'Quantity'], [], ['Curb ½ height', 'LF', 40.25]],
  });
  await launchApp(page);
  await seedProject(page, buildProject());
  await chooseTable(page, 'ScheduleImport', {
    name: 'Bid form.xlsx',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });

  await tapButton(page, 'Import 1 item');

  await expect.poll(() => listOwnerQuantities(page)).toEqual([['Curb ½ height', 40.25]]);
});

test('imported rates are in the codebook after a restart', async ({ page }) => {
  await launchApp(page);
  await chooseTable(page, 'CodebookImport', PRICE_BOOK_FILE);
  await tapButton(page, 'Cost type: Choose');
  await page.getByRole('radio', { name: 'Material' }).tap();
  await tapButton(page, 'Import 5 rates');
  await expect
    .poll(() =>
      page.evaluate(() => globalThis.tallyrod.services.keyValueStore.getItem('codebook/manifest')),
    )
    .not.toBeNull();

  await restartApp(page);
  await openRoute(page, 'Codebook');

  await expect(getVisibleText(page, '$36.50')).toBeVisible();
});

test('the shared bid has an exclusion that was still being typed', async ({ page }) => {
  await launchApp(page);
  await seedProject(page, buildReportProject());
  await openRoute(page, 'Reports');
  await fillField(page, 'Inclusions', 'Staking');
  await page.getByRole('textbox', { name: 'Exclusions' }).fill('Dewatering');

  const { bytes } = await captureSharedFile(page, () =>
    tapButton(page, 'Share customer’s bid as CSV'),
  );

  expect(bytes.toString()).toContain('Inclusions\r\nStaking\r\n\r\nExclusions\r\nDewatering');
});
