import { Button } from '../../../components/Button';
import { Fill, Row } from '../../../components/Stack';
import { DrawingBar } from '../../../components/takeoff/DrawingBar';
import { Text } from '../../../components/Text';
import { useSetting } from '../../../contexts/useSettings';
import { formatQuantity } from '../../../lib/units/formatQuantity';
import { OptionRow, SnapToggles } from './OptionToggles';

function getHint({ mode, measurement }) {
  if (mode === 'move') return 'Drag any handle';
  return measurement.type === 'count' ? 'Drag or tap a stamp' : 'Drag a point, or + to add';
}

/** The bar below the canvas while the selected shape is moved or its points are edited. */
export function ShapeBar({ selection, options, history }) {
  const units = useSetting('units');
  const { measurement, mode, activeHandle } = selection;
  return (
    <DrawingBar
      caption={getHint(selection)}
      quantityText={formatQuantity(measurement.computedQty, measurement.unit, units)}
      canUndo={history.canUndo}
      canRedo={history.canRedo}
      onUndo={history.undo}
      onRedo={history.redo}
      onDone={() => selection.selectRecord(measurement.id)}
    >
      <OptionRow>
        <Fill>
          {activeHandle ? (
            <Row>
              <Button
                variant="link"
                icon="trash-outline"
                label="Delete point"
                onPress={selection.deleteActiveVertex}
              />
            </Row>
          ) : (
            <Text variant="captionMedium" color="secondary">
              {mode === 'move' ? 'Move the shape' : 'Tap a point to delete it'}
            </Text>
          )}
        </Fill>
        {measurement.type !== 'count' && <SnapToggles options={options} />}
      </OptionRow>
    </DrawingBar>
  );
}
