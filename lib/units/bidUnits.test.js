import { convertQuantity, getUnitDimension, normalizeUnit } from './bidUnits';

test.each([
  ['CY', ['C Y', 'C.Y.', 'CU YD']],
  ['LF', ['Ft', 'L F', 'L.F.', 'LIN FT']],
  ['LS', ['L.S.', 'LSUM', 'LUMP SUM', 'psch']],
  ['SF', ['S F', 'Sft', 'SQ FT', 'sq ft']],
  ['SY', ['S Y', 'SQ YD', 'Syd']],
  ['EA', ['Each', 'St', 'Stk']],
  ['STA', ['ROAD STA']],
  ['DLR', ['$', 'Dlr']],
  ['m²', ['m2', 'M²']],
])('%s is the canonical spelling of %j', (expected, spellings) => {
  expect(spellings.map(normalizeUnit)).toEqual(spellings.map(() => expected));
});

test('an unknown unit is kept as typed', () => {
  expect(normalizeUnit(' Amby ')).toBe('Amby');
});

test('an unknown unit has no dimension', () => {
  expect(getUnitDimension('SYS')).toBeNull();
});

test.each([
  [900, 'sq ft', 'SY', 100],
  [1250, 'ft', 'STA', 12.5],
  [10, 'LF', 'm', 3.048],
  [1, 'CY', 'm3', 0.764555],
  [3000, 'LB', 'TON', 1.5],
  [4, 'Amby', 'AMBY', 4],
])('%d %s converts to %s', (value, fromUnit, toUnit, expected) => {
  expect(convertQuantity(value, fromUnit, toUnit)).toBeCloseTo(expected, 6);
});

test.each([
  ['SF', 'LF'],
  ['HR', 'DAY'],
  ['EA', 'LS'],
  ['AMBY', 'STR'],
])('%s does not convert to %s', (fromUnit, toUnit) => {
  expect(() => convertQuantity(1, fromUnit, toUnit)).toThrow(
    expect.objectContaining({ code: 'unitsNotConvertible' }),
  );
});
