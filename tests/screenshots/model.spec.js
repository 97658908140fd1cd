import { addLineItems } from '../../store/estimate/commands';
import {
  addModelElements,
  deleteModelElement,
  setElementDimension,
} from '../../store/model3d/commands';
import { saveModelVersion } from '../../store/model3d/versionCommands';
import { launchApp, openRoute, seedProject, tapButton, test } from '../e2e/support/app';
import { buildModelProject } from '../support/buildModelProject';
import { captureScreen } from './captureScreen';

function populateModel(draft) {
  const addElements = (measurementIds) =>
    addModelElements(draft, { measurementIds, sizes: { height: 9, thickness: 0.5 } });
  const [, , shopWallId, officeWallId] = addElements([
    'Floor',
    'Perimeter',
    'Shop wall',
    'Office wall',
    'Sewer',
  ]);
  addLineItems(draft, {
    lines: [
      {
        description: 'Shop wall, CMU',
        unit: 'SF',
        materialRate: 14,
        quantitySources: [{ kind: 'modelElement', id: shopWallId }],
      },
    ],
  });
  deleteModelElement(draft, { elementId: officeWallId });
  saveModelVersion(draft, { name: 'As drawn' });
  addElements(['Office wall']);
  setElementDimension(draft, { elementId: shopWallId, field: 'height', value: 14 });
}

test('model, empty', async ({ page }) => {
  await launchApp(page);
  await seedProject(page, buildModelProject());
  await openRoute(page, 'Model');
  await captureScreen(page, 'model-empty');
  await tapButton(page, 'Add from takeoffs');
  await captureScreen(page, 'model-add');
});

test('model, filled', async ({ page }) => {
  await launchApp(page);
  await seedProject(page, buildModelProject(populateModel));
  await openRoute(page, 'Model');
  await captureScreen(page, 'model', { isMainScreen: true });
  await page.getByRole('button', { name: /^Shop wall/ }).tap();
  await captureScreen(page, 'model-element');
  await tapButton(page, 'Versions and compare');
  await captureScreen(page, 'model-versions');
  await tapButton(page, 'Compare');
  await captureScreen(page, 'model-comparison');
});
