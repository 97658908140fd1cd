import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CardList, CardListRow } from '../../../components/CardList';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { useSetting } from '../../../contexts/useSettings';
import { describeComparison } from '../../../lib/quotes/describeComparison';
import { getWidestAmountText, layOutComparison } from '../../../lib/quotes/layOutComparison';
import { ComparisonHeader } from './ComparisonHeader';
import { ComparisonRow } from './ComparisonRow';

const MAX_CONTENT_WIDTH = 960;
const BORDER_WIDTH = 1;
/** Applies until the widest amount is measured. */
const INITIAL_AMOUNT_WIDTH = 76;
const COLLAPSED_LINE_COUNT = 8;
const EXPAND_ROW = { key: 'expand' };
const HEADER = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.gutter,
  paddingTop: SPACING.md,
};
const LIST = { maxWidth: MAX_CONTENT_WIDTH, paddingTop: 0, paddingBottom: SPACING.gutter };
const HIDDEN = { position: 'absolute', opacity: 0, pointerEvents: 'none' };
const FOOTER = { paddingTop: SPACING.md, gap: 20 };

function useTableWidth() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width - left - right, MAX_CONTENT_WIDTH) - 2 * (SPACING.gutter + BORDER_WIDTH);
}

/** Reports the width of text as a total, at the user's text size, without showing it. */
function AmountMeasurer({ text, onMeasure }) {
  return (
    <View
      aria-hidden
      style={HIDDEN}
      onLayout={({ nativeEvent }) => onMeasure(nativeEvent.layout.width)}
    >
      <Text variant="captionMedium" isNumeric>
        {text}
      </Text>
    </View>
  );
}

/**
 * comparison comes from compareScope. The vendors' names stay in view while the rows scroll, and
 * children follow the last row.
 */
export function ComparisonTable({ comparison, selectedQuote, onSelect, children }) {
  const currency = useSetting('currency');
  const [requestedIndex, setRequestedIndex] = useState(0);
  const tableWidth = useTableWidth();
  const [amountWidth, setAmountWidth] = useState(INITIAL_AMOUNT_WIDTH);
  const [isExpanded, setIsExpanded] = useState(false);
  const table = useMemo(() => describeComparison(comparison, currency), [comparison, currency]);
  const layout = layOutComparison(table, { tableWidth, amountWidth, requestedIndex });
  const { totalRows, lineRows, sourceRow } = table;
  const shownLineRows =
    isExpanded || lineRows.length <= COLLAPSED_LINE_COUNT + 1
      ? lineRows
      : [...lineRows.slice(0, COLLAPSED_LINE_COUNT), EXPAND_ROW];

  function renderRowContent(row) {
    if (row.warning) return <Banner tone="warning" message={row.warning} />;
    if (row === EXPAND_ROW)
      return (
        <Button
          variant="link"
          label={`Show all ${lineRows.length} lines`}
          onPress={() => setIsExpanded(true)}
        />
      );
    return (
      <ComparisonRow row={row} layout={layout} selectedQuote={selectedQuote} onSelect={onSelect} />
    );
  }

  return (
    <>
      <AmountMeasurer text={getWidestAmountText(table)} onMeasure={setAmountWidth} />
      <View style={HEADER}>
        <ComparisonHeader
          layout={layout}
          quoteCount={comparison.quotes.length}
          selectedQuote={selectedQuote}
          onSelect={onSelect}
          onChangeIndex={setRequestedIndex}
        />
      </View>
      <CardList
        data={[...totalRows, ...shownLineRows, sourceRow]}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <CardListRow isLast={item === sourceRow}>{renderRowContent(item)}</CardListRow>
        )}
        contentContainerStyle={LIST}
        ListFooterComponent={<Stack style={FOOTER}>{children}</Stack>}
      />
    </>
  );
}
