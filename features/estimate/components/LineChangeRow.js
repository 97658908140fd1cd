import { ListRow } from '../../../components/ListRow';
import { COST_TYPE_LABELS } from '../../../lib/codebook/rateLabels';
import { formatLineQuantity, getLineTitle } from '../../../lib/estimate/lineLabels';
import { useMoney } from '../hooks/useMoney';

const RATE_LABELS = {
  ...Object.fromEntries(
    Object.entries(COST_TYPE_LABELS).map(([costType, label]) => [`${costType}Rate`, label]),
  ),
  unitPriceOverride: 'Your unit price',
};
const NUMBER_LABELS = {
  takeoffQty: 'Takeoff',
  ownerQty: 'Owner',
  productionPerHour: 'Production',
  wastePct: 'Waste %',
};

function describeField(field, before, after, formatUnitRate) {
  const describeValues = (label, format) =>
    `${label} ${[before, after].map((line) => (line[field] === null ? 'none' : format(line[field]))).join(' → ')}`;
  if (field in RATE_LABELS) return describeValues(RATE_LABELS[field], formatUnitRate);
  if (field in NUMBER_LABELS) return describeValues(NUMBER_LABELS[field], formatLineQuantity);
  return {
    description: `Was “${before.description}”`,
    scopeCode: 'Moved to another scope',
    unit: `Unit ${before.unit} → ${after.unit}`,
    quantityBasis:
      after.quantityBasis === 'owner' ? 'Costed on the owner’s quantity' : 'Costed on the takeoff',
    paymentBasis: after.paymentBasis === 'plan' ? 'Paid by plan quantity' : 'Paid as measured',
  }[field];
}

/** change is one of the lineChanges of compareEstimates. */
export function LineChangeRow({ change: { before, after, changedFields, difference } }) {
  const { formatChange, formatUnitRate } = useMoney();

  function describeChange() {
    if (!before) return 'Added';
    if (!after) return 'Removed';
    return changedFields
      .map((field) => describeField(field, before, after, formatUnitRate))
      .join(' · ');
  }

  return (
    <ListRow
      title={getLineTitle(after ?? before)}
      subtitle={describeChange()}
      value={formatChange(difference)}
    />
  );
}
