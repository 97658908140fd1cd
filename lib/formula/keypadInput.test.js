import { applyKey, closeBrackets } from './keypadInput';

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
