import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { FONTS, RADIUS, SPACING } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';

/** A card of two or three figures side by side, each { label, value, color? }. */
export function FigureStrip({ figures }) {
  const styles = useStyles(createStyles);
  return (
    <Row align="flex-start" style={styles.strip}>
      {figures.map(({ label, value, color }) => (
        <Fill key={label}>
          <Text variant="caption" color="muted" align="center">
            {label}
          </Text>
          <Text variant="heading" color={color} align="center" isNumeric style={styles.value}>
            {value}
          </Text>
        </Fill>
      ))}
    </Row>
  );
}

const createStyles = (colors) => ({
  strip: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: { fontFamily: FONTS.medium },
});
