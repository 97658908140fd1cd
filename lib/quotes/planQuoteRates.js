import Big from 'big.js';
import { getCostedQuantity } from '../pricing/priceLine';
import { MAX_RATE_DECIMALS } from '../units/formatMoney';
import {
  extendRateCents,
  getOwnRate,
  isLumpSumQuote,
  listQuoteCells,
  sumCents,
} from './compareQuotes';

/** Divides price in proportion to the lines' own cost, or equally when a line has none. */
function spreadLumpSum(price, lines, costType) {
  const ownCents = lines.map((line) => extendRateCents(line, getOwnRate(line, costType)));
  const weights = ownCents.every((cents) => cents > 0) ? ownCents : lines.map(() => 1);
  const totalWeight = sumCents(weights);
  return lines.map((line, index) => ({
    line,
    rate: new Big(price)
      .times(weights[index])
      .div(totalWeight)
      .div(getCostedQuantity(line))
      .round(MAX_RATE_DECIMALS)
      .toNumber(),
  }));
}

/** Returns { isLumpSum, lineRates: [{ line, rate }] }: the rates that using reply would set. */
export function planQuoteRates(reply, lines, costType) {
  const cells = listQuoteCells(reply, lines);
  if (isLumpSumQuote(cells)) {
    const includedLines = lines.filter(
      (line, index) => cells[index].kind === 'included' && getCostedQuantity(line) > 0,
    );
    return { isLumpSum: true, lineRates: spreadLumpSum(reply.price, includedLines, costType) };
  }
  return {
    isLumpSum: false,
    lineRates: cells.flatMap(({ kind, rate }, index) =>
      kind === 'quoted' ? [{ line: lines[index], rate }] : [],
    ),
  };
}
