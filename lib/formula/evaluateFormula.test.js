import { evaluateFormula } from './evaluateFormula';

test.each([
  ['2*3^2', 18],
  ['-2^2', -4],
  ['(-2)^2', 4],
  ['2^3^2', 512],
  ['2^-1', 0.5],
  ['3 - -2^2 * 2', 11],
  ['6 × 4 ÷ 3 − 1', 7],
  ['=1+2', 3],
  ['round(1.005, 2)', 1.01],
  ['ceil(0.1 * 3 / 0.3)', 1],
  ['max(2, 7, 3)', 7],
  [`10' 6" * 2`, 21],
  [`10'-6"`, 10.5],
  [`10' - 6"`, 9.5],
  ['10’ 6”', 10.5],
  [`2' 4 1/2"`, 2.375],
  ['3/4"', 0.0625],
])('%s is %d', (text, expected) => {
  expect(evaluateFormula(text)).toBeCloseTo(expected, 9);
});

test.each([
  ['area * 6 / 12 / 27', { area: 900 }, 50 / 3],
  ['ceil(length / 20)', { length: 410 }, 21],
  ['Area * 6"', { area: 900 }, 450],
])('%s reads its variables', (text, variables, expected) => {
  expect(evaluateFormula(text, variables)).toBeCloseTo(expected, 9);
});

test.each([
  ['1/0', 'formulaDivisionByZero'],
  ['foo + 1', 'formulaUnknownVariable'],
  ['constructor', 'formulaUnknownVariable'],
  ['depth', 'formulaUnknownVariable'],
  ['area.x', 'formulaSyntax'],
  ['toString(1)', 'formulaUnknownFunction'],
  ['ceil(1,250)', 'formulaArgumentCount'],
  ['1,250', 'formulaSyntax'],
  ['2 +', 'formulaSyntax'],
  ['-', 'formulaSyntax'],
  ['()', 'formulaSyntax'],
  ['sqrt(-1)', 'formulaNotFinite'],
  [' ', 'formulaEmpty'],
])('"%s" throws %s', (text, code) => {
  expect(() => evaluateFormula(text, { area: 1, depth: null })).toThrow(
    expect.objectContaining({ code }),
  );
});

test('a formula past the length limit is refused', () => {
  expect(() => evaluateFormula('('.repeat(5000))).toThrow(
    expect.objectContaining({ code: 'formulaTooLong' }),
  );
});
