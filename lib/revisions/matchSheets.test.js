import { matchSheets } from './matchSheets';

function matchNames(pageNames, sheetNames) {
  const toRecords = (names) => names.map((name, id) => ({ id, name }));
  return [...matchSheets(toRecords(pageNames), toRecords(sheetNames))];
}

test('case and separators do not matter', () => {
  expect(matchNames(['a101', 'S-2'], ['A-101'])).toEqual([[0, 0]]);
});

test('an exact number wins over one that differs in separators', () => {
  expect(matchNames(['A10.1'], ['A1.01', 'A10.1'])).toEqual([[0, 1]]);
});

test('a number that two sheets share matches neither', () => {
  expect(matchNames(['A-101'], ['A-101', 'A-101'])).toEqual([]);
});

test('a sheet is paired with only the first of two pages', () => {
  expect(matchNames(['A-101', 'A-101'], ['A-101'])).toEqual([[0, 0]]);
});
