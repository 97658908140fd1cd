import { IconButton } from '../../../components/IconButton';
import { Fill } from '../../../components/Stack';
import { GroupPicker } from '../../../components/takeoff/GroupPicker';
import { OptionPicker } from '../../../components/takeoff/OptionPicker';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../contexts/useTheme';
import { isClosedTool, setDrawingMode } from '../../../lib/takeoff/drawing';
import { getMeasurementName } from '../../../lib/takeoff/getMeasurementName';
import { STAMPS } from '../../../lib/takeoff/stamps';
import { OptionRow, OptionToggle, SnapToggles, StampGlyph } from './OptionToggles';

function StampPicker({ stamp, onChange }) {
  const { colors } = useTheme();
  const options = STAMPS.map((option) => ({
    ...option,
    leading: <StampGlyph stamp={option.value} color={colors.secondary} />,
  }));
  return <OptionPicker label="Stamp" options={options} value={stamp} onChange={onChange} />;
}

/** The group, shape mode and snapping of the active measuring tool. */
export function DrawingOptions({ drawingState }) {
  const { drawing, target, options, replaceDrawing, discardDrawing } = drawingState;
  const { tool } = drawing;
  const getModeProps = (mode) => ({
    glyph: mode,
    isOn: drawing.mode === mode,
    onChange: (isOn) => replaceDrawing(setDrawingMode(drawing, isOn ? mode : 'line')),
  });
  return (
    <OptionRow>
      <Fill>
        {target ? (
          <Text variant="captionMedium" color="secondary" numberOfLines={1}>
            {tool === 'cutout' ? 'Cutout' : getMeasurementName(target)}
          </Text>
        ) : (
          <GroupPicker groupId={options.group?.id ?? null} onChange={options.setGroupId} />
        )}
      </Fill>
      {tool === 'count' && !target && (
        <StampPicker stamp={options.stamp} onChange={(stamp) => options.updateOptions({ stamp })} />
      )}
      {isClosedTool(tool) && (
        <OptionToggle
          label="Rectangle"
          text="Rect"
          isDisabled={drawing.points.length > 1}
          {...getModeProps('rectangle')}
        />
      )}
      {(isClosedTool(tool) || tool === 'length') && (
        <OptionToggle label="Arc" {...getModeProps('arc')} />
      )}
      {tool !== 'count' && <SnapToggles options={options} />}
      <IconButton icon="close" label="Cancel drawing" onPress={discardDrawing} />
    </OptionRow>
  );
}
