import { buildSegments } from '../../tests/support/buildSegments';
import { computeDistance } from '../geometry/points';
import { findDimensions } from './findDimensions';

/** Text of font size 10, centered on [200, 92]. */
function buildText(text, fields) {
  return { text, x: 185, y: 88, width: 30, height: 8, angle: 0, fontSize: 10, ...fields };
}

const buildTick = (x, y = 100) => [x - 4, y + 4, x + 4, y - 4];
const TICKED_LINE = [[92, 100, 308, 100], buildTick(100), buildTick(300)];

function listSpans(textItems, lines) {
  return findDimensions(textItems, buildSegments(lines)).map(({ start, end }) =>
    Math.round(computeDistance(start, end)),
  );
}

test('a line that overshoots is measured between its ticks', () => {
  expect(findDimensions([buildText(`20' - 6"`)], buildSegments(TICKED_LINE))).toEqual([
    { text: `20' - 6"`, lengthFt: 20.5, start: [100, 100], end: [300, 100] },
  ]);
});

test('grid lines that cross the dimension line are not its ends', () => {
  expect(
    listSpans([buildText(`20'`)], [...TICKED_LINE, [150, 0, 150, 400], [250, 0, 250, 400]]),
  ).toEqual([200]);
});

test('a string in a chain takes the nearest ticks', () => {
  expect(
    listSpans(
      [buildText(`20'`)],
      [[-100, 100, 500, 100], ...[-100, 100, 300, 500].map((x) => buildTick(x))],
    ),
  ).toEqual([200]);
});

test('a line that is broken for its text is measured between its arrow tips', () => {
  const lines = [
    [108, 92, 180, 92],
    [220, 92, 292, 92],
    [100, 92, 108, 90],
    [100, 92, 108, 94],
    [300, 92, 292, 90],
    [300, 92, 292, 94],
  ];

  expect(listSpans([buildText(`20'`)], lines)).toEqual([200]);
});

test('a line without ticks is measured between its extension lines', () => {
  expect(
    listSpans(
      [buildText(`20'`)],
      [
        [100, 100, 300, 100],
        [100, 95, 100, 140],
        [300, 95, 300, 140],
      ],
    ),
  ).toEqual([200]);
});

test('a vertical string is measured along its own direction', () => {
  const textItem = buildText(`20'`, { x: 88, y: 185, width: 8, height: 30, angle: -90 });

  expect(
    listSpans([textItem], [[100, 92, 100, 308], buildTick(100, 100), buildTick(100, 300)]),
  ).toEqual([200]);
});

test('a length in a table cell is not a dimension', () => {
  expect(
    listSpans(
      [buildText(`3'-0"`)],
      [
        [100, 100, 300, 100],
        [100, 84, 300, 84],
        [100, 84, 100, 100],
        [300, 84, 300, 100],
      ],
    ),
  ).toEqual([]);
});

test('a bare number is millimeters', () => {
  expect(findDimensions([buildText('3048')], buildSegments(TICKED_LINE))[0].lengthFt).toBeCloseTo(
    10,
  );
});

test('a bare number on an imperial sheet is not a dimension', () => {
  expect(listSpans([buildText('104'), buildText(`1/4" = 1'-0"`, { y: 900 })], TICKED_LINE)).toEqual(
    [],
  );
});

test('a page without lines has no dimensions', () => {
  expect(listSpans([buildText(`20'`)], [])).toEqual([]);
});
