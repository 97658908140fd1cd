import {
  applyAddendum,
  buildPricedProject,
  importAddendum,
  markRotatedCorners,
} from '../e2e/support/addenda';
import {
  getVisibleText,
  launchApp,
  openRoute,
  seedProject,
  tapButton,
  test,
} from '../e2e/support/app';
import { createAddendumFile, createRotatedFile } from '../support/revisedPlans';
import { captureScreen } from './captureScreen';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await seedProject(page, buildPricedProject());
  await openRoute(page, 'Addenda');
});

test('addenda', async ({ page }) => {
  await captureScreen(page, 'addenda-empty');
  await importAddendum(page, await createAddendumFile([0, 0]));
  await captureScreen(page, 'addenda-confirm');
  await tapButton(page, 'Actions for A-101');
  await captureScreen(page, 'addenda-pair-menu');
  await tapButton(page, 'Close');
  await applyAddendum(page);
  await captureScreen(page, 'addenda-list', { isMainScreen: true });
  await getVisibleText(page, '3 changes to view').tap();
  await captureScreen(page, 'addenda-compare', { isMainScreen: true });
  await tapButton(page, 'Step through');
  await captureScreen(page, 'addenda-change');
  await tapButton(page, 'List the changes');
  await captureScreen(page, 'addenda-changes');
});

test('addendum alignment', async ({ page }) => {
  await importAddendum(page, await createRotatedFile());
  await applyAddendum(page, 'Not applied yet. Check the sheets that are not aligned.');
  await captureScreen(page, 'addenda-unaligned');
  await tapButton(page, 'Align');
  await markRotatedCorners(page);
  await captureScreen(page, 'addenda-align');
});
