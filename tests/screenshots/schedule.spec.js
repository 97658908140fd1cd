import {
  chooseFiles,
  launchApp,
  openRoute,
  seedProject,
  tapButton,
  tapTab,
  test,
} from '../e2e/support/app';
import { buildProject } from '../support/buildProject';
import { REVISED_SCHEDULE_FILE, SCHEDULE_FILE } from '../support/sampleTables';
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
