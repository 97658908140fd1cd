import { saveIndirectCost } from '../../store/estimate/bidCommands';
import { addLineItems } from '../../store/estimate/commands';
import { saveEstimateSnapshot } from '../../store/estimate/snapshotCommands';
import { updateMeasurement } from '../../store/measurements/commands';
import { setProjectDueAt } from '../../store/project/commands';
import {
  expect,
  fillField,
  launchApp,
  openRoute,
  seedProject,
  tapButton,
  tapTab,
  test,
} from '../e2e/support/app';
import { buildProject, buildSampleProject } from '../support/buildProject';
import {
  addSewerTakeoffs,
  buildRunPoints,
  buildSewerEstimate,
} from '../support/buildSewerEstimate';
import { captureScreen } from './captureScreen';

async function openSewerEstimate(page) {
  await launchApp(page);
  await seedProject(
    page,
    buildSewerEstimate((draft) => {
      saveEstimateSnapshot(draft, { reason: 'named', name: 'First pass' });
      saveIndirectCost(draft, { name: 'Supervision', amount: 8400 });
      setProjectDueAt(draft, { dueAt: '2027-01-12T14:00:00.000Z' });
      updateMeasurement(draft, {
        measurementId: 'curb',
        changes: { points: buildRunPoints(400, 800) },
      });
    }),
  );
  await tapTab(page, 'Estimate');
}

test('estimate lines', async ({ page }) => {
  await openSewerEstimate(page);
  await captureScreen(page, 'estimate', { isMainScreen: true });
  await tapButton(page, 'Edit quantity of 48" manhole');
  await captureScreen(page, 'estimate-inline-quantity');
  await tapButton(page, 'Done editing quantity');
  await tapButton(page, 'Edit scope Paving');
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  await captureScreen(page, 'estimate-scope');
  await tapButton(page, 'Close');
  await tapButton(page, 'Add lines');
  await captureScreen(page, 'estimate-add-menu');
});

test('markups, checks and bid form', async ({ page }) => {
  await openSewerEstimate(page);
  await tapTab(page, 'Markups');
  await captureScreen(page, 'estimate-markups', { isMainScreen: true });
  await page.getByRole('button', { name: /^Supervision/ }).tap();
  await captureScreen(page, 'estimate-indirect-cost');
  await tapButton(page, 'Cancel');
  await tapTab(page, 'Checks');
  await captureScreen(page, 'estimate-checks', { isMainScreen: true });
  await tapTab(page, 'Bid form');
  await captureScreen(page, 'estimate-bid-form', { isMainScreen: true });
  await page.getByRole('button', { name: /sewer main/ }).tap();
  await captureScreen(page, 'estimate-unit-price');
});

test('line editor', async ({ page }) => {
  await openSewerEstimate(page);
  await page.getByRole('button', { name: /^01/ }).tap();
  await captureScreen(page, 'line-editor', { isMainScreen: true });
  await page.getByRole('textbox', { name: 'Item code' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'line-editor-details');
  await page.getByRole('button', { name: /3 measurements/ }).tap();
  await captureScreen(page, 'line-evidence');
  await tapButton(page, 'Change takeoffs or formula');
  await captureScreen(page, 'line-takeoffs');
  await tapTab(page, 'Formula and unit');
  await tapButton(page, 'Formula: None');
  await page.getByRole('radio', { name: 'Trench excavation' }).tap();
  await fillField(page, 'Bottom width', '3');
  await captureScreen(page, 'line-formula');
});

test('estimate reviews and history', async ({ page }) => {
  await openSewerEstimate(page);
  await tapButton(page, 'Refresh');
  await captureScreen(page, 'estimate-refresh');
  await tapButton(page, 'Refresh quantities');
  await page.getByRole('button', { name: /^05/ }).tap();
  await captureScreen(page, 'line-editor-review');
  await tapButton(page, 'Back');
  await tapButton(page, 'History');
  await captureScreen(page, 'estimate-history');
  await page.getByRole('button', { name: /^First pass/ }).tap();
  await captureScreen(page, 'estimate-compare');
  await openRoute(page, 'ProductionReview');
  await captureScreen(page, 'estimate-production');
  await openRoute(page, 'ExternalDocuments');
  await captureScreen(page, 'estimate-external-documents-empty');
  await tapButton(page, 'Add a document');
  await fillField(
    page,
    'Name, link or location',
    'Geotechnical report, in the bid folder on the office drive',
  );
  await tapButton(page, 'Add');
  await captureScreen(page, 'estimate-external-documents');
});

test('a long estimate with long text', async ({ page }) => {
  const lines = Array.from({ length: 30 }, (_, index) => ({
    itemNumber: `2503.5${index + 10}`,
    description:
      'Reinforced concrete pipe sewer, design 3006, class V, including bedding and backfill',
    unit: 'LF',
    ownerQty: 118_400,
    takeoffQty: 128_512.25,
    materialRate: 1284.125,
    needsReview: true,
  }));
  await launchApp(page);
  await seedProject(
    page,
    buildProject((draft) => addLineItems(draft, { lines })),
  );
  await tapTab(page, 'Estimate');
  await captureScreen(page, 'estimate-long', { isMainScreen: true });
  await page.getByPlaceholder('Search lines').fill('manhole');
  await captureScreen(page, 'estimate-no-match');
  await tapButton(page, 'History');
  await captureScreen(page, 'estimate-history-empty');
  await openRoute(page, 'ProductionReview');
  await captureScreen(page, 'estimate-production-empty');
  await openRoute(page, 'RefreshQuantities');
  await captureScreen(page, 'estimate-refresh-empty');
  await openRoute(page, 'AddTakeoffLines');
  await captureScreen(page, 'estimate-add-takeoffs-empty');
});

test('linking a takeoff to an owner item', async ({ page }) => {
  await launchApp(page);
  await seedProject(
    page,
    buildSampleProject((draft) => {
      addSewerTakeoffs(draft);
      addLineItems(draft, {
        lines: [{ description: '8" PVC sewer main', unit: 'LF', ownerQty: 1000 }],
      });
    }),
  );
  await openRoute(page, 'AddTakeoffLines');
  await captureScreen(page, 'estimate-link-takeoffs', { isMainScreen: true });
  await page.getByRole('button', { name: /^Link/ }).first().tap();
  await captureScreen(page, 'estimate-choose-line');
});

test('starting an estimate', async ({ page }) => {
  await launchApp(page);
  await tapTab(page, 'Estimate');
  await captureScreen(page, 'estimate-no-project');
  await seedProject(page, buildSampleProject(addSewerTakeoffs));
  await captureScreen(page, 'estimate-empty');
  await page.getByRole('button', { name: /From takeoffs/ }).tap();
  await captureScreen(page, 'estimate-add-takeoffs');
  await openRoute(page, 'NewLine', { isOwnerItem: true });
  await captureScreen(page, 'estimate-owner-item');
  await tapButton(page, 'Add and next');
  await captureScreen(page, 'estimate-owner-item-error');
});
