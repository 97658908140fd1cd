import { createSamplePlanSet, SAMPLE_FILE_NAME } from '../../dev/sample/createSamplePlanSet';
import { toFloorPlanPoint } from '../../dev/sample/drawFloorPlan';
import { toUtilityPlanPoint } from '../../dev/sample/drawUtilityPlan';
import {
  captureSharedFile,
  chooseFiles,
  expect,
  fillField,
  getVisibleText,
  restartApp,
  tapButton,
  tapTab,
  test,
  waitForApp,
} from './support/app';

import { tapCanvas, zoomCanvasTo } from './support/canvas';
import { enterMapPoint } from './support/map';
import { tapPoints } from './support/takeoff';

// Each test bids one job from a fresh install, through the screens only.

const OWNER_SCHEDULE = [
  'Item,Description,Unit,Quantity',
  ',Sanitary sewer,,',
  '1,Mobilization,LS,1',
  '2,PVC main,LF,230',
  '3,Trench excavation,CY,190',
  '4,Manhole,EA,2',
].join('\r\n');
/** 250 ft apart, and 5.75 ft and 7.65 ft deep. */
const MANHOLES = [
  { point: toUtilityPlanPoint(50, 8), rim: '190.20', invert: '184.45', coordinates: '40, -100' },
  {
    point: toUtilityPlanPoint(300, 8),
    rim: '191.10',
    invert: '183.45',
    coordinates: '40, -99.999108',
  },
];
/** A house corner, 30 ft east and 112 ft north of the first manhole. */
const CHECK_POINT = { point: toUtilityPlanPoint(80, -104), coordinates: '40.0003074, -99.999893' };
const QUOTES = [
  { vendorName: 'Ridge Supply', source: 'Email', pipeRate: '38.10', manholeRate: '3,000' },
  { vendorName: 'Valley Pipe', source: 'Q-2291', pipeRate: '36.50', manholeRate: '3,150' },
];
const MANHOLE_POINTS = MANHOLES.map(({ point }) => point);

const tapRow = (page, name) => page.getByRole('button', { name }).tap();
const tapRadio = (page, name) => page.getByRole('radio', { name }).tap();
const tapCheckbox = (page, name) => page.getByRole('checkbox', { name }).first().tap();
const toFloorPlanPoints = (...pointsFt) => pointsFt.map(([x, y]) => toFloorPlanPoint(x, y));
const expectBidTotal = (page, text) => expect(page.getByTestId('bid-total')).toHaveText(text);

async function chooseFile(page, buttonName, name, mimeType, content) {
  await chooseFiles(page, () => tapButton(page, buttonName), {
    name,
    mimeType,
    buffer: Buffer.from(content),
  });
}

/** Resolves to the shared text. In the browser preview, a PDF is shared as its HTML. */
async function exportReport(page, reportAndFormat) {
  const { bytes } = await captureSharedFile(page, () =>
    tapButton(page, `Share ${reportAndFormat}`),
  );
  return bytes.toString();
}

/** Creates a project with the sample plans, and opens Calibrate on one sheet. */
async function startJob(page, projectName, sheetName) {
  await page.goto('/');
  await waitForApp(page);
  await tapButton(page, 'Continue without an account');
  await tapButton(page, 'Create');
  await fillField(page, 'Project name', projectName);
  await tapButton(page, 'Create project');
  await tapButton(page, 'Import plans');
  await chooseFile(
    page,
    'Choose files',
    SAMPLE_FILE_NAME,
    'application/pdf',
    await createSamplePlanSet(),
  );
  await tapButton(page, `Open sheet ${sheetName}`);
  await page.getByRole('button', { name: 'Calibrate' }).first().tap();
}

