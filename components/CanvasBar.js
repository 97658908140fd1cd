import { Fill, Row } from './Stack';
import { Text } from './Text';
import { SPACING } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';

/** The bar below a canvas: a status on the left, and children on the right. */
export function CanvasBar({ title, caption, children }) {
  const styles = useStyles(createStyles);
  return (
    <Row style={styles.bar}>
      <Fill aria-live="polite">
        <Text variant="bodyMedium">{title}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </Fill>
      {children}
    </Row>
  );
}

const createStyles = (colors) => ({
  bar: {
    minHeight: 68,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
