import { useState } from 'react';
import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { TextField } from '../../../../components/TextField';
import { useCommands } from '../../../../components/useCommands';
import { getErrorMessage } from '../../../../lib/getErrorMessage';
import { parseNumber } from '../../../../lib/units/parseNumber';
import { removeIndirectCost, saveIndirectCost } from '../../../../store/estimate/bidCommands';

function IndirectCostForm({ cost, onClose }) {
  const { runCommand, tryCommand } = useCommands();
  const [name, setName] = useState(cost.name ?? '');
  const [amountText, setAmountText] = useState(cost.amount?.toFixed(2) ?? '');
  const [error, setError] = useState(null);
  const errorField = error?.code?.startsWith('name') ? 'name' : 'amount';
  const getFieldError = (field) => (error && field === errorField ? getErrorMessage(error) : null);

  function saveCost() {
    try {
      runCommand(saveIndirectCost, { id: cost.id, name, amount: parseNumber(amountText) });
      onClose();
    } catch (saveError) {
      setError(saveError);
    }
  }

  function removeCost() {
    onClose();
    tryCommand(removeIndirectCost, { id: cost.id }, 'Indirect cost removed');
  }

  return (
    <>
      <TextField
        label="Name"
        placeholder="Supervision, permits, site office"
        value={name}
        error={getFieldError('name')}
        onChangeText={setName}
      />
      <TextField
        label="Amount"
        keyboardType="decimal-pad"
        value={amountText}
        error={getFieldError('amount')}
        onChangeText={setAmountText}
        onSubmitEditing={saveCost}
      />
      <Button label="Save" onPress={saveCost} />
      {cost.id && <Button variant="danger" label="Remove" onPress={removeCost} />}
    </>
  );
}

/** cost is one of the estimate's indirectCosts, or an empty object to add one. */
export function IndirectCostSheet({ cost, onClose }) {
  return (
    <BottomSheet title="Indirect cost" subtitle="Carried by the base bid only" onClose={onClose}>
      <IndirectCostForm cost={cost} onClose={onClose} />
    </BottomSheet>
  );
}
