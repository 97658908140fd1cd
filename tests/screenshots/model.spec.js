import { addLineItems } from '../../store/estimate/commands';
import { addMeasurement } from '../../store/measurements/commands';
import {
  addModelElements,
  deleteModelElement,
  setElementDimension,
} from '../../store/model3d/commands';
import { saveModelVersion } from '../../store/model3d/versionCommands';
import { fillField, launchApp, openRoute, seedProject, tapButton, test } from '../e2e/support/app';
import { readCanvasView } from '../e2e/support/canvas';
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
  await page.getByRole('button', { name: /^Partitions/ }).tap();
  await fillField(page, 'Height', '0');
  await captureScreen(page, 'model-add-sizes');
  await tapButton(page, 'Close');
  await tapButton(page, 'Compare or restore versions');
  await captureScreen(page, 'model-versions-empty');
});

test('model, many takeoffs with long names', async ({ page }) => {
  const addFootings = (draft) => {
    for (let index = 1; index <= 30; index += 1) {
      const label = `Continuous footing F${index} below the exterior masonry bearing wall`;
      addMeasurement(draft, {
        sheetId: 'A-101',
        type: 'length',
        label,
        points: [
          [100, index],
          [300, index],
        ],
      });
    }
  };
  await launchApp(page);
  await seedProject(page, buildModelProject(addFootings));
  await openRoute(page, 'Model');
  await tapButton(page, 'Add from takeoffs');
  await captureScreen(page, 'model-add-search');
});

async function openFilledModel(page, routeName) {
  await launchApp(page);
  await seedProject(page, buildModelProject(populateModel));
  await openRoute(page, routeName);
}

test('model, filled', async ({ page }) => {
  await openFilledModel(page, 'Model');
  await captureScreen(page, 'model', { isMainScreen: true });
  await page.getByRole('button', { name: /^Shop wall/ }).tap();
  await captureScreen(page, 'model-element', { isMainScreen: true });
  await tapButton(page, 'Show the plan');
  await readCanvasView(page);
  await captureScreen(page, 'model-plan');
});

test('model versions', async ({ page }) => {
  await openFilledModel(page, 'ModelVersions');
  await captureScreen(page, 'model-versions');
  await tapButton(page, 'Actions for As drawn');
  await tapButton(page, 'Restore');
  await captureScreen(page, 'model-restore');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Compare');
  await captureScreen(page, 'model-comparison', { isMainScreen: true });
});
