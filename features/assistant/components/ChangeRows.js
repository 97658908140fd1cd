import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';

const WRAPPING_ROW = { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 };
const VALUE = { flexShrink: 1 };

/** rows is a change summary's [{ label, before, after }]. A long value moves below its label. */
export function ChangeRows({ rows }) {
  return (
    <Stack gap="xs">
      {rows.map(({ label, before, after }) => (
        <Row key={label} gap="md" align="baseline" style={WRAPPING_ROW}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text
            variant="bodyMedium"
            isNumeric
            style={VALUE}
            accessibilityLabel={before === null ? after : `from ${before} to ${after}`}
          >
            {before !== null && <Text color="muted" isNumeric>{`${before} → `}</Text>}
            {after}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
