import { parseNumber } from './parseNumber';

test.each([
  ['1,250', 1250],
  ['$1,234.50', 1234.5],
  ['2,4', 2.4],
  ['0,145', 0.145],
  ['1.234,5', 1234.5],
  ['.5', 0.5],
  ['−$3', -3],
  ['7.5%', 7.5],
])('parses %s as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', '1e3', '12 34', '1,23,4', 'Infinity'])('rejects "%s"', (text) => {
  expect(() => parseNumber(text)).toThrow('is not a number');
});
