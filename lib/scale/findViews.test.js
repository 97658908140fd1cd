import { buildSegments } from '../../tests/support/buildSegments';
import { findScaleRegion } from './getScaleAtPoint';
import { findViews } from './findViews';

function buildTitle(name, scaleText, x, y) {
  return [
    { text: name, x, y: y - 24, width: 200, height: 18, angle: 0, fontSize: 24 },
    { text: scaleText, x, y, width: 100, height: 8, angle: 0, fontSize: 10 },
  ];
}

function buildOutline(left, top, right, bottom) {
  return [
    [left, top, right, top],
    [right, top, right, bottom],
    [right, bottom, left, bottom],
    [left, bottom, left, top],
  ];
}

const views = findViews({
  widthPx: 2592,
  heightPx: 1728,
  textItems: [
    ...buildTitle('PLAN', `1/8" = 1'-0"`, 200, 1500),
    ...buildTitle('UPPER DETAIL', `3/4" = 1'-0"`, 1400, 700),
    ...buildTitle('LOWER DETAIL', `1" = 1'-0"`, 1400, 1500),
    ...buildTitle('DIAGRAM', 'N.T.S.', 1950, 1500),
    ...buildTitle('SHEET SCALE', `1/8" = 1'-0"`, 2330, 1600),
  ],
  segments: buildSegments([
    ...buildOutline(200, 750, 950, 1420),
    ...buildOutline(1250, 250, 1750, 620),
    ...buildOutline(1400, 900, 1850, 1420),
    ...buildOutline(1950, 1100, 2200, 1420),
    [2300, 30, 2300, 1700],
  ]),
});

const getViewName = (point) => findScaleRegion({ scaleRegions: views }, point)?.name ?? null;

test('each scaled title outside the title block is a view', () => {
  expect(views.map(({ name }) => name)).toEqual(['PLAN', 'UPPER DETAIL', 'LOWER DETAIL']);
});

test.each([
  ['the plan’s far corner', [950, 750], 'PLAN'],
  ['a detail that reaches left of its title', [1250, 250], 'UPPER DETAIL'],
  ['the detail below it', [1850, 900], 'LOWER DETAIL'],
  ['a view that is not to scale', [2000, 1200], null],
  ['blank paper above the plan', [500, 300], null],
  ['the title block', [2400, 500], null],
])('%s belongs to the right view', (_, point, name) => {
  expect(getViewName(point)).toBe(name);
});
