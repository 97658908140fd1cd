import { View } from 'react-native';
import { CardListRow } from '../../../components/CardList';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';
import { formatCellLabel } from './ComparisonRow';

function Pager({ layout: { columns, startIndex }, quoteCount, onChangeIndex }) {
  const endIndex = startIndex + columns.length;
  return (
    <Row style={useStyles(createStyles).pager}>
      <IconButton
        icon="chevron-back"
        label="Previous quotes"
        color="accent"
        isDisabled={startIndex === 0}
        onPress={() => onChangeIndex(startIndex - columns.length)}
      />
      <Text variant="captionMedium" color="secondary" isNumeric>
        {columns.length === 1 ? `Quote ${endIndex}` : `Quotes ${startIndex + 1}–${endIndex}`} of{' '}
        {quoteCount}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next quotes"
        color="accent"
        isDisabled={endIndex >= quoteCount}
        onPress={() => onChangeIndex(endIndex)}
      />
    </Row>
  );
}

function ColumnTitle({ column, isSelected }) {
  return (
    <>
      <Text
        variant="captionMedium"
        color={isSelected ? 'info' : 'secondary'}
        align="right"
        numberOfLines={2}
      >
        {column.title}
      </Text>
      {column.caption && (
        <Text variant="small" color="success" align="right" numberOfLines={1}>
          {column.caption}
        </Text>
      )}
    </>
  );
}

/** The vendors' names, which select a quote. It has a pager when not every quote fits. */
export function ComparisonHeader({ layout, quoteCount, selectedQuote, onSelect, onChangeIndex }) {
  const styles = useStyles(createStyles);
  const { columns, columnWidth, labelWidth } = layout;

  function renderColumn(column) {
    const isSelected = column.quote === selectedQuote;
    const style = [styles.title, isSelected && styles.selectedTitle, { width: columnWidth }];
    const title = <ColumnTitle column={column} isSelected={isSelected} />;
    return column.quote ? (
      <Touchable
        key={column.key}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatCellLabel(column, column.total)}
        style={style}
        onPress={() => onSelect(column.quote)}
      >
        {title}
      </Touchable>
    ) : (
      <View key={column.key} style={style}>
        {title}
      </View>
    );
  }

  return (
    <CardListRow isFirst>
      {columns.length < quoteCount && (
        <Pager layout={layout} quoteCount={quoteCount} onChangeIndex={onChangeIndex} />
      )}
      <View
        role="radiogroup"
        aria-label="Quotes"
        style={[styles.titles, { paddingLeft: labelWidth }]}
      >
        {columns.map(renderColumn)}
      </View>
    </CardListRow>
  );
}

const createStyles = (colors) => ({
  pager: { justifyContent: 'space-between' },
  titles: { flexDirection: 'row', backgroundColor: colors.section },
  title: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: SPACING.xs,
    paddingRight: SPACING.sm,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTitle: { borderBottomColor: colors.accent, backgroundColor: colors.infoBackground },
});
