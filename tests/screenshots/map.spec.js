import { addLocationPin, addMapMeasure, savePlacement } from '../../store/map/commands';
import { addMeasurement } from '../../store/measurements/commands';
import {
  expect,
  fillField,
  getVisibleText,
  launchApp,
  openRoute,
  seedProject,
  tapButton,
  test,
} from '../e2e/support/app';
import { readCanvasView, tapCanvas } from '../e2e/support/canvas';
import { tapMap } from '../e2e/support/map';
import { buildSampleProject } from '../support/buildProject';
import { captureScreen } from './captureScreen';

const PLACEMENT = {
  sheetId: 'C-301',
  controls: [
    { sx: 400, sy: 900, lat: 39.82, lng: -89.66 },
    { sx: 1840, sy: 900, lat: 39.82025, lng: -89.65861 },
  ],
  opacity: 0.85,
};

async function openSite(page, routeName, params) {
  const project = buildSampleProject((draft) => {
    addMeasurement(draft, {
      sheetId: 'C-301',
      type: 'length',
      points: [
        [400, 900],
        [1840, 900],
      ],
    });
    addMapMeasure(draft, {
      kind: 'line',
      coords: [
        [-89.6602, 39.8191],
        [-89.6585, 39.8188],
        [-89.656, 39.8189],
      ],
    });
    addMapMeasure(draft, {
      kind: 'polygon',
      coords: [
        [-89.66, 39.8209],
        [-89.6586, 39.8211],
        [-89.6587, 39.8216],
        [-89.6601, 39.8215],
      ],
    });
    addLocationPin(draft, {
      coord: [-89.6592, 39.8199],
      label: '1200 Mill Creek Rd, Springfield, IL 62702',
      sourcePage: 1,
    });
    savePlacement(draft, {
      ...PLACEMENT,
      checkPoint: { sx: 1120, sy: 400, lat: 39.82049, lng: -89.6594 },
    });
    savePlacement(draft, {
      ...PLACEMENT,
      checkPoint: { sx: 1120, sy: 400, lat: 39.820496, lng: -89.65942 },
    });
  });
  await launchApp(page);
  await seedProject(page, project);
  await openRoute(page, routeName, params);
}

test('map', async ({ page, context }) => {
  await openSite(page, 'Map');
  await expect(page.getByTestId('map-overlay')).toBeAttached();
  await captureScreen(page, 'map', { isMainScreen: true });
  await tapButton(page, 'Show satellite');
  await tapButton(page, 'Area');
  for (const offset of [
    [-120, 120],
    [60, 110],
    [90, 220],
  ])
    await tapMap(page, offset);
  await captureScreen(page, 'map-drawing', { isMainScreen: true });
  await tapButton(page, 'Done');
  await captureScreen(page, 'map-measurement');
  await tapButton(page, 'Saved');
  await captureScreen(page, 'map-saved');
  await page.getByRole('button', { name: /Line 1/ }).tap();
  await context.setOffline(true);
  await captureScreen(page, 'map-offline', { isMainScreen: true });
});

test('map search and selections', async ({ page }) => {
  await openSite(page, 'Map');
  await page
    .getByRole('textbox', { name: 'Town, ZIP code or coordinates' })
    .fill('39.821, -89.657');
  await captureScreen(page, 'map-search');
  await page.getByRole('button', { name: /Latitude and longitude/ }).tap();
  await tapButton(page, 'Place pin');
  await captureScreen(page, 'map-pin');
  await tapButton(page, 'Saved');
  await page.getByRole('button', { name: /C-301/ }).tap();
  await captureScreen(page, 'map-sheet');
});

test('first alignment', async ({ page, context }) => {
  await launchApp(page);
  await seedProject(page, buildSampleProject());
  await openRoute(page, 'Placements');
  await captureScreen(page, 'placements-empty');
  await tapButton(page, 'Align a sheet');
  await captureScreen(page, 'align-choose-sheet');
  await page.getByRole('button', { name: /C-301/ }).tap();
  await tapCanvas(page, [400, 900]);
  await captureScreen(page, 'align-first-point', { isMainScreen: true });
  await context.setOffline(true);
  await captureScreen(page, 'align-offline');
});

test('locate from plan without a result', async ({ page }) => {
  await launchApp(page);
  await seedProject(page, buildSampleProject());
  await page.evaluate(() => {
    const { sheetDocuments, textRecognizer } = globalThis.tallyrod.services;
    const ocrResult = new Promise((resolve) => {
      globalThis.finishOcr = () => resolve([]);
    });
    sheetDocuments.getTextItems = async () => [];
    textRecognizer.recognizeText = () => ocrResult;
  });
  await openRoute(page, 'LocateFromPlan');
  await captureScreen(page, 'locate-reading');
  await page.evaluate(() => globalThis.finishOcr());
  await captureScreen(page, 'locate-none');
});

test('locate from plan', async ({ page }) => {
  await openSite(page, 'LocateFromPlan');
  await expect(getVisibleText(page, 'Search the map instead')).toBeVisible();
  await captureScreen(page, 'locate');
  await page.getByRole('button', { name: /1200 MILL CREEK RD/ }).tap();
  await fillField(page, 'Text on page 1', 'N 1,142,337.20 E 2,441,908.75');
  await captureScreen(page, 'locate-zone', { isMainScreen: true });
  await fillField(page, 'Text on page 1', '39.8199, -89.6592');
  await captureScreen(page, 'locate-preview');
});

test('align', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 39.8202, longitude: -89.6593, accuracy: 6 });
  await openSite(page, 'AlignSheet', { sheetId: 'C-301' });
  await readCanvasView(page);
  await captureScreen(page, 'align', { isMainScreen: true });
  await page.getByRole('button', { name: /Control 2/ }).tap();
  await tapButton(page, 'Enter coordinates or use my position');
  await captureScreen(page, 'align-coordinates');
  await tapButton(page, 'Close');
  await tapButton(page, 'Save');
  await captureScreen(page, 'placements');
  await tapButton(page, 'My position on C-301');
  await tapButton(page, 'Center on my position');
  await readCanvasView(page);
  await captureScreen(page, 'field-position');
});
