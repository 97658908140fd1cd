import { toUtilityPlanPoint } from '../../dev/sample/drawUtilityPlan';
import { listCurrentMeasurements } from '../../store/measurements/selectors';
import { createRollPlot } from '../../store/rollPlots/commands';
import { listRollPlots } from '../../store/rollPlots/selectors';
import { buildSampleProject } from '../support/buildProject';
import { SEWER_CROP } from '../support/buildRollPlot';
import {
  expect,
  getVisibleText,
  launchApp,
  openRoute,
  readProject,
  seedProject,
  tapButton,
  test,
} from './support/app';
import { dragOnCanvas, sendTouches, tapCanvas, zoomCanvasTo } from './support/canvas';

async function readItems(page) {
  return listRollPlots(await readProject(page))[0].items;
}

async function openSewerSheets(page, routeName) {
  let rollPlotId;
  const project = buildSampleProject((draft) => {
    rollPlotId = createRollPlot(draft, { name: 'Sewer', sheetIds: ['C-301', 'C-302'] });
  });
  await seedProject(page, project);
  await openRoute(page, routeName, { rollPlotId });
}

async function tapZoomedIn(page, [x, y]) {
  await zoomCanvasTo(page, [x - 100, y - 100, x + 100, y + 100]);
  await tapCanvas(page, [x, y]);
}

test.beforeEach(({ page }) => launchApp(page));

test('a pipe run across two joined sheets is stored as one part on each', async ({ page }) => {
  await seedProject(page, buildSampleProject());
  await openRoute(page, 'RollPlots');
  await tapButton(page, 'New roll plot');
  for (const name of [/^C-301/, /^C-302/]) await page.getByRole('checkbox', { name }).tap();
  await tapButton(page, 'Create with 2 sheets');
  await tapButton(page, 'Crop');
  for (const corner of SEWER_CROP) await tapZoomedIn(page, corner);
  await tapButton(page, 'Done');
  await tapButton(page, 'Join');
  await tapZoomedIn(page, toUtilityPlanPoint(0, 8));
  await tapButton(page, 'Next');
  await tapZoomedIn(page, toUtilityPlanPoint(500, 8));
  await tapButton(page, 'Join');
  await tapButton(page, 'Done');

  await tapButton(page, 'Pipe run');
  for (const stationFt of [400, 560]) await tapZoomedIn(page, toUtilityPlanPoint(stationFt, -70));
  await tapButton(page, 'Done');

  await expect(getVisibleText(page, 'Pipe run saved.')).toBeVisible();
  expect(listCurrentMeasurements(await readProject(page))).toMatchObject([
    { sheetId: 'C-301', computedQty: expect.closeTo(100, 0) },
    { sheetId: 'C-302', computedQty: expect.closeTo(60, 0) },
  ]);
});

test('dragging a sheet sets its edge offsets', async ({ page }) => {
  await openSewerSheets(page, 'RollPlotEditor');

  await dragOnCanvas(page, [3888, 864], [3288, 1264]);

  await expect
    .poll(async () => (await readItems(page))[1])
    .toMatchObject({ offsetX: expect.closeTo(-600, -2), offsetY: expect.closeTo(400, -2) });
});

test('a tap on the position strip moves the view to that sheet', async ({ page }) => {
  await openSewerSheets(page, 'RollPlot');
  await zoomCanvasTo(page, [0, 0, 500, 500]);
  const strip = page.getByRole('slider', { name: 'Position on the roll plot' });
  await expect(strip).toHaveAttribute('aria-valuetext', 'C-301');
  const { width, height } = await strip.boundingBox();

  await strip.tap({ position: { x: width * 0.65, y: height / 2 } });

  await expect(strip).toHaveAttribute('aria-valuetext', 'C-302');
});

test('dragging a row reorders the sheets', async ({ page }) => {
  await openSewerSheets(page, 'RollPlotOrder');
  const handle = page.getByTestId('dragHandle-C-301');
  await handle.tap({ trial: true });
  const { x, y, height } = await handle.boundingBox();

  await sendTouches(
    page,
    [0, 0.2, 0.5, 0.8, 1, 1.1, 1.2].map((rowCount) => [[x + 20, y + height * (0.5 + rowCount)]]),
    { holdMs: 400, beforeRelease: () => page.waitForTimeout(300) },
  );

  await expect
    .poll(async () => (await readItems(page)).map(({ sheetId }) => sheetId))
    .toEqual(['C-302', 'C-301']);
});
