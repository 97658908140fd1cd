import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCommands } from '../../../components/useCommands';
import { updateLineItem } from '../../../store/estimate/commands';
import { setTypedQuantity } from '../../../store/estimate/quantityCommands';
import { FieldColumns, QuantityField } from './fields';

/** A line's two quantities. With autoFocus, the one that is costed takes the focus. */
export function LineQuantityFields({ line, autoFocus = false }) {
  const { runCommand } = useCommands();
  const isOwnerCosted = line.quantityBasis === 'owner';
  return (
    <Stack gap="xs">
      <FieldColumns>
        <QuantityField
          label="Takeoff quantity"
          value={line.takeoffQty}
          autoFocus={autoFocus && !isOwnerCosted}
          onSave={(quantity) => runCommand(setTypedQuantity, { lineItemId: line.id, quantity })}
        />
        <QuantityField
          label="Owner quantity"
          value={line.ownerQty}
          autoFocus={autoFocus && isOwnerCosted}
          onSave={(ownerQty) =>
            runCommand(updateLineItem, { lineItemId: line.id, changes: { ownerQty } })
          }
        />
      </FieldColumns>
      {line.quantityMode === 'takeoff' && (
        <Text variant="caption" color="muted">
          Typing a takeoff quantity stops this line from following its measurements.
        </Text>
      )}
    </Stack>
  );
}
