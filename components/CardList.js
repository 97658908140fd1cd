import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { CENTERED_COLUMN } from './Screen';

const CONTENT = {
  ...CENTERED_COLUMN,
  padding: SPACING.gutter,
  paddingBottom: FLOATING_BUTTON_CLEARANCE,
};
/** Rows that appear at the top of the list must be shown, not scrolled past. */
const KEEP_SCROLL_OFFSET = { disabled: true };

/** A FlashList in the centered column of a ScrollBody. Wrap each row in a CardListRow. */
export function CardList({ contentContainerStyle, ...props }) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={{ ...CONTENT, ...contentContainerStyle }}
      {...props}
    />
  );
}

/** One row of a virtualized RowCard. isFirst and isLast round the card's corners. */
export function CardListRow({ isFirst, isLast, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {children}
    </View>
  );
}

const createStyles = (colors) => ({
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
