import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { SheetCard } from './SheetCard';

const TARGET_CARD_WIDTH = 220;
const CONTENT = { paddingHorizontal: SPACING.md, paddingBottom: SPACING.gutter };
const FULL_WIDTH_HEADER = { marginHorizontal: -SPACING.md };

/** header and emptyState are elements. */
export function SheetGrid({ sheets, header, emptyState, onOpenSheet, onOpenMenu }) {
  const columnCount = Math.max(2, Math.floor(useWindowDimensions().width / TARGET_CARD_WIDTH));
  return (
    <FlashList
      key={columnCount}
      data={sheets}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      contentContainerStyle={CONTENT}
      ListHeaderComponent={<View style={FULL_WIDTH_HEADER}>{header}</View>}
      ListEmptyComponent={emptyState}
      renderItem={({ item: sheet }) => (
        <SheetCard
          sheet={sheet}
          onPress={() => onOpenSheet(sheet)}
          onOpenMenu={() => onOpenMenu(sheet)}
        />
      )}
    />
  );
}
