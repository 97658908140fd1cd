import { SHEET_SIZE } from '../../../dev/sample/createPen';
import { toFloorPlanPoint } from '../../../dev/sample/drawFloorPlan';
import { addLineItems } from '../../../store/estimate/commands';
import { addMeasurement } from '../../../store/measurements/commands';
import { buildSampleProject } from '../../support/buildProject';
import { chooseFiles, expect, getVisibleText, tapButton } from './app';
import { tapCanvas, zoomCanvasTo } from './canvas';
import { requestEngine } from './engine';

export const REVIEWED_AT = '2027-01-05T15:00:00.000Z';
const COMPARE_TIMEOUT = { timeout: 60_000 };

/** Two reviewed lengths on A-101, each with a line. The addendum's partition crosses only "Conduit". */
export function buildPricedProject() {
  return buildSampleProject((draft) => {
    const addLength = (label, ...points) =>
      addMeasurement(draft, {
        label,
        sheetId: 'A-101',
        type: 'length',
        reviewedAt: REVIEWED_AT,
        points: points.map(([x, y]) => toFloorPlanPoint(x, y)),
      });
    const createLine = (description, takeoffQty, id) => ({
      description,
      takeoffQty,
      unit: 'LF',
      materialRate: 12,
      quantityMode: 'takeoff',
      quantitySources: [{ kind: 'measurement', id }],
    });
    addLineItems(draft, {
      source: 'takeoff',
      lines: [
        createLine('West wall', 48, addLength('West wall', [0, 0], [0, 48])),
        createLine('Conduit', 30, addLength('Conduit', [35, 8], [65, 8])),
      ],
    });
  });
}

/** Starts on the Addenda screen and ends on the screen that confirms the pairs. */
export async function importAddendum(page, file) {
  await tapButton(page, 'Import addendum');
  await chooseFiles(page, () => tapButton(page, 'Choose files'), [file]);
  await expect(getVisibleText(page, 'Confirm sheets')).toBeVisible(COMPARE_TIMEOUT);
}

/** Applies the pending pages under the suggested name, and waits for expectedToast. */
export async function applyAddendum(page, expectedToast = 'Addendum 1 applied') {
  await tapButton(page, 'Apply addendum');
  await tapButton(page, 'Apply');
  await expect(getVisibleText(page, expectedToast)).toBeVisible(COMPARE_TIMEOUT);
}

/** Marks two corners of the building on the current sheet and on createRotatedFile's sheet. */
export async function markRotatedCorners(page) {
  const corners = [toFloorPlanPoint(0, 0), toFloorPlanPoint(72, 48)];
  const tapCorners = async (points) => {
    for (const [x, y] of points) {
      await zoomCanvasTo(page, [x - 30, y - 30, x + 30, y + 30]);
      await tapCanvas(page, [x, y]);
    }
  };
  await tapCorners(corners);
  await tapButton(page, 'Next');
  await tapCorners(corners.map(([x, y]) => [SHEET_SIZE[1] - y, x]));
}

/** Resolves to the engine's comparison of two results of storePlan. */
export async function comparePages(page, previousSheet, sheet) {
  const source = await page.evaluate(
    (target) => globalThis.tallyrod.services.sheetDocuments.getSource(target),
    previousSheet,
  );
  return requestEngine(page, 'comparePages', sheet, {
    previous: { source, pageIndex: previousSheet.pageIndex },
  });
}
