import { SHEET_SIZE } from '../../dev/sample/createPen';
import { createSamplePlanSet } from '../../dev/sample/createSamplePlanSet';
import { toFloorPlanPoint } from '../../dev/sample/drawFloorPlan';
import { addMeasurement } from '../../store/measurements/commands';
import { encryptPdf } from '../support/encryptPdf';
import { buildProject, buildSampleProject, SAMPLE_FILE_KEY } from '../support/buildProject';
import {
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
  tapTab,
  test,
} from './support/app';
import { readCanvasView } from './support/canvas';

async function openProjectHome(page, project) {
  await launchApp(page);
  await seedProject(page, project);
  await openRoute(page, 'ProjectHome');
}

async function importFiles(page, files) {
  await tapButton(page, 'Import plans');
  await chooseFiles(page, () => tapButton(page, 'Choose files'), files);
}

const toPdfFile = (name, bytes) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(bytes),
});

test('acceptance 1: a created project is listed, and the Codebook is empty', async ({ page }) => {
  await launchApp(page);
  await expect(getVisibleText(page, 'No projects yet')).toBeVisible();

  await tapButton(page, 'Create');
  await fillField(page, 'Project name', 'Warehouse A');
  await tapButton(page, 'Create project');
  await tapButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Warehouse A 0 sheets/ })).toBeVisible();
  await tapTab(page, 'Settings');
  await page.getByRole('button', { name: /^Codebook/ }).tap();
  await expect(page.getByRole('heading', { name: /empty|No rates/ })).toBeVisible();
});

test('imported sheets take their title block names and survive a restart', async ({ page }) => {
  await openProjectHome(page, buildProject());

  await tapButton(page, 'Import plans');
  await tapButton(page, 'Sample plan set');
  await expect(page.getByRole('button', { name: 'Open sheet C-302' })).toBeVisible();
  await restartApp(page);
  await page.getByRole('button', { name: /^Mill Creek Shop 4 sheets/ }).tap();

  await expect(page.getByRole('button', { name: 'Open sheet A-101' })).toContainText('FLOOR PLAN');
});

test('a corrupt PDF is refused, and the other chosen file is imported', async ({ page }) => {
  await openProjectHome(page, buildProject());

  await importFiles(page, [
    toPdfFile('broken.pdf', '%PDF-1.7 truncated'),
    toPdfFile('plans.pdf', await createSamplePlanSet()),
  ]);

  await expect(getVisibleText(page, 'Could not read file.')).toBeVisible();
  const files = await page.evaluate(() => globalThis.tallyrod.services.fileStore.list('sources'));
  const [importedSheet] = Object.values((await readProject(page)).sheets);
  expect(files.map(({ key }) => key).filter((key) => key !== SAMPLE_FILE_KEY)).toEqual([
    importedSheet.fileUri,
  ]);
});

test('a search match opens its sheet zoomed to the text', async ({ page }) => {
  await openProjectHome(page, buildSampleProject());

  await tapButton(page, 'Search the plans');
  await fillField(page, 'Text on any sheet', 'break room');
  await page.getByRole('button', { name: /^BREAK ROOM A-101/ }).tap();

  const { box } = await readCanvasView(page);
  const [roomCenterX] = toFloorPlanPoint(9.25, 35);
  expect((box[0] + box[2]) / 2).toBeCloseTo(roomCenterX, -1);
  expect(box[2] - box[0]).toBeLessThan(SHEET_SIZE[0] / 4);
});

test('selected takeoffs are marked reviewed together', async ({ page }) => {
  await openProjectHome(
    page,
    buildSampleProject((draft) => {
      for (const sheetId of ['A-101', 'C-301'])
        addMeasurement(draft, { sheetId, type: 'count', points: [[400, 400]] });
    }),
  );

  await tapTab(page, 'Takeoffs');
  await tapButton(page, 'Select');
  await tapButton(page, 'Select all');
  await tapButton(page, 'Mark reviewed');
  await page.getByText('2 takeoffs marked reviewed').waitFor();

  const measurements = Object.values((await readProject(page)).measurements).flatMap(Object.values);
  expect(measurements.map(({ reviewedAt }) => reviewedAt !== null)).toEqual([true, true]);
});

test('a protected PDF asks for its password, and draws after a restart', async ({ page }) => {
  await openProjectHome(page, buildProject());
  await importFiles(
    page,
    toPdfFile('locked.pdf', await encryptPdf(await createSamplePlanSet(), 'secret')),
  );

  await page.getByLabel('Password', { exact: true }).fill('secret');
  await tapButton(page, 'Open');
  await expect(page.getByRole('tab', { name: 'Sheets 4' })).toBeVisible();
  await restartApp(page);
  await page.evaluate(() => globalThis.tallyrod.services.tileCache.clear());
  await page.getByRole('button', { name: /^Mill Creek Shop/ }).tap();

  await expect(page.getByRole('button', { name: 'Open sheet A-101' }).locator('img')).toBeVisible();
});
