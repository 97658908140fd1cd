import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useSetting } from '../../../contexts/useSettings';
import { useStyles } from '../../../contexts/useTheme';
import { formatDate } from '../../../lib/formatDate';
import { getCostedQuantity } from '../../../lib/pricing/priceLine';
import { formatMoney, formatRate } from '../../../lib/units/formatMoney';
import { formatNumber } from '../../../lib/units/formatNumber';

const LABEL_WIDTH = 92;
const MIN_COLUMN_WIDTH = 88;
const TOTAL_CHARACTER_WIDTH = 8;
const ROW_HEIGHT = 44;
const LINE_ROW_HEIGHT = 56;
const MAX_FONT_SCALE = 1.6;

const GAP_CELLS = {
  included: { text: 'In lump sum', color: 'muted' },
  excluded: { text: 'Excluded', color: 'warning' },
  missing: { text: 'No price', color: 'warning' },
};

function getRankCell({ isComplete, isLowest, percentAboveLowest }) {
  if (!isComplete) return { badge: { label: 'Incomplete', tone: 'warning' } };
  if (isLowest) return { badge: { label: 'Lowest', tone: 'success' } };
  return {
    text:
      percentAboveLowest === null
        ? ''
        : `+${formatNumber(percentAboveLowest, { minDecimals: 1, maxDecimals: 1 })}%`,
    color: 'muted',
  };
}

// A column is { header, lineCells, received, source, total, rank }, and a cell is Cell's props.

function describeQuoteColumn(quote, currency) {
  const { reply, cells, totalCents, isLeveled } = quote;
  return {
    header: quote.vendorName,
    lineCells: cells.map(
      ({ kind, rate }) =>
        GAP_CELLS[kind] ?? {
          text: formatRate(rate, currency),
          ...(kind === 'plugged' && { color: 'info', caption: 'Your rate' }),
        },
    ),
    received: { text: formatDate(reply.receivedAt) },
    source: { text: reply.sourceRef || '–' },
    total: {
      text: formatMoney(totalCents / 100, currency),
      isStrong: true,
      caption: isLeveled && 'Leveled',
    },
    rank: getRankCell(quote),
  };
}

function describeOwnColumn({ rates, totalCents, isComplete }, currency) {
  return {
    header: 'Your cost',
    lineCells: rates.map((rate) =>
      rate === 0 ? { text: 'No rate', color: 'muted' } : { text: formatRate(rate, currency) },
    ),
    received: { text: '–', color: 'muted' },
    source: { text: 'Estimate' },
    total: { text: formatMoney(totalCents / 100, currency), isStrong: true },
    rank: { text: isComplete ? '' : 'Partly priced', color: 'muted' },
  };
}

function describeLabelColumn(lines) {
  const createLabel = (text) => ({ text, color: 'secondary' });
  return {
    header: '',
    lineCells: lines.map((line) => ({
      ...createLabel(line.description),
      caption: `${formatNumber(getCostedQuantity(line))} ${line.unit}`,
    })),
    received: createLabel('Received'),
    source: createLabel('Source'),
    total: { text: 'Total', isStrong: true },
    rank: {},
  };
}

function Cell({ text, color, caption, badge, isStrong, align, style }) {
  return (
    <View style={style}>
      {badge && <Badge {...badge} />}
      {Boolean(text) && (
        <Text
          variant={isStrong ? 'captionMedium' : 'caption'}
          color={color}
          align={align}
          isNumeric={align === 'right'}
          numberOfLines={2}
        >
          {text}
        </Text>
      )}
      {Boolean(caption) && (
        <Text variant="small" color="muted" align={align} numberOfLines={1}>
          {caption}
        </Text>
      )}
    </View>
  );
}

/** Rows have fixed heights, which keeps the fixed label column aligned with the scrolling ones. */
function Column({ column, align, scale, isSelected }) {
  const styles = useStyles(createStyles);
  const getCellStyle = (height) => [styles.cell, styles[align], { height: height * scale }];
  const { header, lineCells, received, source, total, rank } = column;
  return (
    <>
      <Cell
        text={header}
        isStrong
        color={isSelected ? 'accent' : 'secondary'}
        align={align}
        style={[getCellStyle(ROW_HEIGHT), styles.header, isSelected && styles.selectedHeader]}
      />
      {lineCells.map((cell, index) => (
        <Cell key={index} {...cell} align={align} style={getCellStyle(LINE_ROW_HEIGHT)} />
      ))}
      {[received, source, total, rank].map((cell, index) => (
        <Cell key={index} {...cell} align={align} style={getCellStyle(ROW_HEIGHT)} />
      ))}
    </>
  );
}

/** quotes and own come from compareQuotes, and each quote has a vendorName. A tap selects a column. */
export function ComparisonTable({ lines, quotes, own, selectedQuote, onSelect }) {
  const styles = useStyles(createStyles);
  const currency = useSetting('currency');
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const [tableWidth, setTableWidth] = useState(0);
  const columns = quotes.map((quote) => describeQuoteColumn(quote, currency));
  const ownColumn = own.totalCents !== 0 && describeOwnColumn(own, currency);
  const getColumnStyle = ({ total }) => ({
    flexGrow: 1,
    width:
      Math.max(MIN_COLUMN_WIDTH, total.text.length * TOTAL_CHARACTER_WIDTH + SPACING.sm) * scale,
  });
  const labelWidth = Math.max(LABEL_WIDTH, tableWidth / 4);

  return (
    <View
      style={styles.table}
      onLayout={({ nativeEvent }) => setTableWidth(nativeEvent.layout.width)}
    >
      <View style={{ width: labelWidth }}>
        <Column column={describeLabelColumn(lines)} align="left" scale={scale} />
      </View>
      <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.columns}>
        {quotes.map((quote, index) => (
          <Touchable
            key={quote.reply.id}
            role="radio"
            aria-checked={quote === selectedQuote}
            style={getColumnStyle(columns[index])}
            onPress={() => onSelect(quote)}
          >
            <Column
              column={columns[index]}
              align="right"
              scale={scale}
              isSelected={quote === selectedQuote}
            />
          </Touchable>
        ))}
        {ownColumn && (
          <View style={[getColumnStyle(ownColumn), styles.ownColumn]}>
            <Column column={ownColumn} align="right" scale={scale} />
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const createStyles = (colors) => ({
  table: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surface,
  },
  columns: { flexGrow: 1 },
  ownColumn: { backgroundColor: colors.background },
  cell: { justifyContent: 'center', borderBottomWidth: 1, borderBottomColor: colors.border },
  left: { paddingLeft: SPACING.sm },
  right: { alignItems: 'flex-end', paddingRight: SPACING.sm },
  header: { backgroundColor: colors.section },
  selectedHeader: { borderBottomWidth: 2, borderBottomColor: colors.accent },
});
