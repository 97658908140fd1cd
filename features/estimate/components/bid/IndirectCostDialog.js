import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Dialog, DialogButtons } from '../../../../components/Dialog';
import { TextField } from '../../../../components/TextField';
import { useCommands } from '../../../../components/useCommands';
import { useTextForm } from '../../../../components/useTextForm';
import { parseName } from '../../../../lib/parseName';
import { parseNumber } from '../../../../lib/units/parseNumber';
import { removeIndirectCost, saveIndirectCost } from '../../../../store/estimate/bidCommands';

const PARSERS = { name: parseName, amount: parseNumber };

function IndirectCostForm({ cost, onClose }) {
  const { runCommand, tryCommand } = useCommands();
  const form = useTextForm({ name: cost.name ?? '', amount: cost.amount?.toFixed(2) ?? '' });

  const saveCost = () =>
    form.submit(PARSERS, (values) => {
      runCommand(saveIndirectCost, { id: cost.id, ...values });
      onClose();
    });

  function removeCost() {
    onClose();
    tryCommand(removeIndirectCost, { id: cost.id }, 'Indirect cost removed');
  }

  return (
    <>
      <TextField
        autoFocus={!cost.id}
        label="Name"
        placeholder="Supervision, permits, site office"
        {...form.getFieldProps('name')}
      />
      <TextField
        label="Amount"
        keyboardType="decimal-pad"
        onSubmitEditing={saveCost}
        {...form.getFieldProps('amount')}
      />
      {form.formError && <Banner isInset tone="danger" message={form.formError} />}
      <DialogButtons confirmLabel="Save" onConfirm={saveCost} onClose={onClose} />
      {cost.id && <Button variant="danger" label="Remove" onPress={removeCost} />}
    </>
  );
}

/** cost is one of the estimate's indirectCosts, or an empty object to add one. */
export function IndirectCostDialog({ cost, onClose }) {
  return (
    <Dialog title="Indirect cost" message="Carried by the base bid only." onClose={onClose}>
      <IndirectCostForm cost={cost} onClose={onClose} />
    </Dialog>
  );
}
