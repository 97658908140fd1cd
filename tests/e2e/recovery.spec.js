import { createSamplePlanSet, SAMPLE_FILE_NAME } from '../../dev/sample/createSamplePlanSet';
import { updateEstimate } from '../../store/estimate/commands';
import { listCurrentMeasurements } from '../../store/measurements/selectors';
import { deleteSheet } from '../../store/sheets/commands';
import { buildWallProject } from '../support/storageHarness';
import {
  captureSharedFile,
  chooseFiles,
  expect,
  getVisibleText,
  launchApp,
  openRoute,
  readProject,
  restartApp,
  seedProject,
  tapButton,
  test,
} from './support/app';
import { damageLatestSave, relabelMeasurements } from './support/recovery';

const PROJECT_NAME = 'Mill Creek Shop';
const SHEET_NAMES = ['G-001', 'A-101', 'C-301', 'C-302'];

const tapRow = (page, text) => getVisibleText(page, text).first().tap();
const readLabels = async (page) =>
  listCurrentMeasurements(await readProject(page)).map(({ label }) => label);

async function startWithProject(page, populateProject) {
  await launchApp(page);
  await seedProject(page, buildWallProject(populateProject));
}

async function chooseProjectAction(page, label) {
  await tapRow(page, PROJECT_NAME);
  await tapButton(page, 'Project actions');
  await tapButton(page, label);
}

async function moveProjectToTrash(page) {
  await tapButton(page, `Actions for ${PROJECT_NAME}`);
  await tapButton(page, 'Move to Trash');
  await expect(getVisibleText(page, 'No projects yet')).toBeVisible();
}

test('acceptance 10: an external document blocks the portable export', async ({ page }) => {
  await startWithProject(page, (draft) =>
    updateEstimate(draft, { changes: { externalDocRefs: ['Geotechnical report'] } }),
  );
  await chooseProjectAction(page, 'Export portable folder');

  await expect(
    getVisibleText(page, 'Portable transfer not available for estimates with external documents.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share as zip' })).toHaveCount(0);
});

test('acceptance 12: a project restored from Trash has all its sheets', async ({ page }) => {
  await startWithProject(page);
  await moveProjectToTrash(page);
  await restartApp(page);

  await tapButton(page, 'Trash');
  await expect(page.getByText('30 days left')).toBeVisible();
  await tapButton(page, `Restore ${PROJECT_NAME}`);
  await expect(getVisibleText(page, 'Trash is empty')).toBeVisible();
  await tapButton(page, 'Back');
  await tapRow(page, PROJECT_NAME);

  for (const name of SHEET_NAMES) await expect(getVisibleText(page, name)).toBeVisible();
});

test('emptying Trash deletes the project’s source file', async ({ page }) => {
  await startWithProject(page);
  await moveProjectToTrash(page);
  await tapButton(page, 'Trash');
  await tapButton(page, 'Empty Trash');
  await tapButton(page, 'Delete');

  await expect(getVisibleText(page, 'Trash is empty')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => globalThis.tallyrod.services.fileStore.list()))
    .toEqual([]);
});

test('a deleted sheet is restored with its takeoff', async ({ page }) => {
  await startWithProject(page, (draft) => deleteSheet(draft, { sheetId: 'A-101' }));
  await openRoute(page, 'ProjectTrash');
  await tapButton(page, 'Restore A-101');

  await expect.poll(() => readLabels(page)).toEqual(['North wall']);
});

test('restoring a checkpoint reverts a later edit', async ({ page }) => {
  await startWithProject(page);
  await openRoute(page, 'Checkpoints');
  await tapButton(page, 'Make checkpoint');
  await expect(page.getByText('Made by you')).toBeVisible();
  await relabelMeasurements(page, 'Edited');

  await page.getByText('Made by you').tap();
  await tapRow(page, 'Restore this checkpoint');

  await expect.poll(() => readLabels(page)).toEqual(['North wall']);
});

test('a zip without source files imports as a copy, and its plans are reattached', async ({
  page,
}) => {
  await startWithProject(page);
  await openRoute(page, 'ExportProject');
  await page.getByRole('checkbox', { name: /Source files/ }).tap();
  const { fileName, bytes } = await captureSharedFile(page, () => tapButton(page, 'Share as zip'));

  await openRoute(page, 'ImportProject');
  await chooseFiles(page, () => tapButton(page, 'Choose zip'), {
    name: fileName,
    mimeType: 'application/zip',
    buffer: bytes,
  });
  await expect(getVisibleText(page, `Imported ${PROJECT_NAME} (copy)`)).toBeVisible();
  await tapButton(page, 'Reattach source files');

  await tapRow(page, 'Missing');
  const buffer = Buffer.from(await createSamplePlanSet());
  await chooseFiles(page, () => tapButton(page, 'Choose files'), {
    name: SAMPLE_FILE_NAME,
    mimeType: 'application/pdf',
    buffer,
  });
  await expect(getVisibleText(page, 'Every source file is attached.')).toBeVisible();
});

test('a damaged project opens from its last good save', async ({ page }) => {
  await startWithProject(page);
  await relabelMeasurements(page, 'Edited');
  await damageLatestSave(page, 'Edited');

  await tapRow(page, PROJECT_NAME);
  await tapRow(page, '4 sheets · 1 takeoff · 1 estimate line');
  await tapButton(page, 'Recover');

  await expect(getVisibleText(page, 'A-101')).toBeVisible();
  expect(await readLabels(page)).toEqual(['North wall']);
});
