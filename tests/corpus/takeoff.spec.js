import fs from 'node:fs';
import { computeBoundingBox } from '../../lib/geometry/points';
import { listCurrentMeasurements } from '../../store/measurements/selectors';
import {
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
import { waitForDrawingSnaps } from '../e2e/support/takeoff';
import { buildProject, insertSheet } from '../support/buildProject';
import { getPlanPath, readExpectedValues } from '../support/corpus';

const TAP_ERROR_POINTS = 6;
const TAP_ERROR_DEGREES = [0, 45, 90, 135, 180, 225, 270, 315];
const MAX_RELATIVE_ERROR = 0.002;

/** A note marks a dimension whose end points are approximate. */
const exactDimensions = readExpectedValues().dimensions.filter(({ note }) => !note);

/** Taps off the two ends in opposite directions, so that the errors cannot cancel. */
async function measureWithTapError(page, { start, end }, degrees) {
  const radians = (degrees * Math.PI) / 180;
  const [offsetX, offsetY] = [
    TAP_ERROR_POINTS * Math.cos(radians),
    TAP_ERROR_POINTS * Math.sin(radians),
  ];
  await tapCanvas(page, start, [offsetX, offsetY]);
  await tapCanvas(page, end, [-offsetX, -offsetY]);
  await tapButton(page, 'Done');
  const [{ computedQty }] = listCurrentMeasurements(await readProject(page));
  // The next taps must not snap to this measurement.
  await tapButton(page, 'Undo');
  return computedQty;
}

for (const dimension of exactDimensions) {
  const { file, start, end, expectedFeet, printedPxPerFt } = dimension;

  test(`taps 6 points off a dimension of ${file} measure within 0.2%`, async ({ page }) => {
    await launchApp(page);
    const source = (await storePlan(page, file, fs.readFileSync(getPlanPath(file))))[
      dimension.page - 1
    ];
    await seedProject(
      page,
      buildProject((draft) =>
        insertSheet(draft, { name: 'plan', scaleFtPerPx: 1 / printedPxPerFt, ...source }),
      ),
    );
    await openRoute(page, 'SheetViewer', { sheetId: 'plan' });
    await tapButton(page, 'Length');
    await zoomCanvasTo(page, computeBoundingBox([start, end]));
    await waitForDrawingSnaps(page, source);

    for (const degrees of TAP_ERROR_DEGREES) {
      const feet = await measureWithTapError(page, dimension, degrees);
      expect
        .soft(Math.abs(feet / expectedFeet - 1), `${feet} ft at ${degrees}°`)
        .toBeLessThan(MAX_RELATIVE_ERROR);
    }
  });
}
