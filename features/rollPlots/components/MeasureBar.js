import { useState } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { ColorSwatch } from '../../../components/ColorSwatch';
import { Icon } from '../../../components/Icon';
import { DrawingBar } from '../../../components/takeoff/DrawingBar';
import { GroupField, useGroupOptions } from '../../../components/takeoff/GroupField';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useSetting } from '../../../contexts/useSettings';
import {
  computeQuantity,
  MIN_POINT_COUNT_BY_TYPE,
  UNIT_BY_TYPE,
} from '../../../lib/takeoff/quantities';
import { formatQuantity } from '../../../lib/units/formatQuantity';

const GROUP_BUTTON = {
  minHeight: TOUCH_TARGET,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.sm,
  paddingHorizontal: SPACING.gutter,
  marginBottom: -SPACING.md,
  zIndex: 1,
  alignSelf: 'flex-start',
};
const SHRINK = { flexShrink: 1 };

/** drawing is the result of useRollPlotDrawing. */
export function MeasureBar({ drawing, scaleFtPerPx }) {
  const { type, points, livePoints, groupId } = drawing;
  const units = useSetting('units');
  const groupOptions = useGroupOptions();
  const [isPickingGroup, setIsPickingGroup] = useState(false);
  const group = groupOptions.find(({ value }) => value === groupId) ?? groupOptions[0];
  const isMeasurable = livePoints.length >= MIN_POINT_COUNT_BY_TYPE[type];
  const quantity = isMeasurable
    ? computeQuantity({ type, points: livePoints, cutouts: [], multiplier: 1 }, scaleFtPerPx)
    : 0;
  return (
    <DrawingBar
      caption={points.length === 0 && 'Tap to place points, across joins too.'}
      quantityText={livePoints.length > 0 && formatQuantity(quantity, UNIT_BY_TYPE[type], units)}
      canUndo={points.length > 0}
      onUndo={drawing.removeLastPoint}
      onDone={() => drawing.finishShape(null)}
    >
      <Touchable
        aria-label={`Group: ${group.label}`}
        style={GROUP_BUTTON}
        onPress={() => setIsPickingGroup(true)}
      >
        <ColorSwatch color={group.color} />
        <Text variant="captionMedium" color="secondary" numberOfLines={1} style={SHRINK}>
          {group.label}
        </Text>
        <Icon name="chevron-down" size={14} color="muted" />
      </Touchable>
      {isPickingGroup && (
        <BottomSheet title="Measure into a group" onClose={() => setIsPickingGroup(false)}>
          <GroupField
            value={groupId}
            onChange={(nextGroupId) => {
              drawing.setGroupId(nextGroupId);
              setIsPickingGroup(false);
            }}
          />
        </BottomSheet>
      )}
    </DrawingBar>
  );
}
