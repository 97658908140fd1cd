import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { formatNumber } from '../../lib/units/formatNumber';
import { Divider } from '../Card';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { SectionBand } from '../Section';

const REASON_LABELS = {
  title: 'A title',
  header: 'Column headings',
  section: 'Section heading, used as a scope',
  total: 'A total',
  note: 'A note',
  noQuantity: 'No quantity or unit',
  noDescription: 'No description',
  notARate: 'No code, unit or rate',
  shiftedCells: 'More cells than the header; look for a stray comma',
  tooLong: 'A cell is too long',
  outOfRange: 'The number is out of range',
  duplicate: 'Repeats an earlier row',
  noUnit: 'No unit',
  negativeQuantity: 'Negative quantity',
  lumpSumAsOne: 'Lump sum without a quantity, read as 1',
  blankQuantity: 'Quantity is blank',
  unreadableQuantity: 'Quantity is not a number, left blank',
  unreadableRate: 'Rate is not a number, left unpriced',
  unknownCostType: 'Cost type not recognized, so yours applies',
};
const EXPECTED_REASONS = ['title', 'header', 'section', 'total', 'note'];

function toListRows(title, rows) {
  return rows.length === 0 ? [] : [{ title, count: rows.length }, ...rows];
}

function renderRow({ item: row }) {
  if (row.title) return <SectionBand title={row.title} value={formatNumber(row.count)} />;
  return (
    <ListRow title={`Row ${row.rowNumber} · ${REASON_LABELS[row.reason]}`} subtitle={row.text} />
  );
}

/** Lists the rows that were imported with a warning, then those that were not imported. */
export function SkippedRowList({ skippedRows, warnings }) {
  const rows = useMemo(
    () => [
      ...toListRows('Imported, but check', warnings),
      ...toListRows(
        'Not read as items',
        skippedRows.filter(({ reason }) => !EXPECTED_REASONS.includes(reason)),
      ),
      ...toListRows(
        'Titles, headings and totals',
        skippedRows.filter(({ reason }) => EXPECTED_REASONS.includes(reason)),
      ),
    ],
    [skippedRows, warnings],
  );
  if (rows.length === 0)
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title="Nothing skipped"
        message="Every row of this file is an item."
      />
    );
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => (row.title ? 'band' : 'row')}
      ItemSeparatorComponent={Divider}
    />
  );
}
