import {
  chooseFiles,
  fillField,
  launchApp,
  openRoute,
  readProject,
  seedProject,
  tapButton,
  tapTab,
  test,
} from '../e2e/support/app';
import { buildProject } from '../support/buildProject';
import { buildReportProject } from '../support/buildReportProject';
import { PRICE_BOOK_FILE, REVISED_SCHEDULE_FILE, SCHEDULE_FILE } from '../support/sampleTables';
import { captureScreen } from './captureScreen';

const chooseFile = (page, file) =>
  chooseFiles(page, () => tapButton(page, 'Choose a file'), [file]);

test('owner schedule', async ({ page }) => {
  await launchApp(page);
  await seedProject(page, buildProject());
  await openRoute(page, 'ScheduleImport');
  await captureScreen(page, 'schedule-empty');
  await chooseFile(page, {
    name: 'Bid form.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await captureScreen(page, 'schedule-error');
  await chooseFile(page, SCHEDULE_FILE);
  await captureScreen(page, 'schedule-items', { isMainScreen: true });
  await tapTab(page, 'Columns');
  await captureScreen(page, 'schedule-columns');
  await tapTab(page, 'Skipped');
  await captureScreen(page, 'schedule-skipped');
  await tapButton(page, 'Import 4 items');
  await page.getByText('Imported 4 items').waitFor();
  await openRoute(page, 'ScheduleImport');
  await chooseFile(page, REVISED_SCHEDULE_FILE);
  await tapButton(page, 'Review changes');
  await captureScreen(page, 'schedule-revision');
});

test('codebook', async ({ page }) => {
  await launchApp(page);
  await seedProject(page, buildReportProject());
  await openRoute(page, 'Codebook');
  await captureScreen(page, 'codebook-empty');
  await tapButton(page, 'Import from CSV or Excel');
  await chooseFile(page, PRICE_BOOK_FILE);
  await tapButton(page, 'Cost type: Choose');
  await page.getByRole('radio', { name: 'Material' }).tap();
  await captureScreen(page, 'codebook-import');
  await tapButton(page, 'Import 5 rates');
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
