import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { Switch } from 'react-native-paper';
import { Divider } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';
import { groupByKey } from '../../../lib/groupByKey';
import { formatCount } from '../../../lib/units/formatNumber';
import { formatItemQuantity, formatItemReference } from '../itemLabels';

export function ScheduleItemRow({ item }) {
  return (
    <ListRow
      title={item.description}
      subtitle={formatItemReference(item)}
      value={formatItemQuantity(item)}
    />
  );
}

function SectionRow({ section, onChangeAlternate }) {
  const styles = useStyles(createStyles);
  return (
    <Row style={styles.section}>
      <Fill>
        <Text variant="captionMedium" role="heading" numberOfLines={2}>
          {section.name}
        </Text>
        <Text variant="caption" color="secondary">
          {formatCount(section.itemCount, 'item')}
        </Text>
      </Fill>
      <Text variant="caption" color="secondary">
        Alternate
      </Text>
      <Switch
        aria-label={`${section.name} is an alternate`}
        value={section.isAlternate}
        onValueChange={(isAlternate) => onChangeAlternate(section.name, isAlternate)}
      />
    </Row>
  );
}

/** The items as they will be imported, under the sections that become scopes. */
export function ScheduleItemList({ items, sections, header, onChangeAlternate }) {
  const rows = useMemo(() => {
    const itemsBySection = groupByKey(items, (item) => item.section);
    return [
      ...(itemsBySection.get('') ?? []),
      ...sections.flatMap((section) => [section, ...itemsBySection.get(section.name)]),
    ];
  }, [items, sections]);
  return (
    <FlashList
      data={rows}
      ListHeaderComponent={header}
      ItemSeparatorComponent={Divider}
      maintainVisibleContentPosition={{ disabled: true }}
      getItemType={(row) => (row.rowNumber ? 'item' : 'section')}
      renderItem={({ item: row }) =>
        row.rowNumber ? (
          <ScheduleItemRow item={row} />
        ) : (
          <SectionRow section={row} onChangeAlternate={onChangeAlternate} />
        )
      }
    />
  );
}

const createStyles = (colors) => ({
  section: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.section,
  },
});
