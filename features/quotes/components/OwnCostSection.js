import { Card, RowCard } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { ValueRow } from '../../../components/ValueRow';
import { useSetting } from '../../../contexts/useSettings';
import { formatMoney } from '../../../lib/units/formatMoney';
import { COST_TYPE_OPTIONS } from './UseQuoteSheet';

const OWN_COST_LABELS = { material: 'Your material cost', subcontract: 'Your full cost' };

function describeDifference(differenceCents, currency) {
  if (differenceCents === 0) return 'Same';
  return `${formatMoney(Math.abs(differenceCents) / 100, currency)} ${differenceCents < 0 ? 'less' : 'more'}`;
}

/** Sets the selected quote against the estimate, and chooses what the comparison covers. */
export function OwnCostSection({
  own,
  selectedQuote,
  hasGaps,
  costType,
  onChangeCostType,
  shouldPlugGaps,
  onChangePlugGaps,
}) {
  const currency = useSetting('currency');
  return (
    <Section title="Against your own cost">
      <SegmentedControl
        label="These quotes cover"
        options={COST_TYPE_OPTIONS}
        value={costType}
        onChange={onChangeCostType}
      />
      <Card>
        <ValueRow
          label={OWN_COST_LABELS[costType]}
          value={formatMoney(own.totalCents / 100, currency)}
        />
        {own.isComplete && selectedQuote.isComplete ? (
          <ValueRow
            isTotal
            label={selectedQuote.vendorName}
            value={describeDifference(selectedQuote.totalCents - own.totalCents, currency)}
          />
        ) : (
          <Text variant="caption" color="muted">
            {own.isComplete
              ? `${selectedQuote.vendorName} doesn’t cover every line, so the totals don’t compare.`
              : 'Some lines have no rate of yours yet, so the totals don’t compare.'}
          </Text>
        )}
      </Card>
      {hasGaps && (
        <RowCard>
          <SwitchRow
            title="Plug gaps with my rates"
            subtitle="Levels incomplete quotes so they can be ranked"
            isOn={shouldPlugGaps}
            onChange={onChangePlugGaps}
          />
        </RowCard>
      )}
    </Section>
  );
}
