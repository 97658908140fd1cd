import Big from 'big.js';
import { toCents } from '../pricing/cents';
import { computeUnitCost, getCostedQuantity } from '../pricing/priceLine';
import { isSameUnit } from '../units/bidUnits';

// costType is 'material' or 'subcontract': what a quote would replace in the estimate.

export function getOwnRate(line, costType) {
  return costType === 'material' ? line.materialRate : computeUnitCost(line).round(5).toNumber();
}

export function extendRateCents(line, rate) {
  return toCents(new Big(getCostedQuantity(line)).times(rate));
}

export const sumCents = (amounts) => amounts.reduce((sum, cents) => sum + cents, 0);

/**
 * Returns, for each line, the reply's entry for it or null. An imported copy has new line ids, so
 * an entry whose line is absent matches by description, once. A rate for another unit never matches.
 */
export function matchLineRates(reply, lines) {
  const lineIds = new Set(lines.map(({ id }) => id));
  const entriesByLineId = new Map(reply.lineRates.map((entry) => [entry.lineItemId, entry]));
  const unmatchedEntries = reply.lineRates.filter(({ lineItemId }) => !lineIds.has(lineItemId));
  return lines.map((line) => {
    const entry = entriesByLineId.get(line.id);
    if (entry) return entry.rate === null || isSameUnit(entry.unit, line.unit) ? entry : null;
    const index = unmatchedEntries.findIndex(
      ({ description, unit }) => description === line.description && isSameUnit(unit, line.unit),
    );
    return index === -1 ? null : unmatchedEntries.splice(index, 1)[0];
  });
}

/** Returns a { kind, rate? } for each line. kind is 'quoted', 'included', 'excluded' or 'missing'. */
export function listQuoteCells(reply, lines) {
  const hasLineRates = reply.lineRates.some(({ rate }) => rate !== null);
  return matchLineRates(reply, lines).map((entry) => {
    if (entry)
      return entry.rate === null ? { kind: 'excluded' } : { kind: 'quoted', rate: entry.rate };
    if (hasLineRates) return { kind: 'missing' };
    return reply.unitRate !== null && lines.length === 1
      ? { kind: 'quoted', rate: reply.unitRate }
      : { kind: 'included' };
  });
}

const isGap = ({ kind }) => kind === 'excluded' || kind === 'missing';

export function isLumpSumQuote(cells) {
  return cells.length === 0 || cells.some(({ kind }) => kind === 'included');
}

function sumExtendedCents(cells, lines) {
  return sumCents(cells.map(({ rate = 0 }, index) => extendRateCents(lines[index], rate)));
}

function priceQuote(reply, quotedCells, lines, { costType, shouldPlugGaps }) {
  const cells = quotedCells.map((cell, index) => {
    const ownRate = shouldPlugGaps && isGap(cell) ? getOwnRate(lines[index], costType) : 0;
    return ownRate > 0 ? { kind: 'plugged', rate: ownRate } : cell;
  });
  const priceCents = toCents(reply.price);
  const lumpSumCents = isLumpSumQuote(cells) ? priceCents : 0;
  return {
    reply,
    cells,
    totalCents: lumpSumCents + sumExtendedCents(cells, lines),
    /** The vendor's own total minus its extended rates: freight, tax or a changed quantity. */
    statedDifferenceCents: priceCents - lumpSumCents - sumExtendedCents(quotedCells, lines),
    isComplete: !cells.some(isGap),
    isLeveled: cells.some(({ kind }) => kind === 'plugged'),
  };
}

/**
 * Returns, for each line, whether it is compared. Between two or more replies, a line that none of
 * them prices cannot change their rank: no supplier quotes excavation.
 */
function listComparedFlags(cellsByReply, lines) {
  const pricedFlags = lines.map((line, index) =>
    cellsByReply.some((cells) => !isGap(cells[index])),
  );
  return cellsByReply.length > 1 && pricedFlags.includes(true)
    ? pricedFlags
    : lines.map(() => true);
}

/**
 * Extends each reply by the lines' quantities. Returns { lines, unquotedLines, quotes, own }, where
 * the totals cover lines and leave out unquotedLines. Complete quotes sort first, cheapest first,
 * and only those get isLowest or percentAboveLowest.
 */
export function compareQuotes(replies, scopeLines, options) {
  const cellsByReply = replies.map((reply) => listQuoteCells(reply, scopeLines));
  const comparedFlags = listComparedFlags(cellsByReply, scopeLines);
  const filterCompared = (items) => items.filter((item, index) => comparedFlags[index]);
  const lines = filterCompared(scopeLines);
  const quotes = replies
    .map((reply, index) => priceQuote(reply, filterCompared(cellsByReply[index]), lines, options))
    .sort(
      (first, second) =>
        second.isComplete - first.isComplete || first.totalCents - second.totalCents,
    );
  const lowestCents = quotes[0]?.totalCents;
  const ownRates = lines.map((line) => getOwnRate(line, options.costType));
  return {
    lines,
    unquotedLines: scopeLines.filter((line, index) => !comparedFlags[index]),
    quotes: quotes.map((quote) => ({
      ...quote,
      isLowest: quote.isComplete && quote.totalCents === lowestCents,
      percentAboveLowest:
        quote.isComplete && lowestCents > 0
          ? ((quote.totalCents - lowestCents) / lowestCents) * 100
          : null,
    })),
    own: {
      rates: ownRates,
      totalCents: sumCents(ownRates.map((rate, index) => extendRateCents(lines[index], rate))),
      isComplete: ownRates.every((rate) => rate !== 0),
    },
  };
}

/** A line keeps a rate's source after the rate is changed, so only a rate as applied counts. */
function listQuoteSources(lines) {
  return lines.flatMap((line) =>
    Object.entries(line.rateSources)
      .filter(([field, { kind, appliedRate }]) => kind === 'quote' && line[field] === appliedRate)
      .map(([field, { referenceId }]) => ({ field, replyId: referenceId })),
  );
}

/** Returns a Set of the ids of the replies that price any of lines. */
export function collectUsedReplyIds(lines) {
  return new Set(listQuoteSources(lines).map(({ replyId }) => replyId));
}

/** Returns the cost type that a quote is already used as on lines, and otherwise 'material'. */
export function getInitialCostType(lines) {
  const hasSubcontract = listQuoteSources(lines).some(({ field }) => field === 'subcontractRate');
  return hasSubcontract ? 'subcontract' : 'material';
}
