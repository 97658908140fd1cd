import { SPACING } from '../../constants/theme';
import { parseCellNumber } from '../../lib/tables/cellNumbers';
import { getColumnLetter } from '../../lib/tables/cells';
import { formatCount } from '../../lib/units/formatNumber';
import { Banner } from '../Banner';
import { RowCard } from '../Card';
import { ListRow } from '../ListRow';
import { SelectField } from '../SelectField';
import { Stack } from '../Stack';

const SUMMARY = { padding: SPACING.gutter };

function describeColumns(columns, fieldLabels) {
  return Object.entries(fieldLabels)
    .filter(([field]) => columns[field] !== null)
    .map(([field, label]) => `${label} ${getColumnLetter(columns[field])}`.replace(/ /g, '\u00A0'))
    .join(' · ');
}

function getLayoutWarning({ items, layout: { headers, ambiguousText, decimalSeparator } }) {
  if (items.length === 0)
    return 'No items found here. Choose the columns, or another worksheet or file.';
  if (headers.length === 0)
    return 'No header row was recognized, so the columns were chosen from their values.';
  if (!ambiguousText) return null;
  return `“${ambiguousText}” was read as ${parseCellNumber(ambiguousText, decimalSeparator)}. Check the number format.`;
}

/** The top of a preview: the worksheet, the columns in use, and whatever the reader had to assume. */
export function TableSummary({ tableImport, fieldLabels, onShowTab, children }) {
  const { worksheets, worksheet, content } = tableImport.table;
  const layoutWarning = getLayoutWarning(content);
  return (
    <Stack style={SUMMARY}>
      {worksheets.length > 1 && (
        <SelectField
          label="Worksheet"
          value={worksheet.name}
          onChange={tableImport.selectWorksheet}
          options={worksheets.map(({ name, rows, isHidden }) => ({
            value: name,
            label: name,
            description: formatCount(rows.length, 'row') + (isHidden ? ' · hidden' : ''),
          }))}
        />
      )}
      <RowCard>
        <ListRow
          title="Columns"
          subtitle={describeColumns(content.layout.columns, fieldLabels) || 'None chosen'}
          hasChevron
          onPress={() => onShowTab('columns')}
        />
      </RowCard>
      {layoutWarning && (
        <Banner
          isInset
          tone="warning"
          message={layoutWarning}
          actionLabel="Check"
          onAction={() => onShowTab('columns')}
        />
      )}
      {content.warnings.length > 0 && (
        <Banner
          isInset
          tone="warning"
          message={`${formatCount(content.warnings.length, 'item needs', 'items need')} a look.`}
          actionLabel="Show"
          onAction={() => onShowTab('skipped')}
        />
      )}
      {children}
    </Stack>
  );
}
