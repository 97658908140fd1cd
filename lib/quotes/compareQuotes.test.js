import { listLineItems } from '../../store/estimate/selectors';
import { buildLineRates, buildReply, buildSewerProject } from '../../tests/support/buildQuotes';
import { compareQuotes, listQuoteCells } from './compareQuotes';

const lines = listLineItems(buildSewerProject());
const OPTIONS = { costType: 'material', shouldPlugGaps: false };
const buildRatedReply = (id, rates, fields) =>
  buildReply({ id, lineRates: buildLineRates(lines, rates), ...fields });

const valley = buildRatedReply('valley', [36.5, 3150, 19]);
const ridge = buildRatedReply('ridge', [38.1, 2980, 21.4]);
const delta = buildRatedReply('delta', [34.9, null, 18.25]);

test('rates are extended by the quantities, cheapest first', () => {
  const { quotes } = compareQuotes([ridge, valley], lines, OPTIONS);

  expect(quotes.map(({ totalCents, isLowest }) => [totalCents, isLowest])).toEqual([
    [7_610_000, true],
    [7_729_000, false],
  ]);
  expect(quotes[1].percentAboveLowest).toBeCloseTo(1.564, 3);
});

test.each([
  ['an excluded line', delta],
  ['a line without a rate', buildRatedReply('delta', [34.9, undefined, 18.25])],
])('a quote with %s is incomplete and sorts last', (_, reply) => {
  const { quotes } = compareQuotes([reply, valley], lines, OPTIONS);

  expect(quotes[1]).toMatchObject({
    totalCents: 4_569_000,
    isComplete: false,
    isLowest: false,
    percentAboveLowest: null,
  });
});

test('an incomplete quote is not lowest even when it is the only one', () => {
  expect(compareQuotes([delta], lines, OPTIONS).quotes[0].isLowest).toBe(false);
});

test('plugging a gap with the own rate levels the quote', () => {
  const { quotes } = compareQuotes([valley, delta], lines, { ...OPTIONS, shouldPlugGaps: true });

  expect(quotes[0]).toMatchObject({
    reply: delta,
    totalCents: 4_569_000 + 9 * 330_000,
    isLeveled: true,
    isLowest: true,
  });
});

test('a gap stays open when the line has no own rate', () => {
  const unpricedLines = lines.map((line) => ({ ...line, materialRate: 0 }));

  expect(
    compareQuotes([delta], unpricedLines, { ...OPTIONS, shouldPlugGaps: true }).quotes[0]
      .isComplete,
  ).toBe(false);
});

test('a rate of zero is a price', () => {
  expect(
    compareQuotes([buildRatedReply('free', [1, 0, 1])], lines, OPTIONS).quotes[0].isComplete,
  ).toBe(true);
});

test('a lump sum covers every line', () => {
  expect(compareQuotes([buildReply({ price: 70_000 })], lines, OPTIONS).quotes[0]).toMatchObject({
    totalCents: 7_000_000,
    isComplete: true,
  });
});

test('a lump sum with an exclusion is incomplete', () => {
  const reply = buildRatedReply('lump', [undefined, null, undefined], { price: 50_000 });

  expect(compareQuotes([reply], lines, OPTIONS).quotes[0]).toMatchObject({
    totalCents: 5_000_000,
    isComplete: false,
  });
});

test.each([
  ['material', 8_087_500],
  ['subcontract', 12_537_500],
])('the own %s cost is %d cents', (costType, expectedCents) => {
  expect(compareQuotes([], lines, { ...OPTIONS, costType }).own.totalCents).toBe(expectedCents);
});

test('rates match by description in a copy with new line ids', () => {
  const copiedLines = lines.map((line) => ({ ...line, id: `copy ${line.id}` }));

  expect(listQuoteCells(valley, copiedLines).map(({ rate }) => rate)).toEqual([36.5, 3150, 19]);
});

test('a rate does not apply after the line changes unit', () => {
  expect(listQuoteCells(valley, [{ ...lines[0], unit: 'M' }])).toEqual([{ kind: 'missing' }]);
});

test('a stated total above the extended rates is reported as a difference', () => {
  const reply = { ...valley, price: 78_600 };

  expect(compareQuotes([reply], lines, OPTIONS).quotes[0].statedDifferenceCents).toBe(250_000);
});

test.each([
  ['a lump sum', buildReply({ price: 70_000 })],
  ['a plugged gap', { ...delta, price: 45_690 }],
])('%s causes no stated difference', (_, reply) => {
  const { quotes } = compareQuotes([reply], lines, { ...OPTIONS, shouldPlugGaps: true });

  expect(quotes[0].statedDifferenceCents).toBe(0);
});

describe('a line that neither of two replies prices', () => {
  const replies = [delta, buildRatedReply('ridge', [38.1, undefined, 21.4])];

  test('does not keep them from being ranked', () => {
    const { quotes } = compareQuotes(replies, lines, OPTIONS);

    expect(quotes.map(({ totalCents, isLowest }) => [totalCents, isLowest])).toEqual([
      [4_569_000, true],
      [5_047_000, false],
    ]);
  });

  test('is listed as unquoted', () => {
    expect(compareQuotes(replies, lines, OPTIONS).unquotedLines).toEqual([lines[1]]);
  });

  test('is left out of the own cost', () => {
    expect(compareQuotes(replies, lines, OPTIONS).own.totalCents).toBe(5_117_500);
  });
});

test('replies that price none of the lines are incomplete', () => {
  const otherLines = [{ ...lines[0], id: 'other', description: 'Excavation' }];

  const { quotes } = compareQuotes([valley, ridge], otherLines, OPTIONS);

  expect(quotes.map(({ isComplete }) => isComplete)).toEqual([false, false]);
});
