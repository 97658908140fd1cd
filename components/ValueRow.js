import { Fill, Row } from './Stack';
import { Text } from './Text';

/** A label with a right-aligned figure, as in a cost breakdown. */
export function ValueRow({ label, value, isTotal, valueColor = 'text' }) {
  const variant = isTotal ? 'bodyMedium' : 'body';
  return (
    <Row gap="md" align="flex-start">
      <Fill>
        <Text variant={variant} color={isTotal ? 'text' : 'secondary'}>
          {label}
        </Text>
      </Fill>
      <Text variant={variant} color={valueColor} isNumeric>
        {value}
      </Text>
    </Row>
  );
}
