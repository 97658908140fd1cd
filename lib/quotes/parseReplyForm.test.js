import { listLineItems } from '../../store/estimate/selectors';
import { buildSewerProject } from '../../tests/support/buildQuotes';
import { parseReplyForm } from './parseReplyForm';

const lines = listLineItems(buildSewerProject());

test('a blank price is the sum of the extended rates', () => {
  expect(
    parseReplyForm({ main: '$36.50', manhole: '3,150', lateral: '19' }, [], lines).amounts.price,
  ).toBe(76_100);
});

test('a typed price is kept beside the rates', () => {
  expect(parseReplyForm({ main: '36.50', price: '40,000' }, [], lines).amounts.price).toBe(40_000);
});

test('an excluded line has a null rate, and a blank line has no entry', () => {
  const { lineRates } = parseReplyForm(
    { main: '36.50', manhole: 'ignored' },
    ['manhole'],
    lines,
  ).amounts;

  expect(lineRates.map(({ lineItemId, rate }) => [lineItemId, rate])).toEqual([
    ['main', 36.5],
    ['manhole', null],
  ]);
});

test.each([
  [{}, 'price', 'quotePriceRequired'],
  [{ price: '-5' }, 'price', 'quoteAmountNegative'],
  [{ price: '10', main: 'abc' }, 'main', 'invalidNumber'],
])('%j fails on %s with %s', (texts, fieldName, code) => {
  expect(parseReplyForm(texts, [], lines)).toMatchObject({
    amounts: null,
    errors: { [fieldName]: { code } },
  });
});
