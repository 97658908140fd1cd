import { useState } from 'react';
import { ColorSwatch } from '../../../components/ColorSwatch';
import { IconButton } from '../../../components/IconButton';
import { PromptDialog } from '../../../components/PromptDialog';
import { Fill } from '../../../components/Stack';
import { useGroupOptions } from '../../../components/takeoff/GroupField';
import { Text } from '../../../components/Text';
import { useCommands } from '../../../components/useCommands';
import { useTheme } from '../../../contexts/useTheme';
import { isClosedTool, setDrawingMode } from '../../../lib/takeoff/drawing';
import { getMeasurementName } from '../../../lib/takeoff/getMeasurementName';
import { STAMPS } from '../../../lib/takeoff/stamps';
import { ensureGroup } from '../../../store/groups/commands';
import { OptionPicker } from './OptionPicker';
import { OptionRow, OptionToggle, SnapToggles, StampGlyph } from './OptionToggles';

function GroupPicker({ groupId, onChange }) {
  const [isNaming, setIsNaming] = useState(false);
  const { runCommand } = useCommands();
  const options = useGroupOptions().map((option) => ({
    ...option,
    leading: <ColorSwatch color={option.color} />,
  }));
  return (
    <>
      <OptionPicker
        label="Group"
        options={options}
        value={groupId}
        onChange={onChange}
        createLabel="New group"
        onCreate={() => setIsNaming(true)}
      />
      {isNaming && (
        <PromptDialog
          title="New group"
          label="Name"
          placeholder="Carpet"
          confirmLabel="Create"
          onSubmit={(name) => onChange(runCommand(ensureGroup, { name }))}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}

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
