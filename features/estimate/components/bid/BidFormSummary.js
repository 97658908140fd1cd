import { Card, Divider } from '../../../../components/Card';
import { SelectField } from '../../../../components/SelectField';
import { Stack } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { useCommands } from '../../../../components/useCommands';
import { ValueRow } from '../../../../components/ValueRow';
import { getLineTitle } from '../../../../lib/estimate/lineLabels';
import { setBalancingLine } from '../../../../store/estimate/bidCommands';
import { updateEstimate } from '../../../../store/estimate/commands';
import { useMoney } from '../../hooks/useMoney';
import { Columns, FieldColumns } from '../fields';

const CAUSE_LABELS = {
  quantities: 'Owner quantities that differ from yours',
  overrides: 'Unit prices you set',
  rounding: 'Rounding of unit prices',
  unspreadMarkups: 'Markups with no priced line to carry them',
  balancing: 'Moved into a lump sum',
};
const DECIMAL_OPTIONS = [2, 3, 4, 5].map((value) => ({ value, label: `${value} decimals` }));

/** Shows how the total of section, the base bid or an alternate, follows from the estimate's. */
export function DifferenceRows({ section, totalLabel }) {
  const { formatAmount, formatChange } = useMoney();
  const causes = Object.keys(CAUSE_LABELS).filter((cause) => Number(section.causes[cause]) !== 0);
  return (
    <>
      <ValueRow label="Estimate total" value={formatAmount(section.estimateTotal)} />
      {causes.map((cause) => (
        <ValueRow
          key={cause}
          label={CAUSE_LABELS[cause]}
          value={formatChange(section.causes[cause])}
        />
      ))}
      <Divider />
      <ValueRow isTotal label={totalLabel} value={formatAmount(section.total)} />
    </>
  );
}

export function BidFormSummary({ estimate, bidForm, isSideBySide }) {
  const { tryCommand } = useCommands();
  const { formatAmount } = useMoney();
  const difference = Number(bidForm.difference);
  const lumpSumOptions = bidForm.rows
    .filter(({ line, quantity }) => line.quantityMode === 'lumpSum' && quantity === 1)
    .map(({ line }) => ({ value: line.id, label: getLineTitle(line) }));
  const FieldLayout = isSideBySide ? Stack : FieldColumns;
  return (
    <Columns gap="gutter" isStacked={!isSideBySide}>
      <Card>
        <DifferenceRows section={bidForm} totalLabel="Bid form total" />
        <Text variant="caption" color={difference === 0 ? 'success' : 'warning'}>
          {difference === 0
            ? 'The form matches the estimate.'
            : `The form is ${formatAmount(Math.abs(difference))} ${difference < 0 ? 'below' : 'above'} the estimate.`}
        </Text>
      </Card>
      <FieldLayout>
        <SelectField
          label="Round prices to"
          value={estimate.unitPriceDecimals}
          options={DECIMAL_OPTIONS}
          onChange={(unitPriceDecimals) =>
            tryCommand(updateEstimate, { changes: { unitPriceDecimals } })
          }
        />
        <SelectField
          label="Move difference to"
          placeholder="No item"
          hint={lumpSumOptions.length === 0 ? 'Needs a lump-sum line' : undefined}
          value={estimate.balancingLineId}
          options={[{ value: null, label: 'No item' }, ...lumpSumOptions]}
          onChange={(lineItemId) => tryCommand(setBalancingLine, { lineItemId })}
        />
      </FieldLayout>
    </Columns>
  );
}
