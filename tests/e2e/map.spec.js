import { PDFDocument } from 'pdf-lib';
import { buildProject, buildSampleProject, insertSheet } from '../support/buildProject';
import {
  expect,
  fillField,
  getVisibleText,
  launchApp,
  openRoute,
  putFile,
  readProject,
  seedProject,
  tapButton,
  test,
} from './support/app';
import { sendTouches, tapCanvas } from './support/canvas';
import { enterMapPoint, getMapPoint, goToCoordinates, tapMap } from './support/map';

const PAGE_SIZE = [1224, 792];

async function openMap(page, project) {
  await launchApp(page);
  await seedProject(page, project);
  await openRoute(page, 'Map');
}

/** Opens Locate from Plan on a PDF that has one page for each of pageTexts. */
async function locateFromPages(page, pageTexts) {
  const pdfDocument = await PDFDocument.create();
  for (const text of pageTexts)
    pdfDocument.addPage(PAGE_SIZE).drawText(text, { x: 80, y: 600, size: 18 });
  const fileUri = 'sources/site.pdf';
  const project = buildProject((draft) => {
    pageTexts.forEach((_, pageIndex) =>
      insertSheet(draft, {
        name: `C-${pageIndex + 1}`,
        fileUri,
        pageIndex,
        widthPx: PAGE_SIZE[0],
        heightPx: PAGE_SIZE[1],
      }),
    );
  });
  await openMap(page, project);
  await putFile(page, fileUri, await pdfDocument.save());
  await tapButton(page, 'Locate');
}

async function readRecords(page, collectionName) {
  return Object.values((await readProject(page))[collectionName]);
}

test('acceptance 5: a one-mile line on the map shows feet and miles', async ({ page }) => {
  await openMap(page, buildProject());
  await tapButton(page, 'Line');

  await goToCoordinates(page, '40, -100');
  await tapMap(page);
  await goToCoordinates(page, '40.014494072, -100');
  await tapMap(page);
  await expect(page.getByTestId('live-quantity')).toHaveText('5,280 ft (1.00 mi)');
  await tapButton(page, 'Done');

  await expect(getVisibleText(page, 'Line 1')).toBeVisible();
  await expect(getVisibleText(page, '5,280 ft (1.00 mi)')).toBeVisible();
});

test('acceptance 6: an address on page 4 is not found, and no pin is placed', async ({ page }) => {
  await locateFromPages(page, [
    'COVER',
    'NOTES',
    'DETAILS',
    'PROJECT SITE: 123 N MAIN ST, SPRINGFIELD, IL 62701',
  ]);

  await expect(getVisibleText(page, 'No location found; search manually.')).toBeVisible({
    timeout: 150_000,
  });
  expect(await readRecords(page, 'locationPins')).toEqual([]);
});

test('acceptance 7: two control pairs enable Save, and Undo marks the placement undone', async ({
  page,
}) => {
  await openMap(page, buildSampleProject());
  await goToCoordinates(page, '40, -100');
  await tapButton(page, 'Place pin');
  await tapButton(page, 'Align');
  await page.getByRole('button', { name: /C-301/ }).tap();

  await tapCanvas(page, [500, 800]);
  await tapMap(page, [-100, 40]);
  await expect(getVisibleText(page, 'Control 2')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeDisabled();
  await tapCanvas(page, [1940, 800]);
  await enterMapPoint(page, '40, -99.9991');
  await expect(page.getByTestId('map-overlay')).toBeAttached();
  await tapButton(page, 'Save');
  await tapButton(page, 'Undo placement of C-301');

  await expect(getVisibleText(page, 'Undone')).toBeVisible();
  expect(await readRecords(page, 'mapPlacements')).toMatchObject([
    { sheetId: 'C-301', status: 'undone' },
  ]);
});

test('a candidate becomes a pin only on Confirm, with its corrected text', async ({ page }) => {
  await locateFromPages(page, ['LAT 39.79839 LONG -89.65403']);

  await page.getByRole('button', { name: /LAT 39.79839/ }).tap();
  await fillField(page, 'Text on page 1', 'LAT 39.79838 LONG -89.65403');
  expect(await readRecords(page, 'locationPins')).toEqual([]);
  await tapButton(page, 'Confirm');

  await expect(getVisibleText(page, 'Site pin from page 1')).toBeVisible();
  expect(await readRecords(page, 'locationPins')).toMatchObject([
    { lat: 39.79838, lng: -89.65403, sourcePage: 1 },
  ]);
});

test('a vertex follows a drag after the map has panned', async ({ page }) => {
  const dragMap = async (...offsets) =>
    sendTouches(
      page,
      await Promise.all(offsets.map(async (offset) => [await getMapPoint(page, offset)])),
    );
  await openMap(page, buildProject());
  await tapButton(page, 'Line');
  await goToCoordinates(page, '0, 30');
  await tapMap(page);
  await dragMap([0, 100], [-30, 100], [-60, 100], [-90, 100]);
  await tapMap(page);
  await tapButton(page, 'Done');
  await expect(getVisibleText(page, 'Line 1')).toBeVisible();

  await dragMap([0, 0], [0, -30], [0, -60], [0, -100]);

  await expect(getVisibleText(page, 'Shape changed')).toBeVisible();
  const [{ coords }] = await readRecords(page, 'mapMeasures');
  // At zoom 17, 100 points north of the equator is 360° × 100 / (512 × 2¹⁷).
  expect(coords[1][1] - coords[0][1]).toBeCloseTo(0.000536, 4);
});
