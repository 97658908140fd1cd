import { Card, Divider } from '../../../../components/Card';
import { ValueRow } from '../../../../components/ValueRow';
import { COST_TYPE_LABELS } from '../../../../lib/codebook/rateLabels';
import { computeUnitCost, COST_TYPES } from '../../../../lib/pricing/priceLine';
import { formatNumber } from '../../../../lib/units/formatNumber';
import { useMoney } from '../../hooks/useMoney';

function getCostLabel(costType, { crewHours, wastePct }) {
  const label = COST_TYPE_LABELS[costType];
  if (costType === 'labor' && crewHours !== null)
    return `${label} · ${formatNumber(crewHours, { minDecimals: 1, maxDecimals: 1 })} crew hours`;
  return costType === 'material' && wastePct > 0
    ? `${label} · with ${formatNumber(wastePct)}% waste`
    : label;
}

export function CostBreakdown({ line }) {
  const { formatAmount } = useMoney();
  const costTypes = COST_TYPES.filter((costType) => line[`${costType}Rate`] !== 0);
  const unitCostText = `${formatAmount(computeUnitCost(line))} per ${line.unit || 'unit'}`;
  return (
    <Card>
      {costTypes.map((costType) => (
        <ValueRow
          key={costType}
          label={getCostLabel(costType, line)}
          value={formatAmount(line.costCents[costType] / 100)}
        />
      ))}
      {costTypes.length > 0 && <Divider />}
      <ValueRow
        isTotal
        label={line.quantityMode === 'lumpSum' ? 'Line total' : `Line total · ${unitCostText}`}
        value={formatAmount(line.total)}
      />
    </Card>
  );
}
