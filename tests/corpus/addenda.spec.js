import fs from 'node:fs';
import { addMeasurement } from '../../store/measurements/commands';
import { listCurrentMeasurements } from '../../store/measurements/selectors';
import { listCurrentSheets } from '../../store/sheets/selectors';
import { applyAddendum, comparePages, importAddendum, REVIEWED_AT } from '../e2e/support/addenda';
import { expect, launchApp, openRoute, readProject, seedProject, test } from '../e2e/support/app';
import { storePlan } from '../e2e/support/engine';
import { buildProject, insertSheet } from '../support/buildProject';
import { getPlanPath, readExpectedValues } from '../support/corpus';
import { shiftPlan } from '../support/revisedPlans';

const MAX_REGION_COUNT = 12;
const MIN_INTERSECTION_OVER_UNION = 0.7;
const PLAN_PX_PER_FT = 13.5;
const DETAIL_PX_PER_FT = 27;
const NORTH_WALL = [
  [1200, 303],
  [1740, 303],
];
const EAST_WALL = [
  [1750, 600],
  [1750, 1140],
];

const getArea = ([minX, minY, maxX, maxY]) => Math.max(0, maxX - minX) * Math.max(0, maxY - minY);

function computeIntersectionOverUnion(first, second) {
  const sharedArea = getArea(
    first.map((value, index) => (index < 2 ? Math.max : Math.min)(value, second[index])),
  );
  return sharedArea / (getArea(first) + getArea(second) - sharedArea);
}

async function storeOriginal(page) {
  const [revision] = readExpectedValues().revisionChanges;
  const bytes = fs.readFileSync(getPlanPath(revision.oldFile));
  await launchApp(page);
  const [sheet] = await storePlan(page, revision.oldFile, bytes);
  return { ...revision, bytes, sheet };
}

test('a sheet has no changes against itself or a copy shifted by 20 px', async ({ page }) => {
  const { bytes, sheet } = await storeOriginal(page);
  const [shiftedSheet] = await storePlan(page, 'shifted.pdf', await shiftPlan(bytes, [20, 20]));

  const same = await comparePages(page, sheet, sheet);
  const shifted = await comparePages(page, sheet, shiftedSheet);

  expect([same.regions, shifted.regions]).toEqual([[], []]);
  expect(shifted.matrix.slice(4)).toEqual([expect.closeTo(20, 0), expect.closeTo(20, 0)]);
});

test('Albany A-100 is replaced by its addendum', async ({ page }) => {
  const { sheet, newFile, approximateBoxes } = await storeOriginal(page);
  await seedProject(
    page,
    buildProject((draft) => {
      const sheetId = insertSheet(draft, {
        ...sheet,
        name: 'A-100',
        scaleFtPerPx: 1 / PLAN_PX_PER_FT,
      });
      for (const points of [NORTH_WALL, EAST_WALL])
        addMeasurement(draft, { sheetId, type: 'length', points, reviewedAt: REVIEWED_AT });
    }),
  );
  await openRoute(page, 'Addenda');
  await importAddendum(page, getPlanPath(newFile));
  await applyAddendum(page, 'Addendum 2 applied');
  const project = await readProject(page);

  await test.step('the expected changes are among the regions', () => {
    const [{ regions }] = Object.values(project.comparisons);
    expect(regions.length).toBeLessThanOrEqual(MAX_REGION_COUNT);
    for (const expectedBox of approximateBoxes)
      expect(
        Math.max(...regions.map(({ box }) => computeIntersectionOverUnion(box, expectedBox))),
      ).toBeGreaterThan(MIN_INTERSECTION_OVER_UNION);
  });

  await test.step('only the wall with the new callout loses its review', () => {
    expect(listCurrentMeasurements(project)).toMatchObject([
      { computedQty: expect.closeTo(40, 9), reviewedAt: REVIEWED_AT },
      { computedQty: expect.closeTo(40, 9), reviewedAt: null },
    ]);
  });

  await test.step('the new detail gets a region at its own scale', () => {
    expect(listCurrentSheets(project)).toMatchObject([
      {
        supersedesSheetId: 'A-100',
        scaleCheckedAt: expect.any(String),
        scaleRegions: [{ scaleFtPerPx: expect.closeTo(1 / DETAIL_PX_PER_FT, 6) }],
      },
    ]);
  });
});
