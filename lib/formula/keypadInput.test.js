import { evaluateFormula } from './evaluateFormula';
import { applyKey, applyKeyToResult, closeBrackets, formatCarriedResult } from './keypadInput';

test.each([
  [['1', '0', "'", '3', '"', '1', '/', '1', '6'], `10' 3 1/16"`],
  [['area', '6', '"'], 'area × 6"'],
  [['2', '+', '×', '3'], '2 × 3'],
  [['2', '×', '−', '3'], '2 × −3'],
  [['2', '×', 'length', 'backspace', 'backspace'], '2'],
  [['1', '/', '2', 'backspace', 'backspace'], '1'],
  [['×', "'", '/'], ''],
])('the keys %j give "%s"', (keys, expected) => {
  expect(keys.reduce((text, key) => applyKey(text, key), '')).toBe(expected);
});

test('open brackets are closed', () => {
  expect(closeBrackets('ceil((1 + 2) × (3')).toBe('ceil((1 + 2) × (3))');
});

test('a digit after "=" starts a new calculation', () => {
  expect(applyKeyToResult('12', '5')).toBe('5');
});

test('an operator after "=" continues from the result', () => {
  expect(applyKeyToResult('12', '×')).toBe('12 × ');
});

test('a carried negative result is the base of a following power', () => {
  expect(evaluateFormula(`${formatCarriedResult(-5)} ^ 2`)).toBe(25);
});
