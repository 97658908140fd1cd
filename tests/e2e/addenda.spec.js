import { listCurrentMeasurements } from '../../store/measurements/selectors';
import { listCurrentSheets } from '../../store/sheets/selectors';
import { createAddendumFile, createRotatedFile } from '../support/revisedPlans';
import {
  applyAddendum,
  buildPricedProject,
  importAddendum,
  markRotatedCorners,
  REVIEWED_AT,
} from './support/addenda';
import {
  expect,
  getVisibleText,
  launchApp,
  openRoute,
  readProject,
  restartApp,
  seedProject,
  tapButton,
  test,
} from './support/app';

const findTakeoff = (project, label) =>
  listCurrentMeasurements(project).find((measurement) => measurement.label === label);

async function openAddenda(page) {
  const project = buildPricedProject();
  await launchApp(page);
  await seedProject(page, project);
  await openRoute(page, 'Addenda');
  return project;
}

test('a shifted addendum is imported, compared, and undone after a restart', async ({ page }) => {
  const original = await openAddenda(page);

  await test.step('pages are paired by sheet number and do not count yet', async () => {
    await importAddendum(page, await createAddendumFile([20, 12]));
    await expect(getVisibleText(page, 'Replaces A-101')).toBeVisible();
    await expect(getVisibleText(page, 'New sheet')).toBeVisible();
    expect((await readProject(page)).sheets).toEqual(original.sheets);
  });

  await test.step('takeoffs follow the shift, and only the changed one needs review', async () => {
    await applyAddendum(page);
    const project = await readProject(page);
    const wall = findTakeoff(project, 'West wall');
    expect(listCurrentSheets(project).map(({ name }) => name)).toEqual([
      'G-001',
      'A-101',
      'C-301',
      'C-302',
      'A-501',
    ]);
    expect(wall).toMatchObject({ computedQty: 48, reviewedAt: REVIEWED_AT });
    expect(wall.points[0]).toEqual([expect.closeTo(380, 0), expect.closeTo(372, 0)]);
    expect(findTakeoff(project, 'Conduit').reviewedAt).toBeNull();
  });

  await test.step('stepping through the regions marks them viewed', async () => {
    await getVisibleText(page, '3 changes to view').tap();
    for (const name of ['Step through', 'Next', 'Next', 'Done']) await tapButton(page, name);
    await expect(getVisibleText(page, '3 changes viewed')).toBeVisible();
  });

  await test.step('undo restores the sheets, takeoffs and lines', async () => {
    await restartApp(page);
    await page.evaluate(
      (id) => globalThis.tallyrod.projectStore.actions.openProject(id),
      original.info.id,
    );
    await openRoute(page, 'Addenda');
    await tapButton(page, 'Actions for Addendum 1');
    await tapButton(page, 'Undo addendum');
    await expect(getVisibleText(page, 'Undo Addendum 1?')).toBeVisible();
    await page
      .locator('[aria-modal="true"]')
      .getByRole('button', { name: 'Undo addendum' })
      .last()
      .tap();
    await expect(getVisibleText(page, '2 imported sheets not applied yet')).toBeVisible();
    const project = await readProject(page);
    expect(project.sheets).toEqual(original.sheets);
    expect(project.lineItems).toEqual(original.lineItems);
    expect(listCurrentMeasurements(project)).toEqual(listCurrentMeasurements(original));
  });
});

test('a rotated sheet is applied after a two-point alignment', async ({ page }) => {
  await openAddenda(page);
  await importAddendum(page, await createRotatedFile());
  await applyAddendum(page, 'Not applied yet. Check the sheets that are not aligned.');

  await tapButton(page, 'Align');
  await markRotatedCorners(page);
  await tapButton(page, 'Align');
  await expect(page.getByText(/changes to view/)).toBeVisible({ timeout: 60_000 });
  await applyAddendum(page);

  const wall = findTakeoff(await readProject(page), 'West wall');
  expect(wall.computedQty).toBeCloseTo(48);
  expect(wall.points.flat().map((value) => Math.round(value / 4) * 4)).toEqual([
    1368, 360, 504, 360,
  ]);
});
