import { addMeasurement } from '../../store/measurements/commands';
import { buildSampleProject } from '../support/buildProject';
import { buildRunPoints, buildSewerEstimate } from '../support/buildSewerEstimate';
import {
  expect,
  fillField,
  getVisibleText,
  launchApp,
  restartApp,
  seedProject,
  tapButton,
  tapTab,
  test,
} from './support/app';

async function openEstimate(page, project) {
  await launchApp(page);
  await seedProject(page, project);
  await tapTab(page, 'Estimate');
}

async function tapRow(page, name) {
  await page.getByRole('button', { name }).tap();
}

test('acceptance 8: a line of 10 at material 5 and labor 2 with 10% indirect totals 77.00', async ({
  page,
}) => {
  await openEstimate(page, buildSampleProject());

  await tapRow(page, /Add a line/);
  await fillField(page, 'Description', 'Silt fence');
  await fillField(page, 'Quantity', '10');
  await fillField(page, 'Unit', 'LF');
  await tapButton(page, 'Add and price');
  await fillField(page, 'Material', '5');
  await fillField(page, 'Labor', '2');
  await tapButton(page, 'Done');
  await tapTab(page, 'Markups');
  await fillField(page, 'Indirect %', '10');

  await expect(page.getByTestId('bid-total')).toHaveText('$77.00');
  await restartApp(page);
  await tapTab(page, 'Estimate');
  await expect(page.getByTestId('bid-total')).toHaveText('$77.00');
});

test('acceptance 9: Refresh updates an edited quantity, keeps the rates and flags the line', async ({
  page,
}) => {
  await openEstimate(
    page,
    buildSampleProject((draft) =>
      addMeasurement(draft, {
        sheetId: 'C-301',
        type: 'length',
        label: 'Curb',
        points: buildRunPoints(100, 600),
      }),
    ),
  );
  await tapRow(page, /From takeoffs/);
  await page.getByRole('checkbox', { name: /Curb/ }).tap();
  await tapButton(page, 'Add 1 line');
  await tapRow(page, /Takeoff 100 LF/);
  await fillField(page, 'Material', '5');

  await tapRow(page, /1 measurement on C-301/);
  await tapRow(page, /Curb On C-301/);
  await fillField(page, 'Quantity override', '120');
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, 'Counted')).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Refresh');
  await tapButton(page, 'Refresh quantities');

  await expect(page.getByRole('textbox', { name: 'Material', exact: true })).toHaveValue('$5.00');
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Takeoff 120 LF Needs review/ })).toBeVisible();
  await expect(page.getByTestId('bid-total')).toHaveText('$600.00');
});

test('a trench formula turns pipe runs into cubic yards', async ({ page }) => {
  await openEstimate(page, buildSewerEstimate());
  await tapRow(page, /^04/);

  await page.getByRole('radio', { name: 'From takeoffs' }).tap();
  await page.getByRole('checkbox', { name: /MH 1 to MH 2/ }).tap();
  await expect(page.getByText('measures a length, so it can’t feed a line in SY')).toBeVisible();
  await tapTab(page, 'Formula and unit');
  await tapButton(page, 'Formula: None');
  await page.getByRole('radio', { name: 'Trench excavation' }).tap();
  await page.getByRole('textbox', { name: 'Bottom width' }).fill('3');
  await tapButton(page, 'Use this quantity');

  await expect(page.getByRole('textbox', { name: 'Takeoff quantity' })).toHaveValue('383.78');
});
