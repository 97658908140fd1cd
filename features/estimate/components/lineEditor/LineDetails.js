import { useNavigation } from '@react-navigation/native';
import { AutosaveTextField } from '../../../../components/AutosaveFields';
import { ScopeField } from '../../../../components/ScopeField';
import { Section } from '../../../../components/Section';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { commitPendingFields } from '../../../../components/useAutosaveText';
import { useCommands } from '../../../../components/useCommands';
import { updateLineItem } from '../../../../store/estimate/commands';
import {
  setLineUnit,
  setLumpSum,
  setTypedQuantity,
} from '../../../../store/estimate/quantityCommands';
import { Columns, UNIT_KEYBOARD } from '../fields';
import { LineQuantityFields } from '../LineQuantityFields';
import { CostBasisBanner } from './QuantitySummary';

const QUANTITY_MODES = [
  { value: 'takeoff', label: 'From takeoffs' },
  { value: 'typed', label: 'Typed' },
  { value: 'lumpSum', label: 'Lump sum' },
];

export function QuantitySection({ line }) {
  const navigation = useNavigation();
  const { tryCommand } = useCommands();
  const lineItemId = line.id;

  function selectMode(quantityMode) {
    if (!commitPendingFields()) return;
    if (quantityMode === 'takeoff') navigation.navigate('LineTakeoffs', { lineItemId });
    else if (quantityMode === 'typed')
      tryCommand(setTypedQuantity, { lineItemId, quantity: line.takeoffQty });
    else tryCommand(setLumpSum, { lineItemId }, 'Changed to a lump sum');
  }

  return (
    <Section title="Quantity">
      <SegmentedControl
        label="Quantity source"
        options={QUANTITY_MODES}
        value={line.quantityMode}
        onChange={selectMode}
      />
      {line.quantityMode !== 'lumpSum' && <LineQuantityFields line={line} />}
      {line.quantityBasis === 'takeoff' && <CostBasisBanner line={line} />}
    </Section>
  );
}

export function BidItemSection({ line }) {
  const { runCommand } = useCommands();
  const saveField = (field) => (value) =>
    runCommand(updateLineItem, { lineItemId: line.id, changes: { [field]: value } });
  return (
    <Section title="Bid item">
      <AutosaveTextField
        label="Description"
        value={line.description}
        onSave={saveField('description')}
      />
      <Columns>
        <ScopeField value={line.scopeCode} onChange={saveField('scopeCode')} />
        <AutosaveTextField
          label="Unit"
          {...UNIT_KEYBOARD}
          value={line.unit}
          onSave={(unit) => runCommand(setLineUnit, { lineItemId: line.id, unit })}
        />
      </Columns>
      <Columns>
        <AutosaveTextField
          label="Item number"
          placeholder="Optional"
          autoCorrect={false}
          value={line.itemNumber}
          onSave={saveField('itemNumber')}
        />
        <AutosaveTextField
          label="Item code"
          placeholder="Optional"
          autoCorrect={false}
          value={line.code}
          onSave={saveField('code')}
        />
      </Columns>
    </Section>
  );
}
