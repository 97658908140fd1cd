const MIN_AMOUNT_TEXT = '$00,000.00';
const CELL_PADDING = 12;
const LABEL_PADDING = 24;
const PREFERRED_COLUMN_WIDTH = 132;
/** A label beside its cells needs room for two lines of text, within these lengths in characters. */
const MIN_LABEL_LINE_LENGTH = 18;
const MAX_LABEL_LINE_LENGTH = 40;

function listColumns({ quoteColumns, ownColumn }) {
  return ownColumn ? [...quoteColumns, ownColumn] : quoteColumns;
}

/** Returns text that is as wide as the table's widest amount, in tabular figures. */
export function getWidestAmountText(table) {
  return listColumns(table)
    .flatMap(({ total, statedTotal }) => [total.text, statedTotal.text])
    .reduce((widest, text) => (text.length > widest.length ? text : widest), MIN_AMOUNT_TEXT)
    .replace(/\d/g, '0');
}

function computeMinLabelWidth(table, amountWidth) {
  const characterWidth = amountWidth / getWidestAmountText(table).length;
  const lineLength = table.lineRows.reduce(
    (length, { label }) => Math.max(length, label.length / 2),
    MIN_LABEL_LINE_LENGTH,
  );
  return Math.min(lineLength, MAX_LABEL_LINE_LENGTH) * characterWidth + LABEL_PADDING;
}

/**
 * Fits table, from describeComparison, into tableWidth points. amountWidth is the rendered width of
 * getWidestAmountText. Returns { columns, startIndex, columnWidth, labelWidth }: the quotes from
 * requestedIndex that fit, and the own cost when every column does. labelWidth is 0 when a row's
 * label must go above its cells.
 */
export function layOutComparison(table, { tableWidth, amountWidth, requestedIndex }) {
  const { quoteColumns } = table;
  const allColumns = listColumns(table);
  const minColumnWidth = amountWidth + CELL_PADDING;
  const maxCount = Math.max(1, Math.floor(tableWidth / minColumnWidth));
  const startIndex = Math.max(0, Math.min(requestedIndex, quoteColumns.length - maxCount));
  const columns =
    allColumns.length <= maxCount
      ? allColumns
      : quoteColumns.slice(startIndex, startIndex + maxCount);

  const widthBesideLabel = (tableWidth - computeMinLabelWidth(table, amountWidth)) / columns.length;
  if (widthBesideLabel < minColumnWidth)
    return { columns, startIndex, columnWidth: tableWidth / columns.length, labelWidth: 0 };
  const columnWidth = Math.max(minColumnWidth, Math.min(widthBesideLabel, PREFERRED_COLUMN_WIDTH));
  return {
    columns,
    startIndex,
    columnWidth,
    labelWidth: tableWidth - columnWidth * columns.length,
  };
}
