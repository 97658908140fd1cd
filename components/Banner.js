import { RADIUS, SPACING, TOUCH_TARGET } from '../constants/theme';
import { useTheme } from '../contexts/useTheme';
import { Button } from './Button';
import { Fill, Row } from './Stack';
import { Text } from './Text';

const BANNER = { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.gutter };
const INSET = { borderRadius: RADIUS.card, paddingHorizontal: SPACING.md };
const MESSAGE = { paddingVertical: SPACING.sm };

/** A status line with an optional action. Edge to edge, or with rounded corners when isInset. */
export function Banner({ message, tone = 'info', actionLabel, onAction, isInset }) {
  const { colors } = useTheme();
  return (
    <Row
      gap="md"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[BANNER, isInset && INSET, { backgroundColor: colors[`${tone}Background`] }]}
    >
      <Fill style={MESSAGE}>
        <Text variant="caption" color={tone}>
          {message}
        </Text>
      </Fill>
      {actionLabel && <Button variant="link" label={actionLabel} onPress={onAction} />}
    </Row>
  );
}
