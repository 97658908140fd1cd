import {
  expect,
  fillField,
  launchApp,
  openRoute,
  seedProject,
  tapButton,
  test,
} from '../e2e/support/app';
import { buildProject } from '../support/buildProject';
import { buildReportProject, SAMPLE_COMPANY } from '../support/buildReportProject';
import { captureScreen } from './captureScreen';

test('reports without an estimate', async ({ page }) => {
  await launchApp(page);
  await seedProject(page, buildProject());
  await openRoute(page, 'Reports');
  await captureScreen(page, 'reports-empty');
});

test('reports', async ({ page }) => {
  await launchApp(page, { company: SAMPLE_COMPANY });
  await seedProject(page, buildReportProject());
  await openRoute(page, 'Reports');
  await captureScreen(page, 'reports', { isMainScreen: true });
  await page.getByText('A shared file leaves this phone').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reports-internal');
  await openRoute(page, 'CompanyDetails');
  await captureScreen(page, 'company-details');
});

test('calculator', async ({ page }) => {
  await launchApp(page);
  const project = buildReportProject();
  await seedProject(page, project);
  await openRoute(page, 'SheetViewer', {
    sheetId: 'C-301',
    measurementId: Object.keys(project.measurements['C-301'])[0],
  });
  await page.getByRole('button', { name: /calculat/i }).tap();
  // A tap during the sheet's slide would scroll the page under it.
  await expect(page.getByRole('button', { name: 'Use result' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: /^length/ }).tap();
  for (const key of ['Multiply', '2', 'Feet', '6', 'Inches']) await tapButton(page, key);
  await captureScreen(page, 'calculator', { isMainScreen: true });
  await tapButton(page, 'Formulas');
  await fillField(page, 'Formula name', 'Trench patch area');
  await tapButton(page, 'Save this formula');
  await captureScreen(page, 'calculator-formulas');
});
