import fs from 'node:fs';
import { transformPoint } from '../../lib/geometry/affine';
import { computeDistance, getBoxCorners } from '../../lib/geometry/points';
import { listCurrentMeasurements } from '../../store/measurements/selectors';
import { createRollPlot, cropRollPlotSheet } from '../../store/rollPlots/commands';
import { getRollPlotLayout, listRollPlots } from '../../store/rollPlots/selectors';
import {
  captureSharedFile,
  expect,
  launchApp,
  openRoute,
  readProject,
  seedProject,
  tapButton,
  test,
} from '../e2e/support/app';
import { tapCanvas, zoomCanvasTo } from '../e2e/support/canvas';
import { storePlan } from '../e2e/support/engine';
import { buildProject, insertSheet } from '../support/buildProject';
import { getPlanPath } from '../support/corpus';

const FILE_NAME = 'mo-veterans-home-A102-A105-area-plans.pdf';
const SCALE_FT_PER_PX = 1 / 9;
const FINGER_ERROR = [3, -2];

// The points are in sheet pixels. Corners are end points of the drawing's own wall segments.

/** Each wing, cut along its two match lines. */
// prettier-ignore
const CROPS = {
  A102: [[1243.6, 1604.3], [800, 1160.7], [800, 85], [1903, 85], [1903, 944.9]],
  A103: [[243.2, 1223.2], [900, 566.4], [1900, 566.4], [1900, 1600], [620, 1600]],
  A104: getBoxCorners([479.5, 436.6, 1900, 1620]),
  A105: getBoxCorners([250, 165, 1703, 1620]),
};

/** The two corners that are tapped on a sheet and on the sheet before it. */
// prettier-ignore
const JOINS = [
  { name: 'A103', points: [[233.9, 791.5], [467.5, 1222.4]], targetPoints: [[1234.3, 1172.6], [1468, 1603.6]] },
  { name: 'A104', points: [[461.2, 442.6], [637.7, 530.8]], targetPoints: [[225.5, 1214.5], [288.5, 1401.5]] },
  { name: 'A105', points: [[1666.2, 152.6], [1796.4, 993.4]], targetPoints: [[442.7, 424.2], [572.9, 1265]] },
];

/** Corners on two sheets that no join uses. A105 and A102 are never joined to each other. */
// prettier-ignore
const SHARED_CORNERS = [
  { A103: [668.4, 1118], A102: [1668.8, 1499.3] },
  { A103: [231.2, 1177.8], A102: [1231.7, 1558.9] },
  { A104: [637.7, 416.3], A103: [369.4, 1320.5] },
  { A104: [517.9, 424.3], A103: [279, 1241.5] },
  { A105: [1741.4, 367.7], A104: [517.9, 639.4] },
  { A105: [1684.7, 957.8], A104: [461.2, 1229.4] },
  { A105: [1542.7, 141.4], A102: [1147, 1474.2] },
  { A105: [1542.7, 281], A102: [1048.2, 1573] },
];

async function tapCorner(page, [x, y]) {
  await zoomCanvasTo(page, [x - 25, y - 25, x + 25, y + 25]);
  await tapCanvas(page, [x, y], FINGER_ERROR);
}

test('the four veterans home sheets join into one plan that measures true', async ({ page }) => {
  await launchApp(page);
  const pages = await storePlan(page, FILE_NAME, fs.readFileSync(getPlanPath(FILE_NAME)));
  let rollPlotId;
  const project = buildProject((draft) => {
    const sheetIds = Object.keys(CROPS).map((name, index) =>
      insertSheet(draft, { ...pages[index], name, scaleFtPerPx: SCALE_FT_PER_PX }),
    );
    rollPlotId = createRollPlot(draft, { name: 'First floor', sheetIds });
    for (const sheetId of sheetIds)
      cropRollPlotSheet(draft, { rollPlotId, sheetId, points: CROPS[sheetId] });
  });
  await seedProject(page, project);

  for (const { name, points, targetPoints } of JOINS) {
    await openRoute(page, 'RollPlotJoin', { rollPlotId, sheetId: name });
    for (const point of points) await tapCorner(page, point);
    await tapButton(page, 'Next');
    for (const point of targetPoints) await tapCorner(page, point);
    await tapButton(page, 'Join');
    await expect(page.getByTestId('sheetCanvas')).toHaveCount(0);
  }

  const joinedProject = await readProject(page);
  const { layers } = getRollPlotLayout(joinedProject, listRollPlots(joinedProject)[0]);
  const toWorld = ([name, point]) =>
    transformPoint(layers.find(({ sheet }) => sheet.name === name).matrix, point);
  const gapsPx = SHARED_CORNERS.map((corner) =>
    computeDistance(...Object.entries(corner).map(toWorld)),
  );
  expect(Math.max(...gapsPx)).toBeLessThanOrEqual(2);

  // A102 shows both ends of this length, so its own drawing gives the expected value.
  const [start, end] = [[1234.3, 1172.6], SHARED_CORNERS[0].A102];
  await openRoute(page, 'RollPlot', { rollPlotId });
  await tapButton(page, 'Length');
  for (const point of [start, end]) await tapCorner(page, toWorld(['A102', point]));
  await tapButton(page, 'Done');

  const parts = listCurrentMeasurements(await readProject(page));
  const totalFt = parts.reduce((sum, { computedQty }) => sum + computedQty, 0);
  expect(parts.map(({ sheetId }) => sheetId)).toEqual(['A102', 'A103']);
  expect(Math.abs(totalFt / (computeDistance(start, end) * SCALE_FT_PER_PX) - 1)).toBeLessThan(
    0.002,
  );

  await tapButton(page, 'Roll plot actions');
  const { bytes } = await captureSharedFile(page, () => tapButton(page, 'Export PDF'));
  expect(await storePlan(page, 'export.pdf', bytes)).toHaveLength(1);
});
