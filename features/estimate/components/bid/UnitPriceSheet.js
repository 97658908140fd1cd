import { useNavigation } from '@react-navigation/native';
import { NumberField } from '../../../../components/AutosaveFields';
import { Banner } from '../../../../components/Banner';
import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { Text } from '../../../../components/Text';
import { commitPendingFields } from '../../../../components/useAutosaveText';
import { useCommands } from '../../../../components/useCommands';
import { ValueRow } from '../../../../components/ValueRow';
import { formatLineQuantity } from '../../../../lib/estimate/lineLabels';
import { overrideUnitPrice } from '../../../../store/estimate/bidCommands';
import { updateLineItem } from '../../../../store/estimate/commands';
import { useMoney } from '../../hooks/useMoney';
import { Columns } from '../fields';

/** The badge and the explanation for each warning of a bid form row. */
export const ROW_WARNINGS = {
  unpriced: { label: 'Unpriced', message: 'This line has no rates, so it would be bid at zero.' },
  zeroQuantity: {
    label: 'Zero quantity',
    message: 'A quantity is zero or blank, so this price comes from the rates alone. Check it.',
  },
  roundsToZero: {
    label: 'Rounds to zero',
    message: 'This price rounds to zero. Round to more decimals, or set a price.',
  },
  cannotBalance: {
    label: 'Too small',
    message: 'This lump sum is too small to give up the difference. Choose another item.',
  },
};

const PAYMENT_OPTIONS = [
  {
    value: 'measured',
    label: 'Paid as measured',
    description:
      'You are paid for what you build, so the cost is spread over the quantity you costed.',
  },
  {
    value: 'plan',
    label: 'Paid by plan quantity',
    description: 'You are paid the owner’s quantity, so the whole cost is spread over it.',
  },
];

export function UnitPriceSheet({ row, onClose }) {
  const navigation = useNavigation();
  const { runCommand, tryCommand } = useCommands();
  const { formatAmount, formatUnitRate } = useMoney();
  const { line } = row;
  const lineItemId = line.id;

  function openLine() {
    if (!commitPendingFields()) return;
    onClose();
    navigation.navigate('LineEditor', { lineItemId });
  }

  return (
    <BottomSheet
      title={line.description}
      subtitle={`Bid quantity ${formatLineQuantity(row.quantity, line.unit)}`}
      onClose={onClose}
    >
      {row.warning && <Banner isInset tone="warning" message={ROW_WARNINGS[row.warning].message} />}
      {line.quantityMode !== 'lumpSum' && (
        <>
          <SegmentedControl
            label="Payment"
            options={PAYMENT_OPTIONS}
            value={line.paymentBasis}
            onChange={(paymentBasis) =>
              tryCommand(updateLineItem, { lineItemId, changes: { paymentBasis } })
            }
          />
          <Text variant="caption" color="muted">
            {PAYMENT_OPTIONS.find(({ value }) => value === line.paymentBasis).description}
          </Text>
        </>
      )}
      <NumberField
        label="Your unit price"
        hint={`Leave blank to bid the calculated ${formatUnitRate(row.isBalancing ? row.unitPrice : row.computedUnitPrice)}.`}
        suffix={`per ${line.unit || 'unit'}`}
        format={formatUnitRate}
        value={line.unitPriceOverride}
        onSave={(unitPrice) => runCommand(overrideUnitPrice, { lineItemId, unitPrice })}
      />
      <ValueRow isTotal label="Extension" value={formatAmount(row.extension)} />
      <Columns>
        <Button variant="secondary" label="Open line" onPress={openLine} />
        <Button label="Done" onPress={() => commitPendingFields() && onClose()} />
      </Columns>
    </BottomSheet>
  );
}
