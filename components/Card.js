import { Children } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';

export function Card({ style, ...props }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of rows with a divider between each pair. */
export function RowCard({ children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </View>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles(createStyles).divider} />;
}

const createStyles = (colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.gutter, gap: SPACING.md },
  divider: { height: 1, backgroundColor: colors.border },
});
