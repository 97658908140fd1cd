import { toFloorPlanPoint } from '../../dev/sample/drawFloorPlan';
import { getBoxCorners } from '../../lib/geometry/points';
import { addLineItems } from '../../store/estimate/commands';
import { addGroup } from '../../store/groups/commands';
import { addCallout } from '../../store/measurements/calloutCommands';
import { addMeasurement } from '../../store/measurements/commands';
import { expect, launchApp, openRoute, seedProject, tapButton, test } from '../e2e/support/app';
import { dragOnCanvas, readCanvasView, tapCanvas, zoomCanvasTo } from '../e2e/support/canvas';
import { buildSampleProject, insertSheet } from '../support/buildProject';
import { captureScreen } from './captureScreen';

const toPoints = (pointsFt) => pointsFt.map(([x, y]) => toFloorPlanPoint(x, y));
const toRoom = (boxFt) => ({ type: 'area', points: toPoints(getBoxCorners(boxFt)) });
const OFFICES_BOX = [...toFloorPlanPoint(-2, -8), ...toFloorPlanPoint(33, 40)];

const project = buildSampleProject((draft) => {
  const [carpet, tile, drains, sewer] = [
    'Carpet tile',
    'Ceramic tile',
    'Floor drains',
    'Sanitary',
  ].map((name) => addGroup(draft, { name }));
  const addToPlan = (fields) => addMeasurement(draft, { sheetId: 'A-101', ...fields });
  addToPlan({ id: 'office', label: 'Office', groupId: carpet, ...toRoom([0.5, 0.5, 16, 16]) });
  addToPlan({ groupId: carpet, source: 'ai', ...toRoom([16.5, 0.5, 30, 16]) });
  addToPlan({ groupId: tile, ...toRoom([18.5, 22.5, 30, 34]) });
  const drainPoints = toPoints([
    [42, 14],
    [60, 14],
    [42, 34],
    [60, 34],
  ]);
  addToPlan({ type: 'count', stamp: 'triangle', groupId: drains, points: drainPoints });
  addToPlan({
    id: 'sewer',
    type: 'pipe',
    groupId: sewer,
    points: toPoints([
      [60, 24],
      [42, 24],
      [36, 30],
      [36, 54],
    ]),
    pipe: {
      diameterFt: 1 / 3,
      vertices: [
        { rimFt: 100, invertFt: 98 },
        {},
        {},
        { isStructure: true, rimFt: 99.5, invertFt: 97 },
      ],
    },
  });
  const [leaderPoint, point] = toPoints([
    [2.5, 36],
    [11, 41],
  ]);
  addCallout(draft, { sheetId: 'A-101', leaderPoint, point, text: 'Casework by owner' });
  addLineItems(draft, {
    lines: [
      {
        description: 'Carpet tile',
        unit: 'SY',
        takeoffQty: 49.94,
        quantityMode: 'takeoff',
        quantitySources: [{ kind: 'group', id: carpet }],
      },
    ],
  });
  insertSheet(draft, { id: 'reissued', name: 'C-302', pageIndex: 3, supersedesSheetId: 'C-302' });
});

async function openViewer(page, params) {
  await launchApp(page);
  await seedProject(page, project);
  await openRoute(page, 'SheetViewer', params);
  await readCanvasView(page);
}

test('drawing', async ({ page }) => {
  await openViewer(page, { sheetId: 'A-101' });
  await zoomCanvasTo(page, OFFICES_BOX);
  await tapButton(page, 'Area');
  for (const point of toPoints([
    [0.5, 22.5],
    [0.5, 34],
    [18, 34],
  ]))
    await tapCanvas(page, point);
  await dragOnCanvas(
    page,
    ...toPoints([
      [15, 26],
      [18, 22.5],
    ]),
    {
      holdMs: 600,
      beforeRelease: () => captureScreen(page, 'viewer-magnifier'),
    },
  );
  await captureScreen(page, 'viewer-drawing', { isMainScreen: true });
});

test('editor', async ({ page }) => {
  await openViewer(page, { sheetId: 'A-101', measurementId: 'office' });
  await captureScreen(page, 'viewer-editor', { isMainScreen: true });
  await tapButton(page, 'Calculate the override');
  await captureScreen(page, 'viewer-calculator');
  await tapButton(page, 'Close');
  await tapButton(page, 'Edit points');
  await tapCanvas(page, toFloorPlanPoint(16, 16));
  await captureScreen(page, 'viewer-edit-points');
});

test('pipe run', async ({ page }) => {
  await openViewer(page, { sheetId: 'A-101', measurementId: 'sewer' });
  await page.getByRole('button', { name: /^Point 4/ }).tap();
  await page.getByRole('textbox', { name: 'Invert' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'viewer-pipe', { isMainScreen: true });
});

test('legend and menu', async ({ page }) => {
  await openViewer(page, { sheetId: 'A-101' });
  await tapButton(page, 'More');
  await captureScreen(page, 'viewer-more');
  await tapButton(page, 'Close');
  await tapButton(page, 'Legend');
  await page.getByRole('button', { name: /^Carpet tile/ }).tap();
  await captureScreen(page, 'viewer-legend', { isMainScreen: true });
  await tapButton(page, 'Edit name and color');
  await captureScreen(page, 'viewer-group');
});

test('notes and the sheet picker', async ({ page }) => {
  await openViewer(page, { sheetId: 'A-101' });
  await tapButton(page, 'Legend');
  await tapButton(page, 'Casework by owner');
  await captureScreen(page, 'viewer-callout');
  await tapButton(page, 'Close');
  await page.getByRole('button', { name: /^A-101/ }).tap();
  await captureScreen(page, 'viewer-sheets');
});

test('sheets that cannot be measured', async ({ page }) => {
  await openViewer(page, { sheetId: 'C-302' });
  await captureScreen(page, 'viewer-superseded');
  await tapButton(page, 'Open newer');
  await expect(page.getByText('Calibrate this sheet before measuring.')).toBeVisible();
  await readCanvasView(page);
  await captureScreen(page, 'viewer-uncalibrated');
});
