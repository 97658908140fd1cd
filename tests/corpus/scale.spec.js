import fs from 'node:fs';
import { computeDistance } from '../../lib/geometry/points';
import { getScaleAtPoint } from '../../lib/scale/getScaleAtPoint';
import { evaluateScale, listScaleOffers } from '../../lib/scale/proposeScale';
import { computeRelativeDifference, STANDARD_SCALES } from '../../lib/scale/standardScales';
import { findDrawingSnap } from '../../lib/snap/findDrawingSnap';
import { createSnapIndexDecoder } from '../../lib/snap/snapIndexChunks';
import { expect, launchApp, test } from '../e2e/support/app';
import { requestEngine, storePlan } from '../e2e/support/engine';
import { createHalfSizeCopy } from '../e2e/support/scalePlans';
import { getPlanPath, readExpectedValues } from '../support/corpus';

const PORTERVILLE = 'porterville-adu-a1-101.pdf';
const ALBANY = 'mo-albany-maintenance-A-100-floor-plan.pdf';
const FOUNDATION = 'mo-albany-maintenance-S-101-foundation.pdf';
const SITE_PLAN = 'va-shreveport-fisher-house-site-utility-C300.pdf';
const UNCALIBRATED_SHEET = { scaleFtPerPx: null, scaleRegions: [] };
/** In screen points: a phone's canvas, and the sheet canvas's tolerance for a tap. */
const SCREEN_SPAN = 360;
const TAP_TOLERANCE = 16;

// The tests only read from the engine, so they share one page.
let page;
test.beforeAll(async ({ browser }) => {
  page = await browser.newPage();
  await launchApp(page);
});
test.afterAll(() => page.close());

function getExpectedDimension(fileName) {
  return readExpectedValues().dimensions.find(({ file }) => file === fileName);
}

async function storeSheet(fileName, { isHalfSize = false } = {}) {
  const bytes = fs.readFileSync(getPlanPath(fileName));
  const [sheet] = await storePlan(
    page,
    fileName,
    isHalfSize ? await createHalfSizeCopy(bytes) : bytes,
  );
  return sheet;
}

async function analyzePlan(fileName, options) {
  return requestEngine(page, 'analyzeScale', await storeSheet(fileName, options));
}

async function loadSnapIndex(fileName) {
  const chunks = await page.evaluate(
    async (sheet) => {
      const received = [];
      const onChunk = (chunk) => received.push(chunk);
      await globalThis.tallyrod.services.sheetDocuments.request(
        'extractSegments',
        sheet,
        {},
        { onChunk },
      );
      return received;
    },
    await storeSheet(fileName),
  );
  const { addChunk, getSnapIndex } = createSnapIndexDecoder();
  chunks.forEach(addChunk);
  return getSnapIndex();
}

function listConfirmedScales(analysis) {
  return STANDARD_SCALES.map(({ scaleFtPerPx }) => scaleFtPerPx).filter(
    (scaleFtPerPx) =>
      evaluateScale(UNCALIBRATED_SHEET, analysis, scaleFtPerPx).check.status === 'confirmed',
  );
}

for (const fileName of [PORTERVILLE, ALBANY, FOUNDATION, SITE_PLAN]) {
  test(`${fileName} measures within 0.2% at its detected printed scale`, async () => {
    const { start, end, expectedFeet } = getExpectedDimension(fileName);

    const [offer] = listScaleOffers(await analyzePlan(fileName));

    expect(offer.source).toBe('printed');
    expect(
      computeRelativeDifference(computeDistance(start, end) * offer.scaleFtPerPx, expectedFeet),
    ).toBeLessThan(0.002);
  });
}

for (const fileName of [PORTERVILLE, ALBANY, FOUNDATION]) {
  test(`${fileName} measures within 0.2% from taps 6 screen points off`, async () => {
    const { start, end, expectedFeet, printedPxPerFt } = getExpectedDimension(fileName);
    const snapIndex = await loadSnapIndex(fileName);
    const pxPerScreenPoint = computeDistance(start, end) / SCREEN_SPAN;
    const listSnappedTaps = ([x, y]) =>
      Array.from({ length: 16 }, (_, index) => {
        const [angle, radius] = [(index * Math.PI) / 8, 6 * pxPerScreenPoint];
        const tap = [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
        return findDrawingSnap(snapIndex, tap, TAP_TOLERANCE * pxPerScreenPoint).point;
      });

    const lengthsFt = listSnappedTaps(start).flatMap((first) =>
      listSnappedTaps(end).map((second) => computeDistance(first, second) / printedPxPerFt),
    );

    expect(
      Math.max(...lengthsFt.map((lengthFt) => computeRelativeDifference(lengthFt, expectedFeet))),
    ).toBeLessThan(0.002);
  });
}

for (const fileName of [PORTERVILLE, ALBANY]) {
  test(`${fileName} confirms its printed scale and no other`, async () => {
    const { printedPxPerFt } = getExpectedDimension(fileName);

    expect(listConfirmedScales(await analyzePlan(fileName))).toEqual([1 / printedPxPerFt]);
  });

  test(`a half-size copy of ${fileName} offers and confirms only the corrected scale`, async () => {
    const scaleFtPerPx = 2 / getExpectedDimension(fileName).printedPxPerFt;

    const analysis = await analyzePlan(fileName, { isHalfSize: true });

    expect(listScaleOffers(analysis)[0]).toEqual({ scaleFtPerPx, source: 'dimensions' });
    expect(listConfirmedScales(analysis)).toEqual([scaleFtPerPx]);
  });
}

for (const fileName of [
  'mo-veterans-home-A102-A105-area-plans.pdf',
  'va-dublin-bldg9a-finish-plan-A601.pdf',
]) {
  test(`${fileName}, which has no dimension strings, confirms no scale`, async () => {
    expect(listConfirmedScales(await analyzePlan(fileName))).toEqual([]);
  });
}

test('the reduced raster print is a scan', async () => {
  expect((await analyzePlan('sonoma-house-plans.pdf')).isScan).toBe(true);
});

test('S-101 gets a region for each of its nine details, and none over its plan', async () => {
  const analysis = await analyzePlan(FOUNDATION);
  // Model-labelled from the drawing: a point in each detail, and the plan's grid corners.
  const detailPoints = [
    [1150, 250],
    [1630, 250],
    [1200, 680],
    [1630, 640],
    [1140, 1080],
    [1610, 1100],
    [2050, 1100],
    [1140, 1500],
    [1610, 1500],
  ];
  const planPoints = [
    [286, 676],
    [695, 676],
    [286, 1487],
    [695, 1487],
  ];

  const { scaleRegions, check } = evaluateScale(UNCALIBRATED_SHEET, analysis, 1 / 9);

  const getPxPerFt = (point) =>
    Math.round(1 / getScaleAtPoint({ scaleFtPerPx: 1 / 9, scaleRegions }, point));
  expect(scaleRegions).toHaveLength(9);
  expect(detailPoints.map(getPxPerFt)).toEqual(Array(9).fill(54));
  expect(planPoints.map(getPxPerFt)).toEqual(Array(4).fill(9));
  expect(check.status).toBe('confirmed');
});
