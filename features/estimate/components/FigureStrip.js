import { View } from 'react-native';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { FONTS, RADIUS, SPACING } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';

/** A card of two or three figures side by side, each { label, value, color? }. */
export function FigureStrip({ figures }) {
  const styles = useStyles(createStyles);
  return (
    <Row align="flex-start" style={styles.strip}>
      {figures.map(({ label, value, color }) => (
        <View key={label} style={styles.figure}>
          <Text variant="caption" color="muted" align="center">
            {label}
          </Text>
          <Text variant="heading" color={color} align="center" isNumeric style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const createStyles = (colors) => ({
  strip: {
    flexWrap: 'wrap',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // A long figure takes the width it needs, so that it never breaks between digits.
  figure: { flexGrow: 1, maxWidth: '100%' },
  value: { fontFamily: FONTS.medium },
});
