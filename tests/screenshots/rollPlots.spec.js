import { toUtilityPlanPoint } from '../../dev/sample/drawUtilityPlan';
import { ensureGroup } from '../../store/groups/commands';
import { insertRecord } from '../../store/records';
import { addRollPlotMeasurement } from '../../store/rollPlots/addRollPlotMeasurement';
import { calibrateSheet } from '../../store/scale/commands';
import { launchApp, openRoute, seedProject, tapButton, test } from '../e2e/support/app';
import { readCanvasView, tapCanvas, zoomCanvasTo } from '../e2e/support/canvas';
import { buildProject, buildSampleProject } from '../support/buildProject';
import { insertSewerRollPlot } from '../support/buildRollPlot';
import { captureScreen } from './captureScreen';

const JOIN_BOX = [...toUtilityPlanPoint(350, -150), ...toUtilityPlanPoint(650, 150)];

async function seedRollPlot(page, editProject = () => {}) {
  let rollPlotId;
  const project = buildSampleProject((draft) => {
    rollPlotId = insertSewerRollPlot(draft);
    const addShape = (name, type, stations) =>
      addRollPlotMeasurement(draft, {
        rollPlotId,
        type,
        groupId: ensureGroup(draft, { name }),
        points: stations.map((station) => toUtilityPlanPoint(...station)),
      });
    addShape('Sanitary sewer', 'pipe', [
      [300, 8],
      [620, 8],
    ]);
    addShape('Sod', 'area', [
      [420, -58],
      [600, -58],
      [600, -30],
      [420, -30],
    ]);
    insertRecord(draft, 'callouts', {
      sheetId: 'C-302',
      point: toUtilityPlanPoint(60, 90),
      leaderPoint: toUtilityPlanPoint(120, 8),
      text: 'Drop manhole',
    });
    editProject(draft);
  });
  await launchApp(page);
  await seedProject(page, project);
  return rollPlotId;
}

test('roll plot lists', async ({ page }) => {
  const rollPlotId = await seedRollPlot(page);
  await openRoute(page, 'RollPlots');
  await captureScreen(page, 'roll-plots');
  await tapButton(page, 'Actions for Mill Creek sewer');
  await captureScreen(page, 'roll-plot-menu');
  await tapButton(page, 'Close');
  await openRoute(page, 'RollPlotOrder', { rollPlotId });
  await captureScreen(page, 'roll-plot-order');
  await openRoute(page, 'RollPlotPickSheets');
  for (const name of [/^C-302/, /^C-301/]) await page.getByRole('checkbox', { name }).tap();
  await captureScreen(page, 'roll-plot-new');
  await openRoute(page, 'ExportMarkups');
  await captureScreen(page, 'export-markups');
});

test('no roll plots', async ({ page }) => {
  await launchApp(page);
  await seedProject(page, buildProject());
  await openRoute(page, 'RollPlots');
  await captureScreen(page, 'roll-plots-empty');
  await tapButton(page, 'New roll plot');
  await captureScreen(page, 'roll-plot-no-plans');
});

test('roll plot with a long name and a recalibrated sheet', async ({ page }) => {
  const rollPlotId = await seedRollPlot(page, (draft) => {
    Object.values(draft.rollPlots)[0].name =
      'Mill Creek Road sanitary sewer replacement, stations 0+00 to 10+00';
    calibrateSheet(draft, { sheetId: 'C-302', scaleFtPerPx: 30 / 72 });
  });
  await openRoute(page, 'RollPlot', { rollPlotId });
  await readCanvasView(page);
  await captureScreen(page, 'roll-plot-rescaled');
});

test('roll plot canvas', async ({ page }) => {
  await openRoute(page, 'RollPlot', { rollPlotId: await seedRollPlot(page) });
  await zoomCanvasTo(page, JOIN_BOX);
  await captureScreen(page, 'roll-plot', { isMainScreen: true });
  await zoomCanvasTo(page, JOIN_BOX);
  await tapCanvas(page, toUtilityPlanPoint(540, 8));
  await captureScreen(page, 'roll-plot-takeoff');
  await tapButton(page, 'Close');
  await tapButton(page, 'Length');
  for (const stationFt of [400, 600]) await tapCanvas(page, toUtilityPlanPoint(stationFt, 30));
  await captureScreen(page, 'roll-plot-measuring', { isMainScreen: true });
});

test('roll plot editor', async ({ page }) => {
  await openRoute(page, 'RollPlotEditor', { rollPlotId: await seedRollPlot(page) });
  await readCanvasView(page);
  await captureScreen(page, 'roll-plot-editor', { isMainScreen: true });
  await tapButton(page, 'Position');
  await captureScreen(page, 'roll-plot-position');
  await tapButton(page, 'Close');
  await tapButton(page, 'Crop');
  await readCanvasView(page);
  await captureScreen(page, 'roll-plot-crop');
  await tapButton(page, 'Back');
  await tapButton(page, 'Join');
  await tapCanvas(page, toUtilityPlanPoint(0, 0));
  await captureScreen(page, 'roll-plot-join', { isMainScreen: true });
});
