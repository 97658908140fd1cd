import { LENGTH_KEYBOARD, LengthField, NumberField } from '../../../components/AutosaveFields';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Fill, Row } from '../../../components/Stack';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { useCommands } from '../../../components/useCommands';
import { formatNumber } from '../../../lib/units/formatNumber';
import { rotateRollPlotSheet, setEdgeOffsets } from '../../../store/rollPlots/commands';

/** Shows an offset as a ground distance, or in pixels while no sheet is calibrated. */
function OffsetField({ label, offsetPx, scaleFtPerPx, onSave }) {
  if (scaleFtPerPx)
    return (
      <LengthField
        label={label}
        value={offsetPx * scaleFtPerPx}
        onSave={(feet) => onSave((feet ?? 0) / scaleFtPerPx)}
      />
    );
  return (
    <NumberField
      label={label}
      suffix="px"
      value={offsetPx}
      format={formatNumber}
      onSave={(pixels) => onSave(pixels ?? 0)}
      {...LENGTH_KEYBOARD}
    />
  );
}

/** Sets the edge offsets and the rotation of one layer by number. */
export function PositionSheet({ rollPlotId, layout, layer, onClose }) {
  const { runCommand } = useCommands();
  const { sheetId, offsetX, offsetY, rotationDegrees, order } = layer.item;
  const { scaleFtPerPx } = layout;
  const saveOffsets = (offsets) => runCommand(setEdgeOffsets, { rollPlotId, sheetId, ...offsets });
  const saveRotation = (degrees) =>
    runCommand(rotateRollPlotSheet, { rollPlotId, sheetId, rotationDegrees: degrees ?? 0 });
  const previousName = layout.slots[order - 1]?.sheet?.name ?? 'the sheet before';
  return (
    <BottomSheet
      isModal={false}
      title={`Position of ${layer.sheet.name}`}
      subtitle={order > 0 && `From the right edge of ${previousName}. A minus sign overlaps it.`}
      onClose={onClose}
    >
      {order > 0 && (
        <Row gap="md" align="flex-start">
          <Fill>
            <OffsetField
              label="Offset right"
              offsetPx={offsetX}
              scaleFtPerPx={scaleFtPerPx}
              onSave={(value) => saveOffsets({ offsetX: value })}
            />
          </Fill>
          <Fill>
            <OffsetField
              label="Offset down"
              offsetPx={offsetY}
              scaleFtPerPx={scaleFtPerPx}
              onSave={(value) => saveOffsets({ offsetY: value })}
            />
          </Fill>
        </Row>
      )}
      <Row gap="md" align="flex-end">
        <Fill>
          <NumberField
            label="Rotation, clockwise"
            suffix="°"
            value={rotationDegrees}
            format={formatNumber}
            onSave={saveRotation}
            {...LENGTH_KEYBOARD}
          />
        </Fill>
        <Fill>
          <Button
            variant="secondary"
            icon="refresh-outline"
            label="Turn 90°"
            onPress={() => commitPendingFields() && saveRotation(rotationDegrees + 90)}
          />
        </Fill>
      </Row>
    </BottomSheet>
  );
}
