import { createSamplePlanSet } from '../../dev/sample/createSamplePlanSet';
import {
  expect,
  fillField,
  launchApp,
  openRoute,
  seedProject,
  tapButton,
  test,
} from '../e2e/support/app';

import { readCanvasView, tapCanvas } from '../e2e/support/canvas';
import {
  createDetailSheet,
  createHalfSizeCopy,
  openCalibrateOnFile,
} from '../e2e/support/scalePlans';
import { buildSampleProject, insertSheet } from '../support/buildProject';
import { captureScreen } from './captureScreen';

test('calibration and applying a scale', async ({ page }) => {
  await launchApp(page);
  await seedProject(
    page,
    buildSampleProject((draft) => {
      insertSheet(draft, { name: 'A-102', title: 'FINISH PLAN', pageIndex: 1 });
      insertSheet(draft, { name: 'C-303', title: 'STORM PLAN', pageIndex: 2 });
    }),
  );
  await openRoute(page, 'Calibrate', { sheetId: 'A-101' });
  await expect(page.getByText(/^Matches/)).toBeVisible();
  await readCanvasView(page);
  await captureScreen(page, 'calibrate-printed', { isMainScreen: true });

  await tapButton(page, 'Apply scale to other sheets');
  await tapButton(page, 'Check 3 sheets');
  await expect(page.getByRole('button', { name: 'Apply to 1 sheet' })).toBeVisible();
  await captureScreen(page, 'apply-scale');
});

test('two-tap check', async ({ page }) => {
  await openCalibrateOnFile(page, 'plans.pdf', await createSamplePlanSet(), 2);
  await expect(page.getByText(/no dimensions/)).toBeVisible();
  await captureScreen(page, 'calibrate-unverified');
  await tapButton(page, 'Check with two taps');
  await tapCanvas(page, [400, 400]);
  await tapCanvas(page, [1840, 400]);
  await fillField(page, 'Distance', '800');
  await tapButton(page, 'Check the ends');
  await captureScreen(page, 'calibrate-check-end');
  await tapButton(page, 'Check the other end');
  await captureScreen(page, 'calibrate-tap-check', { isMainScreen: true });
});

test('half-size print with scale regions', async ({ page }) => {
  await openCalibrateOnFile(
    page,
    'details.pdf',
    await createHalfSizeCopy(await createDetailSheet()),
  );
  await expect(page.getByText(/^Matches/)).toBeVisible();
  await captureScreen(page, 'calibrate-half-size');
  await tapButton(page, 'Use this scale');
  await captureScreen(page, 'scale-regions');
  await tapCanvas(page, [900, 250]);
  await captureScreen(page, 'scale-region-selected');
});
