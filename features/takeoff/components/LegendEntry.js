import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { ColorSwatch } from '../../../components/ColorSwatch';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { ToolIcon } from '../../../components/ToolIcon';
import { Touchable } from '../../../components/Touchable';
import { useCommands } from '../../../components/useCommands';
import { SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { useStyles } from '../../../contexts/useTheme';
import { getMeasurementName } from '../../../lib/takeoff/getMeasurementName';
import { formatTotals } from '../../../lib/takeoff/legend';
import { getGroupColor } from '../../../lib/takeoff/markupScene';
import { getEffectiveQuantity } from '../../../lib/takeoff/quantities';
import { formatCount } from '../../../lib/units/formatNumber';
import { formatQuantity } from '../../../lib/units/formatQuantity';
import { setGroupHidden } from '../../../store/groups/commands';
import { findOverlaps } from '../../../store/measurements/findOverlaps';

/** Longer groups continue in the Takeoffs list, which is virtualized. */
const MAX_ROW_COUNT = 40;

function MeasurementRow({ measurement, isOverlapping, onPress }) {
  const units = useSetting('units');
  const sheetName = useProject((project) => project.sheets[measurement.sheetId].name);
  const details = [
    sheetName,
    measurement.source === 'ai' && 'AI',
    measurement.reviewedAt && 'Reviewed',
  ];
  return (
    <ListRow
      leading={<ToolIcon name={measurement.type} size={20} />}
      title={getMeasurementName(measurement)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={formatQuantity(getEffectiveQuantity(measurement), measurement.unit, units)}
      trailing={isOverlapping && <Badge tone="warning" label="Overlaps" />}
      onPress={onPress}
    />
  );
}

/** One group's totals, which expand to its measurements. group is null for the ungrouped ones. */
export function LegendEntry({
  group,
  measurements,
  isExpanded,
  onToggle,
  onEditGroup,
  onShowRecord,
}) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const units = useSetting('units');
  const overlapIds = useProject(findOverlaps);
  const { tryCommand } = useCommands();
  const totals = useMemo(() => formatTotals(measurements, units), [measurements, units]);
  const hasOverlap = measurements.some(({ id }) => overlapIds.has(id));
  const name = group?.name ?? 'No group';
  return (
    <View style={styles.entry}>
      <Row gap="xs" style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          style={styles.summary}
          onPress={onToggle}
          onLongPress={group ? onEditGroup : undefined}
        >
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={14} color="muted" />
          <ColorSwatch color={getGroupColor(group)} size={14} />
          <Fill>
            <Text color={group?.isHidden ? 'muted' : 'text'} numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color={hasOverlap ? 'warning' : 'muted'}>
              {hasOverlap ? 'Possible double count' : formatCount(measurements.length, 'takeoff')}
            </Text>
          </Fill>
          <View>
            {totals.map((total, index) => (
              <Text
                key={total}
                variant={index === 0 ? 'bodyMedium' : 'caption'}
                align="right"
                isNumeric
              >
                {total}
              </Text>
            ))}
          </View>
        </Touchable>
        {group ? (
          <IconButton
            icon={group.isHidden ? 'eye-off-outline' : 'eye-outline'}
            label={`${group.isHidden ? 'Show' : 'Hide'} ${name}`}
            onPress={() =>
              tryCommand(setGroupHidden, { groupId: group.id, isHidden: !group.isHidden })
            }
          />
        ) : (
          <View style={styles.buttonSpace} />
        )}
      </Row>
      {isExpanded && (
        <View style={styles.rows}>
          {measurements.slice(0, MAX_ROW_COUNT).map((measurement) => (
            <MeasurementRow
              key={measurement.id}
              measurement={measurement}
              isOverlapping={overlapIds.has(measurement.id)}
              onPress={() => onShowRecord(measurement)}
            />
          ))}
          {measurements.length > MAX_ROW_COUNT && (
            <ListRow
              icon="list-outline"
              color="accent"
              title={`Show all ${formatCount(measurements.length, 'takeoff')}`}
              onPress={() =>
                navigation.navigate('TakeoffList', {
                  measurementIds: measurements.map(({ id }) => id),
                })
              }
            />
          )}
          {group && (
            <ListRow
              icon="color-palette-outline"
              color="accent"
              title="Edit name and color"
              onPress={onEditGroup}
            />
          )}
        </View>
      )}
    </View>
  );
}

const createStyles = (colors) => ({
  entry: { borderTopWidth: 1, borderTopColor: colors.border },
  header: { paddingRight: SPACING.xs },
  summary: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  buttonSpace: { width: TOUCH_TARGET },
  rows: { paddingLeft: SPACING.gutter },
});
