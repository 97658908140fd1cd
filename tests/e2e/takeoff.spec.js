import { createSamplePlanSet } from '../../dev/sample/createSamplePlanSet';
import { toFloorPlanPoint } from '../../dev/sample/drawFloorPlan';
import { getBoxCorners } from '../../lib/geometry/points';
import { addMeasurement } from '../../store/measurements/commands';
import { listSheetCallouts, listSheetMeasurements } from '../../store/measurements/selectors';
import { buildProject, buildSampleProject } from '../support/buildProject';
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
  test,
} from './support/app';
import { calibrateByTwoPoints } from './support/calibrate';
import { dragOnCanvas, tapCanvas, zoomCanvasTo } from './support/canvas';
import { getLiveQuantity, tapPoints, waitForDrawingSnaps } from './support/takeoff';

/** A part of the cover sheet with no lines to snap to. */
const BLANK_BOX = [100, 550, 450, 900];
const OFFICE_CORNERS = getBoxCorners([0.5, 0.5, 16, 16]).map(([x, y]) => toFloorPlanPoint(x, y));
/** Shows the office in the upper half of the canvas, above the editor. */
const OFFICE_BOX = [320, 300, 720, 1100];

async function openSheet(page, sheetId, populate) {
  const project = buildSampleProject(populate);
  await launchApp(page);
  await seedProject(page, project);
  await openRoute(page, 'SheetViewer', { sheetId });
  await zoomCanvasTo(page, sheetId === 'A-101' ? OFFICE_BOX : BLANK_BOX);
  return project.sheets[sheetId];
}

/** Calibrates the cover sheet to 100 px = 10 ft through the banner. */
async function openCalibratedCover(page) {
  await openSheet(page, 'G-001');
  await page.getByRole('button', { name: 'Calibrate' }).first().tap();
  await expect(page.getByRole('radio', { name: 'Two points' })).toBeVisible();
  await zoomCanvasTo(page, BLANK_BOX);
  await calibrateByTwoPoints(page, { start: [150, 700], end: [250, 700], distance: '10' });
}

async function openOfficeEditor(page) {
  await openSheet(page, 'A-101', (draft) =>
    addMeasurement(draft, { sheetId: 'A-101', type: 'area', points: OFFICE_CORNERS }),
  );
  await tapCanvas(page, toFloorPlanPoint(8, 12));
  await expect(page.getByRole('heading', { name: '240.3 sq ft' })).toBeVisible();
}

async function countStoredDraftPoints(page) {
  const text = await page.evaluate(() =>
    globalThis.tallyrod.services.keyValueStore.getItem('drawing'),
  );
  return JSON.parse(text)?.value.drafts[0]?.drawing.points.length;
}

const readMeasurements = async (page) => listSheetMeasurements(await readProject(page), 'A-101');

test('acceptance 2: Length is disabled on an imported sheet, and a banner offers Calibrate', async ({
  page,
}) => {
  const planFile = {
    name: 'plans.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(await createSamplePlanSet()),
  };
  await launchApp(page);
  await seedProject(page, buildProject());
  await openRoute(page, 'ProjectHome');
  await tapButton(page, 'Import plans');
  await chooseFiles(page, () => tapButton(page, 'Choose files'), planFile);
  await tapButton(page, 'Open sheet G-001');
  const lengthTool = page.getByRole('button', { name: 'Length' });
  await expect(lengthTool).toBeDisabled();

  await lengthTool.tap({ force: true });

  await expect(getVisibleText(page, 'Calibrate this sheet before measuring.')).toBeVisible();
  await expect(getLiveQuantity(page)).toHaveCount(0);
});

test('acceptance 3: a 250 px line at 100 px = 10 ft shows 25.0 ft', async ({ page }) => {
  await openCalibratedCover(page);

  await tapButton(page, 'Length');
  await tapPoints(page, [
    [150, 650],
    [400, 650],
  ]);
  await tapButton(page, 'Done');

  await expect(getVisibleText(page, 'Saved. Tap to start another')).toBeVisible();
  await expect(getLiveQuantity(page)).toHaveText('25.0 ft');
});

test('acceptance 4: a 100 px square at 100 px = 10 ft shows 100 sq ft', async ({ page }) => {
  await openCalibratedCover(page);

  await tapButton(page, 'Area');
  await tapPoints(page, getBoxCorners([200, 650, 300, 750]));
  await tapButton(page, 'Done');

  await expect(getVisibleText(page, 'Saved. Tap to start another')).toBeVisible();
  await expect(getLiveQuantity(page)).toHaveText('100 sq ft');
});

test('a shape being drawn survives a restart', async ({ page }) => {
  await openSheet(page, 'A-101');
  await tapButton(page, 'Pipe run');
  await tapPoints(page, OFFICE_CORNERS.slice(0, 3));
  await expect.poll(() => countStoredDraftPoints(page)).toBe(3);

  await restartApp(page);
  await expect.poll(() => readProject(page)).not.toBeNull();
  await openRoute(page, 'SheetViewer', { sheetId: 'A-101' });

  await expect(getLiveQuantity(page)).toHaveText('31.0 ft');
});

test('a rectangle snaps to the corners of a room', async ({ page }) => {
  await waitForDrawingSnaps(page, await openSheet(page, 'A-101'));
  await tapButton(page, 'Area');
  await page.getByRole('switch', { name: 'Rectangle' }).tap();

  await tapCanvas(page, OFFICE_CORNERS[0], [5, 5]);
  await tapCanvas(page, OFFICE_CORNERS[2], [-5, -5]);

  await expect
    .poll(() => readMeasurements(page))
    .toMatchObject([{ computedQty: expect.closeTo(15.5 ** 2, 2) }]);
});

test('dragging a vertex changes the quantity', async ({ page }) => {
  await openOfficeEditor(page);

  await dragOnCanvas(page, OFFICE_CORNERS[1], toFloorPlanPoint(10, 4));

  await expect(page.getByRole('heading', { name: '166.6 sq ft' })).toBeVisible();
});

test('a callout is placed with two taps and moved by dragging', async ({ page }) => {
  await openSheet(page, 'G-001');
  await tapButton(page, 'More');
  await page.getByRole('button', { name: /^Callout/ }).tap();
  await expect(getVisibleText(page, 'Tap what the callout points to')).toBeVisible();
  await tapPoints(page, [
    [150, 560],
    [300, 600],
  ]);
  await fillField(page, 'Text', 'Verify in field');
  await tapButton(page, 'Add');

  await tapCanvas(page, [300, 600]);
  await expect(page.getByRole('heading', { name: 'Callout' })).toBeVisible();
  await dragOnCanvas(page, [300, 600], [350, 560]);

  await expect
    .poll(async () => listSheetCallouts(await readProject(page), 'G-001'))
    .toMatchObject([
      {
        text: 'Verify in field',
        point: [expect.closeTo(350, 0), expect.closeTo(560, 0)],
        leaderPoint: [expect.closeTo(150, 0), expect.closeTo(560, 0)],
      },
    ]);
});
