import { Text } from '../../../components/Text';
import { getLineNumber } from '../../../lib/estimate/lineLabels';

export function LineTitle({ line }) {
  return (
    <Text numberOfLines={4}>
      <Text variant="caption" color="muted" isNumeric>{`${getLineNumber(line)}  `}</Text>
      {line.description}
    </Text>
  );
}
