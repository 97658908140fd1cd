import { getWidestAmountText, layOutComparison } from './layOutComparison';

const buildColumn = (key, text = '$76,100.00') => ({ key, total: { text }, statedTotal: { text } });

function layOutQuotes(quoteCount, options, label = '01 · PVC main') {
  const quoteColumns = Array.from({ length: quoteCount }, (_, index) => buildColumn(index));
  return layOutComparison(
    { quoteColumns, ownColumn: buildColumn('own'), lineRows: [{ label }] },
    { tableWidth: 356, amountWidth: 75, requestedIndex: 0, ...options },
  );
}

const listKeys = ({ columns }) => columns.map(({ key }) => key);

test('three quotes and the own cost share a phone’s width below their labels', () => {
  expect(layOutQuotes(3)).toMatchObject({ columnWidth: 89, labelWidth: 0 });
});

test('labels go beside the cells in a wide table', () => {
  expect(layOutQuotes(3, { tableWidth: 926 })).toMatchObject({ columnWidth: 132, labelWidth: 398 });
});

test('the own cost gives way to a quote', () => {
  expect(listKeys(layOutQuotes(4))).toEqual([0, 1, 2, 3]);
});

test('the last page is full', () => {
  expect(listKeys(layOutQuotes(6, { requestedIndex: 4 }))).toEqual([2, 3, 4, 5]);
});

test('a wider amount leaves room for fewer columns', () => {
  expect(listKeys(layOutQuotes(6, { amountWidth: 112 }))).toEqual([0, 1]);
});

test.each([
  [30, 'beside', true],
  [80, 'above', false],
])('a label of %d characters goes %s one quote on a phone', (length, _, isBeside) => {
  expect(layOutQuotes(1, {}, 'x'.repeat(length)).labelWidth > 0).toBe(isBeside);
});

test('the widest amount is the longest total', () => {
  const quoteColumns = [buildColumn(0, '$9.00'), buildColumn(1, '$1,452,500.00')];

  expect(getWidestAmountText({ quoteColumns, ownColumn: null })).toBe('$0,000,000.00');
});
