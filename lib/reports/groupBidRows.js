import { toDecimalString } from '../pricing/cents';

/** An extension has exactly two decimals, so rounding its product gives exact cents. */
const sumExtensionCents = (rows) =>
  rows.reduce((sum, { extension }) => sum + Math.round(Number(extension) * 100), 0);

/**
 * Groups formRows, the bid form rows of the base bid or of one alternate, in the order of sections
 * (groupLinesByScope's result). Returns [{ scope, title, rows, total }].
 */
export function groupBidRows(formRows, sections) {
  const rowsByLineId = new Map(formRows.map((row) => [row.line.id, row]));
  return sections
    .filter(({ lines }) => rowsByLineId.has(lines[0].id))
    .map(({ scope, lines }) => {
      const rows = lines.map((line) => rowsByLineId.get(line.id));
      const total = toDecimalString(sumExtensionCents(rows));
      return { scope, title: scope?.name ?? 'Other work', rows, total };
    });
}
