import { useState } from 'react';
import { ActionMenu } from '../../../components/ActionMenu';
import { Button } from '../../../components/Button';
import { DragList } from '../../../components/DragList';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SheetThumbnail } from '../../../components/SheetThumbnail';
import { useCommands } from '../../../components/useCommands';
import { formatNumber } from '../../../lib/units/formatNumber';
import { moveRollPlotSheet, removeRollPlotSheet } from '../../../store/rollPlots/commands';
import { NoSheetsState } from '../components/NoSheetsState';
import { THUMBNAIL } from '../components/thumbnailStyle';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { useRollPlot } from '../hooks/useRollPlot';

function getSlotName({ sheet }) {
  return sheet?.name ?? 'Deleted sheet';
}

function describeSlot({ item, sheet }) {
  if (!sheet) return 'Its space is kept until you remove it';
  return [
    sheet.title,
    item.crop && 'Cropped',
    item.rotationDegrees !== 0 && `Turned ${formatNumber(item.rotationDegrees)}°`,
    item.needsJoin && 'Revised: check its joins',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function SheetOrderScreen({ navigation, route }) {
  const { rollPlotId } = route.params;
  const { rollPlot, layout } = useRollPlot(rollPlotId);
  const { tryCommand } = useCommands();
  const [menuSlot, setMenuSlot] = useState(null);
  if (!rollPlot) return <UnavailableScreen />;

  const { slots } = layout;
  const moveSlot = ({ item }, toIndex) =>
    tryCommand(moveRollPlotSheet, { rollPlotId, sheetId: item.sheetId, toIndex }, 'Order changed.');

  function listActions(slot) {
    const { order, sheetId } = slot.item;
    return [
      {
        label: 'Move up',
        icon: 'arrow-up-outline',
        isDisabled: order === 0,
        onPress: () => moveSlot(slot, order - 1),
      },
      {
        label: 'Move down',
        icon: 'arrow-down-outline',
        isDisabled: order === slots.length - 1,
        onPress: () => moveSlot(slot, order + 1),
      },
      {
        label: 'Remove from roll plot',
        icon: 'remove-circle-outline',
        isDestructive: true,
        onPress: () =>
          tryCommand(removeRollPlotSheet, { rollPlotId, sheetId }, `${getSlotName(slot)} removed.`),
      },
    ];
  }

  const renderSlot = (slot) => (
    <ListRow
      title={getSlotName(slot)}
      subtitle={describeSlot(slot)}
      leading={<SheetThumbnail sheet={slot.sheet} style={THUMBNAIL} />}
      onPress={() => setMenuSlot(slot)}
      onOpenMenu={() => setMenuSlot(slot)}
    />
  );

  return (
    <Screen
      title="Sheet order"
      subtitle="Drag to order. The top sheet is at the left."
      footer={
        slots.length > 0 && (
          <Button
            variant="secondary"
            icon="add"
            label="Add sheets"
            onPress={() => navigation.navigate('RollPlotPickSheets', { rollPlotId })}
          />
        )
      }
    >
      {slots.length === 0 && <NoSheetsState rollPlotId={rollPlotId} />}
      {slots.length > 0 && (
        <DragList
          items={slots}
          getKey={({ item }) => item.sheetId}
          renderRow={renderSlot}
          onMove={moveSlot}
        />
      )}
      {menuSlot && (
        <ActionMenu
          title={getSlotName(menuSlot)}
          actions={listActions(menuSlot)}
          onClose={() => setMenuSlot(null)}
        />
      )}
    </Screen>
  );
}
