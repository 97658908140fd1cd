import { checkScale } from './checkScale';
import { planScaleCopy } from './planScaleCopy';
import { evaluateScale, listScaleOffers, mergeRegions, proposeRegions } from './proposeScale';

const SHEET = { widthPx: 2592, heightPx: 1728, scaleFtPerPx: null, scaleRegions: [] };
const PLAN = { name: 'FLOOR PLAN', box: [0, 0, 1000, 1000], scaleFtPerPx: 1 / 18 };
const DETAIL = { name: 'STAIR DETAIL', box: [1000, 0, 2500, 1000], scaleFtPerPx: 1 / 36 };

function buildDimensions(pxPerFt, lengthsFt = [8, 12, 20], left = 100) {
  return lengthsFt.map((lengthFt) => ({
    lengthFt,
    start: [left, 500],
    end: [left + lengthFt * pxPerFt, 500],
  }));
}

function buildAnalysis({ views = [PLAN], dimensions = [], isScan = false } = {}) {
  return {
    isScan,
    views,
    dimensions,
    printedScales: views.map(({ scaleFtPerPx }) => ({ scaleFtPerPx })),
  };
}

describe('checkScale', () => {
  const checkQuarterInch = (dimensions) =>
    checkScale(dimensions, { scaleFtPerPx: 1 / 18, scaleRegions: [] });

  test('three matching dimensions confirm a scale', () => {
    expect(checkQuarterInch(buildDimensions(18)).status).toBe('confirmed');
  });

  test('two matching dimensions are not enough', () => {
    expect(checkQuarterInch(buildDimensions(18, [8, 12])).status).toBe('unverified');
  });

  test('one repeated length is not enough', () => {
    expect(checkQuarterInch(buildDimensions(18, [8, 8, 8, 8])).status).toBe('unverified');
  });

  test('a print shrunk by 1% contradicts its printed scale', () => {
    expect(checkQuarterInch(buildDimensions(18 * 0.99))).toMatchObject({
      status: 'contradicted',
      measuredScaleFtPerPx: expect.closeTo(1 / 17.82, 6),
    });
  });

  test('a minority of matching dimensions does not confirm a scale', () => {
    expect(
      checkQuarterInch([...buildDimensions(18), ...buildDimensions(9, [5, 6, 7, 9])]).status,
    ).toBe('contradicted');
  });
});

describe('listScaleOffers', () => {
  test('the plan’s scale comes before that of a larger detail', () => {
    expect(
      listScaleOffers(buildAnalysis({ views: [DETAIL, PLAN] })).map(
        ({ scaleFtPerPx }) => scaleFtPerPx,
      ),
    ).toEqual([1 / 18, 1 / 36]);
  });

  test('a half-size print offers the scale of its dimensions first', () => {
    expect(listScaleOffers(buildAnalysis({ dimensions: buildDimensions(9) }))[0]).toEqual({
      scaleFtPerPx: 1 / 9,
      source: 'dimensions',
    });
  });

  test('a halved detail that happens to match the plan’s label still corrects the plan', () => {
    const analysis = buildAnalysis({
      views: [PLAN, DETAIL],
      dimensions: buildDimensions(18, [8, 12, 20], 1100),
    });

    expect(listScaleOffers(analysis)[0]).toEqual({ scaleFtPerPx: 1 / 9, source: 'dimensions' });
  });

  test('a sheet without a label offers the scale of its dimensions', () => {
    expect(listScaleOffers(buildAnalysis({ views: [], dimensions: buildDimensions(18) }))).toEqual([
      { scaleFtPerPx: 1 / 18, source: 'dimensions' },
    ]);
  });
});

describe('regions', () => {
  const analysis = buildAnalysis({ views: [PLAN, DETAIL] });

  test('a view at another scale gets a region', () => {
    expect(proposeRegions(analysis, 1 / 18)).toEqual([DETAIL]);
  });

  test('a sheet with one printed scale gets no region', () => {
    expect(proposeRegions(buildAnalysis(), 1 / 9)).toEqual([]);
  });

  test('a scale measured on a reduced plan reduces the regions too', () => {
    expect(proposeRegions(analysis, 1 / 9, [500, 500])).toEqual([
      { ...DETAIL, scaleFtPerPx: 1 / 18 },
    ]);
  });

  test('a scale measured inside a detail gives the plan a region', () => {
    expect(proposeRegions(analysis, 1 / 36, [1500, 500])).toEqual([PLAN]);
  });

  test('dimensions inside a region do not count against the sheet’s scale', () => {
    const dimensions = [...buildDimensions(18), ...buildDimensions(36, [2, 3, 4, 5], 1100)];

    expect(evaluateScale(SHEET, { ...analysis, dimensions }, 1 / 18).check.status).toBe(
      'confirmed',
    );
  });

  const adjustedRegion = { id: 'stair', box: [1200, 100, 2400, 900], scaleFtPerPx: 1 / 36 };
  const adjustedSheet = { ...SHEET, scaleFtPerPx: 1 / 18, scaleRegions: [adjustedRegion] };

  test('an adjusted region is kept in place of its proposal', () => {
    expect(mergeRegions(adjustedSheet, [DETAIL], 1 / 18)).toEqual([adjustedRegion]);
  });

  test('an adjusted region follows a correction of the sheet’s scale', () => {
    expect(mergeRegions(adjustedSheet, [{ ...DETAIL, scaleFtPerPx: 1 / 18 }], 1 / 9)).toEqual([
      { ...adjustedRegion, scaleFtPerPx: 1 / 18 },
    ]);
  });
});

test.each([
  ['matching dimensions', SHEET, { dimensions: buildDimensions(18) }, 'confirmed'],
  ['other dimensions', SHEET, { dimensions: buildDimensions(9) }, 'contradicted'],
  ['the same label', SHEET, {}, 'unverified'],
  ['another label', SHEET, { views: [DETAIL] }, 'printsOtherScale'],
  ['a scanned page', SHEET, { isScan: true }, 'needsTapCheck'],
  ['an 11 × 17 page', { ...SHEET, widthPx: 1224, heightPx: 792 }, {}, 'needsTapCheck'],
])('copying 1/4" to a sheet with %s', (_, sheet, analysisFields, outcome) => {
  expect(planScaleCopy(sheet, buildAnalysis(analysisFields), 1 / 18).outcome).toBe(outcome);
});
