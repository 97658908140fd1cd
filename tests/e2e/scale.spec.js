import { createSamplePlanSet } from '../../dev/sample/createSamplePlanSet';
import { buildSampleProject, insertSheet } from '../support/buildProject';
import {
  expect,
  launchApp,
  openRoute,
  readProject,
  seedProject,
  tapButton,
  test,
} from './support/app';
import { enterSpan } from './support/calibrate';
import { dragOnCanvas, tapCanvas } from './support/canvas';
import { createDetailSheet, createHalfSizeCopy, openCalibrateOnFile } from './support/scalePlans';

const UTILITY_PAGE_INDEX = 2;

async function readCalibratedSheet(page) {
  await expect(page.getByText(/^Scale set to/)).toBeVisible();
  return (await readProject(page)).sheets['S-1'];
}

test('a half-size print takes the scale of its dimensions, with adjustable regions', async ({
  page,
}) => {
  await openCalibrateOnFile(
    page,
    'details.pdf',
    await createHalfSizeCopy(await createDetailSheet()),
  );
  await expect(page.getByText('Matches 3 dimensions on this sheet')).toBeVisible();
  await tapButton(page, 'Use this scale');

  await tapButton(page, 'Add region');
  await tapCanvas(page, [100, 60]);
  await tapCanvas(page, [400, 220]);
  await dragOnCanvas(page, [400, 220], [550, 220]);
  await tapButton(page, 'Confirm 3 regions');

  const sheet = await readCalibratedSheet(page);
  expect(sheet.scaleFtPerPx).toBeCloseTo(2 / 9, 9);
  expect(sheet.scaleCheckedAt).not.toBeNull();
  expect(sheet.scaleRegions.slice(0, 2)).toMatchObject([
    { name: '1 FOOTING DETAIL', scaleFtPerPx: 2 / 54 },
    { name: '1 PIER DETAIL', scaleFtPerPx: 2 / 54 },
  ]);
  expect(Math.abs(sheet.scaleRegions[2].box[2] - 550)).toBeLessThan(10);
});

test('a two-tap check replaces the printed scale of a reduced print', async ({ page }) => {
  await openCalibrateOnFile(
    page,
    'plans.pdf',
    await createHalfSizeCopy(await createSamplePlanSet()),
    UTILITY_PAGE_INDEX,
  );
  await tapButton(page, 'Check with two taps');

  // The taps snap to the corners of the border, 1,251 px apart: 695 ft at 1" = 40'.
  await enterSpan(page, { start: [34, 24], end: [1272, 24], distance: '695' });
  await tapButton(page, 'Use measured scale');

  expect((await readCalibratedSheet(page)).scaleFtPerPx).toBeCloseTo(40 / 72, 5);
});

test('a scale goes only to the other sheets that support it', async ({ page }) => {
  await launchApp(page);
  await seedProject(
    page,
    buildSampleProject((draft) => {
      insertSheet(draft, { name: 'A-102', pageIndex: 1 });
      insertSheet(draft, { name: 'C-303', pageIndex: UTILITY_PAGE_INDEX });
    }),
  );
  await openRoute(page, 'Calibrate', { sheetId: 'A-101' });
  await page.getByRole('checkbox', { name: 'Then apply to other sheets' }).tap();
  await tapButton(page, 'Use this scale');

  await tapButton(page, 'Check 3 sheets');
  await tapButton(page, 'Apply to 1 sheet');

  const { sheets } = await readProject(page);
  expect(['G-001', 'A-102', 'C-303'].map((name) => sheets[name].scaleFtPerPx)).toEqual([
    null,
    1 / 18,
    null,
  ]);
});
