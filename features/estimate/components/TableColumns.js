import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';

// A column is { title, width }, with width in points at the default text size.

const MIN_TABLE_WIDTH = 700;

/** True where the window, inside its safe area and at the user's text size, fits the columns. */
export function useIsTableLayout() {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (width - insets.left - insets.right) / fontScale >= MIN_TABLE_WIDTH;
}

export function TableCell({ column, variant = 'caption', color = 'secondary', children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Text
      variant={variant}
      color={color}
      align="right"
      isNumeric
      style={{ minWidth: column.width * fontScale }}
    >
      {children || '—'}
    </Text>
  );
}

/** The title row of a table. endPadding is the space that its rows keep after the last column. */
export function TableTitles({ columns, endPadding }) {
  const styles = useStyles(createStyles);
  return (
    <Row style={[styles.titles, { paddingRight: endPadding }]}>
      <Fill>
        <Text variant="captionMedium" color="muted">
          Bid item
        </Text>
      </Fill>
      {columns.map((column) => (
        <TableCell key={column.title} column={column} variant="captionMedium" color="muted">
          {column.title}
        </TableCell>
      ))}
    </Row>
  );
}

const createStyles = (colors) => ({
  titles: {
    paddingLeft: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
});
