import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { Divider } from '../../../components/Card';
import { ColorSwatch } from '../../../components/ColorSwatch';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { useSetting } from '../../../contexts/useSettings';
import { useStyles } from '../../../contexts/useTheme';
import { groupByKey } from '../../../lib/groupByKey';
import { formatMainQuantity, formatSolidSize } from '../../../lib/model3d/formatSolid';
import { KIND_LABELS } from '../../../lib/model3d/solid';

export const MODEL_SCOPE_NOTE =
  'Tallyrod models only the walls, slabs and pipes that you add from takeoffs. It does not reconstruct drawings, so check the geometry before you rely on it.';

function GroupBand({ solid, isHidden, onToggle }) {
  const styles = useStyles(createStyles);
  const name = solid.groupName ?? 'No group';
  return (
    <Row style={styles.band}>
      <ColorSwatch color={solid.color} />
      <Fill>
        <Text variant="captionMedium" color="secondary" role="heading" numberOfLines={1}>
          {name}
        </Text>
      </Fill>
      <IconButton
        icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
        label={`${isHidden ? 'Show' : 'Hide'} ${name}`}
        onPress={onToggle}
      />
    </Row>
  );
}

export function ElementList({ solids, hiddenGroupIds, onToggleGroup, onSelect }) {
  const styles = useStyles(createStyles);
  const units = useSetting('units');
  const rows = useMemo(
    () =>
      [...groupByKey(solids, ({ groupId }) => groupId)].flatMap(([groupId, groupSolids]) => {
        const isHidden = hiddenGroupIds.includes(groupId);
        return [
          { type: 'group', key: `group/${groupId}`, solid: groupSolids[0], isHidden },
          ...(isHidden ? [] : groupSolids).map((solid) => ({
            type: 'element',
            key: solid.id,
            solid,
          })),
        ];
      }),
    [solids, hiddenGroupIds],
  );

  function renderRow({ item: { type, solid, isHidden } }) {
    if (type === 'group')
      return (
        <GroupBand
          solid={solid}
          isHidden={isHidden}
          onToggle={() => onToggleGroup(solid.groupId)}
        />
      );
    return (
      <ListRow
        title={solid.name}
        subtitle={`${KIND_LABELS[solid.kind]} · ${formatSolidSize(solid, units)} · ${solid.sheetName}`}
        value={formatMainQuantity(solid, units)}
        onPress={() => onSelect(solid.id)}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={
        <Text variant="caption" color="muted" style={styles.note}>
          {MODEL_SCOPE_NOTE}
        </Text>
      }
    />
  );
}

const createStyles = (colors) => ({
  band: { paddingLeft: SPACING.gutter, paddingRight: SPACING.xs, backgroundColor: colors.section },
  note: { padding: SPACING.gutter },
});
