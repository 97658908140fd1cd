import { addModelElements } from '../../store/model3d/commands';
import { buildModelProject } from '../support/buildModelProject';
import {
  expect,
  fillField,
  getVisibleText,
  launchApp,
  openRoute,
  seedProject,
  tapButton,
  test,
  waitForBottomSheet,
} from './support/app';

async function openModel(page, populate) {
  await launchApp(page);
  await seedProject(page, buildModelProject(populate));
  await openRoute(page, 'Model');
}

function addOfficeWall(draft) {
  addModelElements(draft, {
    measurementIds: ['Office wall'],
    sizes: { height: 9, thickness: 0.5 },
  });
}

async function saveVersion(page) {
  await tapButton(page, 'Save version');
  await tapButton(page, 'Save');
}

test('a wall is built, edited, and compared between two versions', async ({ page }) => {
  await openModel(page);
  await tapButton(page, 'Add from takeoffs');
  await page.getByRole('button', { name: /^Partitions/ }).tap();
  await page.getByRole('button', { name: 'Add 2 walls' }).waitFor();
  await waitForBottomSheet(page);
  await tapButton(page, 'Add 2 walls');
  await saveVersion(page);

  await page.getByRole('button', { name: /^Office wall/ }).tap();
  await expect(getVisibleText(page, '4.00 CY')).toBeVisible();
  await fillField(page, 'Height', `10'`);
  await tapButton(page, 'Close');
  await saveVersion(page);
  await tapButton(page, 'Compare or restore versions');
  await tapButton(page, 'Compare');

  await expect(getVisibleText(page, 'Version 1 → Version 2')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Office wall/ })).toContainText(
    '+24 sq ft · +0.44 CY',
  );
});

test('a tap on the model selects the element under it', async ({ page }) => {
  await openModel(page, addOfficeWall);
  await expect(page.getByRole('img', { name: '3D model' }).locator('canvas')).toBeVisible();

  await page.getByRole('img', { name: '3D model' }).tap();

  await expect(page.getByRole('dialog', { name: 'Office wall' })).toBeVisible();
});

test('an element becomes an estimate line from its editor', async ({ page }) => {
  await openModel(page, addOfficeWall);
  await page.getByRole('button', { name: /^Office wall/ }).tap();

  await tapButton(page, 'New line');

  await expect(page.getByRole('button', { name: 'From codebook' })).toBeVisible();
  await expect(getVisibleText(page, '216 SF').last()).toBeVisible();
});
