import { getLineTitle } from '../estimate/lineLabels';
import { formatDate } from '../formatDate';
import { getCostedQuantity } from '../pricing/priceLine';
import { formatMoney, formatRate } from '../units/formatMoney';
import { formatCount, formatNumber } from '../units/formatNumber';

// A cell is { text?, color?, caption?, badge?, isStrong? }.

const CELLS_WITHOUT_RATE = {
  included: { text: 'In lump sum', color: 'muted' },
  excluded: { text: 'Excluded', color: 'warning' },
  missing: { text: 'No price', color: 'warning' },
};
const MAX_NAMED_LINE_COUNT = 3;
const EMPTY_CELL = { text: '–', color: 'muted' };

function describeRank({ isComplete, isLowest, percentAboveLowest }) {
  if (!isComplete) return { label: 'Incomplete', tone: 'warning' };
  if (isLowest) return { label: 'Lowest', tone: 'success' };
  if (percentAboveLowest === null) return null;
  return { label: `+${formatNumber(percentAboveLowest, { minDecimals: 1, maxDecimals: 1 })}%` };
}

function describeRate({ kind, rate }, currency) {
  if (kind === 'quoted') return { text: formatRate(rate, currency) };
  if (kind === 'plugged')
    return { text: formatRate(rate, currency), color: 'info', caption: 'Your rate' };
  return CELLS_WITHOUT_RATE[kind];
}

function describeQuoteColumn(quote, currency) {
  const { reply, isLeveled, isInEstimate } = quote;
  return {
    key: reply.id,
    title: quote.vendorName,
    caption: isInEstimate ? 'In estimate' : null,
    quote,
    total: {
      text: formatMoney(quote.totalCents / 100, currency),
      isStrong: true,
      caption: isLeveled ? 'Leveled' : null,
      badge: describeRank(quote),
    },
    statedTotal: {
      text: formatMoney(reply.price, currency),
      color: quote.statedDifferenceCents === 0 ? 'text' : 'warning',
      caption: quote.statedDifferenceCents === 0 ? null : 'Differs',
    },
    rates: quote.cells.map((cell) => describeRate(cell, currency)),
    source: { text: formatDate(reply.receivedAt), caption: reply.sourceRef },
  };
}

function describeOwnColumn({ rates, totalCents, isComplete }, currency) {
  return {
    key: 'own',
    title: 'Your cost',
    total: {
      text: formatMoney(totalCents / 100, currency),
      isStrong: true,
      caption: isComplete ? null : 'Partly priced',
    },
    statedTotal: EMPTY_CELL,
    rates: rates.map((rate) =>
      rate === 0 ? { text: 'No rate', color: 'muted' } : { text: formatRate(rate, currency) },
    ),
    source: EMPTY_CELL,
  };
}

function describeUnquotedLines(lines) {
  const names = lines.slice(0, MAX_NAMED_LINE_COUNT).map(({ description }) => description);
  if (lines.length > names.length) names.push(`and ${lines.length - names.length} more`);
  return `The totals leave out ${formatCount(lines.length, 'line')} that no vendor priced: ${names.join('; ')}.`;
}

/**
 * Takes the result of compareScope. Returns { quoteColumns, ownColumn, totalRows, lineRows,
 * sourceRow }, where a row is { key, label, caption?, getCell(column) } or { key, warning }.
 * ownColumn is null while no line is priced.
 */
export function describeComparison({ lines, unquotedLines, quotes, own }, currency) {
  const totalRow = { key: 'total', label: 'Total', getCell: (column) => column.total };
  const statedTotalRow = {
    key: 'statedTotal',
    label: 'Total on the vendor’s quote',
    getCell: (column) => column.statedTotal,
  };
  const hasStatedDifference = quotes.some((quote) => quote.statedDifferenceCents !== 0);
  return {
    quoteColumns: quotes.map((quote) => describeQuoteColumn(quote, currency)),
    ownColumn: own.totalCents === 0 ? null : describeOwnColumn(own, currency),
    totalRows: [
      totalRow,
      hasStatedDifference && statedTotalRow,
      unquotedLines.length > 0 && {
        key: 'unquoted',
        warning: describeUnquotedLines(unquotedLines),
      },
    ].filter(Boolean),
    lineRows: lines.map((line, index) => ({
      key: line.id,
      label: getLineTitle(line),
      caption: `${formatNumber(getCostedQuantity(line))} ${line.unit}`,
      getCell: (column) => column.rates[index],
    })),
    sourceRow: { key: 'source', label: 'Received', getCell: (column) => column.source },
  };
}
