import { formatMoney, formatRate } from './formatMoney';
import { formatArea, formatDimension, formatLength } from './formatQuantity';

test('a length shows one decimal', () => {
  expect(formatLength(25, 'imperial')).toBe('25.0 ft');
});

test.each([
  [100, '100 sq ft'],
  [90.84, '90.8 sq ft'],
  [12345.67, '12,345.7 sq ft'],
])('area %d shows as %s', (area, expected) => {
  expect(formatArea(area, 'imperial')).toBe(expected);
});

test('metric converts the stored feet', () => {
  expect([formatLength(25, 'metric'), formatArea(100, 'metric')]).toEqual(['7.62 m', '9.29 m²']);
});

test('35.999 inches carries into feet', () => {
  expect(formatDimension(35.999 / 12, 'imperial')).toBe(`3' 0"`);
});

test('money rounds half up in decimal, where binary floats round down', () => {
  expect(formatMoney(1.005)).toBe('$1.01');
});

test('a negative amount puts its sign before the symbol', () => {
  expect(formatMoney(-1234.5, 'EUR')).toBe('−€1,234.50');
});

test('a rate keeps five decimals', () => {
  expect(formatRate(0.14525)).toBe('$0.14525');
});
