import { getCellText, getColumnLetter } from '../../lib/tables/cells';
import { Banner } from '../Banner';
import { ScrollBody } from '../Screen';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { SelectField } from '../SelectField';
import { Stack } from '../Stack';

const SAMPLE_ROW_COUNT = 50;
const SAMPLE_VALUE_COUNT = 3;
const NUMBER_FORMATS = [
  { value: '.', label: '1,234.50' },
  { value: ',', label: '1.234,50' },
];

function listColumnOptions({ rows }, { headers, firstRowIndex }) {
  const sampleRows = rows.slice(firstRowIndex, firstRowIndex + SAMPLE_ROW_COUNT);
  const columnCount = Math.max(headers.length, ...sampleRows.map((row) => row.length));
  const options = Array.from({ length: columnCount }, (_, index) => {
    const values = sampleRows.map((row) => getCellText(row[index])).filter(Boolean);
    return {
      value: index,
      label: [getColumnLetter(index), headers[index]].filter(Boolean).join(' · '),
      description: values.slice(0, SAMPLE_VALUE_COUNT).join('  |  '),
    };
  });
  return [
    { value: null, label: 'No column' },
    ...options.filter(({ value, description }) => headers[value] || description),
  ];
}

/** Shows the column that each field is read from. fieldLabels is { [field]: label }. */
export function ColumnMapping({ tableImport, fieldLabels }) {
  const {
    worksheet,
    overrides,
    content: { layout },
  } = tableImport.table;
  const options = listColumnOptions(worksheet, layout);
  return (
    <ScrollBody>
      {layout.headers.length === 0 && (
        <Banner
          isInset
          tone="warning"
          message="No header row was recognized. Check each column before you import."
        />
      )}
      <Stack>
        {Object.entries(fieldLabels).map(([field, label]) => (
          <SelectField
            key={field}
            label={label}
            options={options}
            value={layout.columns[field]}
            onChange={(index) =>
              tableImport.changeOverrides({ columns: { ...overrides.columns, [field]: index } })
            }
          />
        ))}
      </Stack>
      <Section title="Numbers are written as">
        <SegmentedControl
          label="Number format"
          options={NUMBER_FORMATS}
          value={layout.decimalSeparator}
          onChange={(decimalSeparator) => tableImport.changeOverrides({ decimalSeparator })}
        />
      </Section>
    </ScrollBody>
  );
}
