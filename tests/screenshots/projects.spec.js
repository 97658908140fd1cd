import { buildProject } from '../support/buildProject';
import { buildBidProject } from '../support/buildBidProject';
import {
  chooseFiles,
  expect,
  fillField,
  launchApp,
  openRoute,
  seedProject,
  tapButton,
  tapTab,
  test,
} from '../e2e/support/app';
import { captureScreen } from './captureScreen';

test('projects, empty', async ({ page }) => {
  await launchApp(page);
  await captureScreen(page, 'projects-empty');
  await tapButton(page, 'Create');
  await tapButton(page, 'Create project');
  await captureScreen(page, 'projects-name-required');
  await fillField(page, 'Project name', 'Warehouse A');
  await tapButton(page, 'Create project');
  await captureScreen(page, 'project-home-empty');

  await tapButton(page, 'Import');
  await captureScreen(page, 'project-import-menu');
  await tapButton(page, 'PDF or image files');
  await chooseFiles(page, () => tapButton(page, 'Choose files'), {
    name: 'damaged.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('not a PDF'),
  });
  await expect(page.getByText('Could not read file.')).toBeVisible();
  await captureScreen(page, 'project-import-error');
});

test('projects, filled', async ({ page }) => {
  await launchApp(page);
  await seedProject(
    page,
    buildProject(
      undefined,
      'Regional wastewater treatment plant headworks and clarifier replacement, phase 2',
    ),
  );
  await seedProject(page, buildBidProject());
  await captureScreen(page, 'projects', { isMainScreen: true });
  await openRoute(page, 'ProjectHome');
  await expect(page.getByRole('button', { name: 'Open sheet A-101' }).locator('img')).toBeVisible();
  await captureScreen(page, 'project-home', { isMainScreen: true });
  await tapButton(page, 'Project actions');
  await captureScreen(page, 'project-menu');
  await tapButton(page, 'Close');
  await tapTab(page, 'Takeoffs');
  await captureScreen(page, 'project-takeoffs');
  await tapButton(page, 'Select');
  await tapButton(page, 'Select all');
  await captureScreen(page, 'project-takeoffs-selected');
  await tapButton(page, 'Assign');
  await captureScreen(page, 'project-takeoffs-assign');
});

test('sheets of a project', async ({ page }) => {
  await launchApp(page);
  await seedProject(page, buildBidProject());
  await openRoute(page, 'ProjectHome');
  await tapButton(page, 'Actions for A-101');
  await captureScreen(page, 'sheet-menu');
  await tapButton(page, 'Rename');
  await captureScreen(page, 'sheet-rename');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Search the plans');
  await captureScreen(page, 'sheet-search-empty');
  await fillField(page, 'Text on any sheet', 'sewer');
  await expect(page.getByText(/^\d+ matches$/)).toBeVisible();
  await captureScreen(page, 'sheet-search');
  await openRoute(page, 'ReorderSheets');
  await captureScreen(page, 'reorder-sheets');
});
