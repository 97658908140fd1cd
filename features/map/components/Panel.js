import { IconButton } from '../../../components/IconButton';
import { Fill, Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';

/** The bar below the map that describes one thing. children are its actions. */
export function Panel({ caption, title, note, onClose, children }) {
  const styles = useStyles(createStyles);
  return (
    <Stack gap="sm" style={styles.panel}>
      <Row align="flex-start">
        <Fill>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {caption}
          </Text>
          <Text variant="heading" isNumeric numberOfLines={2} aria-live="polite">
            {title}
          </Text>
          {Boolean(note) && (
            <Text variant="caption" color="secondary">
              {note}
            </Text>
          )}
        </Fill>
        {onClose && (
          <IconButton icon="close" label="Close" style={styles.closeButton} onPress={onClose} />
        )}
      </Row>
      {children}
    </Stack>
  );
}

const createStyles = (colors) => ({
  panel: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  closeButton: { marginRight: -SPACING.md, marginTop: -SPACING.sm },
});
