import { parseLength, parseSignedLength } from './parseLength';

test.each([
  [`10'6"`, 10.5],
  [`10' - 6"`, 10.5],
  ['10’ 6”', 10.5],
  ['10 ft 6 in', 10.5],
  ['126"', 10.5],
  [`10' 6`, 10.5],
  [`10'-6''`, 10.5],
  ['3/4"', 0.0625],
  ['¾"', 0.0625],
  ['1½"', 0.125],
  [`2'-3 1/2"`, 2.291667],
  ['1,250', 1250],
  [`1,250' 6"`, 1250.5],
  ['2.4 m', 7.874016],
  ['2,4 m', 7.874016],
  ['2400 mm', 7.874016],
  ['12+50', 1250],
  ['STA 1+05.5', 105.5],
])('parses %s as %d ft', (text, expectedFeet) => {
  expect(parseLength(text, 'ft')).toBeCloseTo(expectedFeet, 5);
});

test.each([
  ['ft', 6],
  ['in', 0.5],
  ['m', 19.685039],
  ['mm', 0.019685],
])('a bare number takes defaultUnit %s', (unit, expectedFeet) => {
  expect(parseLength('6', unit)).toBeCloseTo(expectedFeet, 5);
});

test.each(['', 'abc', `10'6"x`, '1/0"', '-5', '1.2.3'])('rejects "%s"', (text) => {
  expect(() => parseLength(text, 'ft')).toThrow('is not a');
});

test('parseSignedLength negates feet and inches together', () => {
  expect(parseSignedLength(`-2' 6"`, 'ft')).toBe(-2.5);
});
