import { detectScales } from './detectScales';

function detectValues(...texts) {
  const textItems = texts.map((text) => ({ text, x: 0, y: 0, width: 100, height: 10 }));
  return detectScales(textItems).map(({ scaleFtPerPx }) => scaleFtPerPx);
}

test.each([
  [`SCALE: 1/4" = 1'-0"`, 1 / 18],
  [`PT-1 1/8"=1'-0"`, 1 / 9],
  [`PT-1 1/2"=1'-0"`, 1 / 36],
  [`1-1/2" = 1'-0"`, 1 / 108],
  [`1 1/2" = 1'-0"`, 1 / 108],
  [`1½” = 1’–0”`, 1 / 108],
  [`3 1/8" = 1'-0"`, 1 / 9],
  [`SCALE:1/4"=1'`, 1 / 18],
  [`1" = 20'`, 20 / 72],
  [`1" = 1,000'`, 1000 / 72],
  ['1 INCH = 20 FEET', 20 / 72],
  [`1"=40' HORIZ, 1"=4' VERT`, 40 / 72],
  [`H: 1"=40' V: 1"=4'`, 40 / 72],
  ['SCALE 1:100', 100 / 864],
  ['1 : 50', 50 / 864],
])('%s is a scale', (text, scaleFtPerPx) => {
  expect(detectValues(text)).toEqual([expect.closeTo(scaleFtPerPx, 9)]);
});

test.each([
  'RAMP 1:12 MAX',
  'SLOPE 1/4" PER FT',
  `SLOPE 1/4" = 1'-0"`,
  'N.T.S.',
  '1:12',
  '1/8/2024 1:50:18 PM',
  `VERT. SCALE: 1" = 4'`,
  `0" = 1'-0"`,
  `1/0" = 1'-0"`,
  'SCALE 1:0',
])('%s is not a scale', (text) => {
  expect(detectValues(text)).toEqual([]);
});

test('each distinct scale is listed once, with its label', () => {
  const texts = [`1/4"=1'-0"`, `SCALE: 1/4" = 1'-0"`, 'SCALE 1:48', `1"=20'`];

  const labels = detectScales(texts.map((text) => ({ text }))).map(({ label }) => label);

  expect(labels).toEqual([`1/4" = 1'-0"`, `1" = 20'`]);
});