async function selectToolWithNewGroup(page, toolLabel, groupName) {
  await tapButton(page, toolLabel);
  await tapRow(page, /^Group:/);
  await tapRow(page, 'New group');
  await fillField(page, 'Name', groupName);
  await tapButton(page, 'Create');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Snap data loads in the background, so snapped points would depend on timing. */
const disableSnapping = (page) => page.getByRole('switch', { name: /^Snap/ }).tap();

/** Zooms in first, so that the tap cannot snap to a neighboring line. */
async function tapZoomedIn(page, [x, y]) {
  await zoomCanvasTo(page, [x - 20, y - 20, x + 20, y + 20]);
  await tapCanvas(page, [x, y]);
}

/** Waits for the editor's slide to end, because it cannot be scrolled until then. */
async function openMeasurementEditor(page, point) {
  await tapCanvas(page, point);
  const lastRow = page.getByRole('button', { name: 'Edit points' });
  await expect(lastRow).toBeInViewport({ ratio: 1 });
  await lastRow.tap({ trial: true });
}

/** The first Done saves the shape, and the second leaves the tool. */
async function finishDrawing(page) {
  await tapButton(page, 'Done');
  await tapButton(page, 'Done');
}

test('a site utility job goes from plans and an owner schedule to a bid form', async ({ page }) => {
  await startJob(page, 'Mill Creek sewer', 'C-301');

  await test.step('check the printed scale between the manholes', async () => {
    await tapButton(page, 'Check with two taps');
    for (const point of MANHOLE_POINTS) await tapZoomedIn(page, point);
    await fillField(page, 'Distance', '250');
    await tapButton(page, 'Use this scale');
  });

  await test.step('measure the pipe run and its manholes', async () => {
    await selectToolWithNewGroup(page, 'Pipe run', 'Sewer');
    await disableSnapping(page);
    await tapPoints(page, MANHOLE_POINTS);
    await selectToolWithNewGroup(page, 'Count', 'Manholes');
    await tapPoints(page, MANHOLE_POINTS);
    await finishDrawing(page);
    await openMeasurementEditor(page, toUtilityPlanPoint(175, 8));
    for (const [index, { rim, invert }] of MANHOLES.entries()) {
      await tapRow(page, `Point ${index + 1}`);
      await fillField(page, 'Rim', rim);
      await fillField(page, 'Invert', invert);
    }
    await expect(getVisibleText(page, 'Falls 0.40%')).toBeVisible();
    await tapCheckbox(page, 'Reviewed');
    await tapButton(page, 'Close');
  });

  await test.step('place the sheet on the map', async () => {
    await tapButton(page, 'More');
    await tapRow(page, 'Align on the map');
    await expect(getVisibleText(page, 'Control 1')).toBeVisible();
    for (const { point, coordinates } of MANHOLES) {
      await tapZoomedIn(page, point);
      await enterMapPoint(page, coordinates);
    }
    await tapButton(page, 'Add check point');
    await tapZoomedIn(page, CHECK_POINT.point);
    await enterMapPoint(page, CHECK_POINT.coordinates);
    await expect(page.getByText(/^Check point is [01]\.\d ft off/).first()).toBeVisible();
    await tapButton(page, 'Save');
    await expect(page.getByRole('button', { name: 'Undo placement of C-301' })).toBeVisible();
    await tapButton(page, 'Back');
    await expect(page.getByRole('button', { name: 'Legend' })).toBeVisible();
    await tapButton(page, 'Back');
  });

  await test.step('link the takeoffs to the owner’s items, and price them', async () => {
    await tapTab(page, 'Estimate');
    await tapRow(page, 'Import an owner schedule');
    await chooseFile(page, 'Choose a file', 'Schedule.csv', 'text/csv', OWNER_SCHEDULE);
    await tapButton(page, 'Import 4 items');
    await tapButton(page, 'Review');
    await tapButton(page, 'Link Manholes to a line');
    await tapRow(page, '4 · Manhole');
    await tapButton(page, 'Link Sewer to a line');
    await tapRow(page, '2 · PVC main');
    await tapButton(page, 'Done');

    await tapRow(page, /^1 Mobilization/);
    await fillField(page, 'Equipment', '2500');
    await tapButton(page, 'Next line');
    await tapButton(page, 'Use my takeoff');
    await fillField(page, 'Production', '25');
    await fillField(page, 'Labor', '300');
    await tapButton(page, 'Next line');
    await tapRow(page, 'Link takeoffs');
    await tapCheckbox(page, /^Sewer/);
    await tapButton(page, 'Formula');
    await tapButton(page, 'Formula: None');
    await tapRadio(page, 'Trench excavation');
    await fillField(page, 'Bottom width', '3');
    await tapButton(page, 'Link to this line');
    await fillField(page, 'Equipment', '12');
    await tapButton(page, 'Done');
    // 250 ft × 3 ft × 6.7 ft ÷ 27
    await expect(page.getByRole('button', { name: 'Takeoff 186.11 CY' })).toBeVisible();
  });

  await test.step('compare two quotes, and take the material rates from the lower', async () => {
    await tapTab(page, 'Quotes');
    await tapButton(page, 'Request quotes');
    for (const { vendorName } of QUOTES) {
      await tapButton(page, 'New vendor');
      await fillField(page, 'Name', vendorName);
      await tapButton(page, 'Save vendor');
    }
    await tapButton(page, 'Create 2 drafts');
    for (const { vendorName, source, pipeRate, manholeRate } of QUOTES) {
      await tapRow(page, new RegExp(`^${vendorName}.*Draft`));
      await tapButton(page, 'Record a reply');
      await fillField(page, 'Source', source);
      await fillField(page, 'Rate for PVC main', pipeRate);
      await fillField(page, 'Rate for Manhole', manholeRate);
      await tapButton(page, 'Save reply');
      await expect(page.getByRole('button', { name: 'Add a revised quote' })).toBeVisible();
      await tapButton(page, 'Back');
    }
    await tapRow(page, /^Compare/);
    await tapRadio(page, /^Valley Pipe, \$15,425.00/);
    await tapButton(page, 'Use Valley Pipe in estimate');
    await tapButton(page, 'Use these rates');
  });

  await test.step('add the markup, and clear the checks', async () => {
    await tapTab(page, 'Estimate');
    await tapTab(page, 'Markups');
    await fillField(page, 'Profit %', '10');
    await tapTab(page, 'Checks');
    await tapRow(page, /^2 · PVC main/);
    await tapButton(page, 'Mark checked');
    await tapButton(page, 'Done');
    await tapRow(page, /^Manholes/);
    await tapCheckbox(page, 'Reviewed');
    await tapButton(page, 'Back');
    await expect(getVisibleText(page, '8 of 8 checks done')).toBeVisible();
  });

  await restartApp(page);
  await tapTab(page, 'Estimate');
  // (2,500 + 250 × 36.50 + 10 hours × 300 + 190 × 12 + 2 × 3,150) × 1.1
  await expectBidTotal(page, '$25,525.50');

  await test.step('move the bid form’s difference into mobilization', async () => {
    await tapTab(page, 'Bid form');
    // The form extends $53.35 per LF by the owner's 230 LF, which is 20 LF less.
    await expect(getVisibleText(page, 'The form is $1,067.00 below the estimate.')).toBeVisible();
    await tapButton(page, 'Move difference to: No item');
    await tapRadio(page, /Mobilization/);
  });

  await test.step('export the reports', async () => {
    await tapButton(page, 'Reports');
    // 2,500 × 1.1 + 1,067
    expect(await exportReport(page, 'customer’s bid as PDF')).toContain('$3,817.00');
    expect(await exportReport(page, 'customer’s bid as CSV')).toContain(
      'Base bid total,,,,25525.50',
    );
    expect(await exportReport(page, 'cost report as CSV')).toContain('Direct cost,23205.00');
    expect(await exportReport(page, 'quantity report as CSV')).toContain('LF,250,230,20,Over 5%');
  });
});

test('a building job goes from plans to a bid that a portable copy keeps', async ({ page }) => {
  await startJob(page, 'Mill Creek Shop', 'A-101');
  await tapButton(page, 'Use this scale');

  await test.step('measure a floor, walls and drains, and model the walls', async () => {
    await selectToolWithNewGroup(page, 'Area', 'Carpet');
    await zoomCanvasTo(page, [300, 300, 1720, 1300]);
    await disableSnapping(page);
    await page.getByRole('switch', { name: 'Rectangle' }).tap();
    await tapPoints(page, toFloorPlanPoints([0.5, 0.5], [16, 16]));
    await selectToolWithNewGroup(page, 'Count', 'Floor drains');
    await tapPoints(page, toFloorPlanPoints([42, 14], [60, 14], [42, 34], [60, 34]));
    await selectToolWithNewGroup(page, 'Length', 'Siding');
    await tapPoints(page, toFloorPlanPoints([0, 48], [0, 0], [72, 0]));
    await finishDrawing(page);
    await openMeasurementEditor(page, toFloorPlanPoint(0, 32));
    await tapButton(page, 'Add to 3D');
    await tapButton(page, 'Add 1 wall');
    await expect(getVisibleText(page, '1,080 sq ft').first()).toBeVisible();
    await tapButton(page, 'Back');
  });

  await test.step('add the takeoffs as lines, and price the modeled wall by area', async () => {
    await page.getByRole('link', { name: 'Not in the estimate' }).tap();
    await tapButton(page, 'Select all');
    await tapButton(page, 'Add 3 lines');
    await page.getByRole('link', { name: 'Used in line' }).tap();
    await tapRadio(page, 'From takeoffs');
    await tapCheckbox(page, /^Siding/);
    await tapCheckbox(page, /^Siding \(3D\)/);
    await tapTab(page, 'Formula and unit');
    await fillField(page, 'Unit', 'SF');
    await tapButton(page, 'Use this quantity');
    await fillField(page, 'Material', '2.50');
    await tapButton(page, 'Back');
    await expect(page.getByRole('button', { name: 'Legend' })).toBeVisible();
    await tapButton(page, 'Back');
  });

  await test.step('price the other lines, one from a new codebook rate', async () => {
    await tapTab(page, 'Estimate');
    await tapRow(page, /^\d+ Floor drains/);
    await fillField(page, 'Labor', '150');
    await tapButton(page, 'Done');
    await tapRow(page, /^\d+ Carpet/);
    await tapButton(page, 'From codebook');
    await tapButton(page, 'Add a rate');
    const dialog = page.getByRole('dialog', { name: 'New rate' });
    await fillField(dialog, 'Description', 'Loop pile');
    await fillField(dialog, 'Unit', 'SY');
    await fillField(dialog, 'Rate', '36');
    await tapButton(page, 'Save');
    await tapButton(page, 'Done');
    await tapTab(page, 'Markups');
    await fillField(page, 'Indirect %', '10');
  });

  await test.step('export a portable zip, and open it as a copy', async () => {
    await tapTab(page, 'Projects');
    await tapButton(page, 'Project actions');
    await tapButton(page, 'Export portable folder');
    const { fileName, bytes } = await captureSharedFile(page, () =>
      tapButton(page, 'Share as zip'),
    );
    await tapTab(page, 'Projects');
    await tapRow(page, /^Import.*portable/);
    await chooseFile(page, 'Choose zip', fileName, 'application/zip', bytes);
    await tapButton(page, 'Open project');
    await expect(page.getByRole('button', { name: 'Open sheet A-101' })).toBeVisible();
  });

  await restartApp(page);
  await tapTab(page, 'Estimate');

  await expect(
    page.getByRole('button', { name: /^Estimate.*Mill Creek Shop \(copy\)/ }),
  ).toBeVisible();
  // (240.25 sq ft ÷ 9 × 36 + 120 ft × 9 ft × 2.50 + 4 × 150) × 1.1
  await expectBidTotal(page, '$4,687.10');
});
