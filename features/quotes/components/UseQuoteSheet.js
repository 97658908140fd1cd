import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useCommands } from '../../../components/useCommands';
import { ValueRow } from '../../../components/ValueRow';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { toCents } from '../../../lib/pricing/cents';
import { sumCents } from '../../../lib/quotes/compareQuotes';
import { planQuoteRates } from '../../../lib/quotes/planQuoteRates';
import { formatMoney, formatRate } from '../../../lib/units/formatMoney';
import { formatCount } from '../../../lib/units/formatNumber';
import { applyCommand } from '../../../store/applyCommand';
import { applyQuoteToEstimate } from '../../../store/quotes/applyQuoteToEstimate';
import { listScopeLines } from '../../../store/quotes/selectors';

export const COST_TYPE_OPTIONS = [
  { value: 'material', label: 'Material' },
  { value: 'subcontract', label: 'Subcontract' },
];
const COST_TYPE_EFFECTS = {
  material: 'Replaces each line’s material rate. Your labor, equipment and waste stay.',
  subcontract: 'Replaces each line’s labor, material and equipment with the vendor’s rate.',
};
const MAX_LISTED_RATE_COUNT = 3;

const sumLineTotals = (lines) => sumCents(lines.map(({ total }) => toCents(total))) / 100;

function describeCoverage({ isLumpSum, lineRates }, lines, costType) {
  const subcontractedCount = lineRates.filter(({ line }) => line.subcontractRate > 0).length;
  const unchangedCount = lines.length - lineRates.length;
  if (isLumpSum && lineRates.length === 0)
    return 'This lump sum is added to the scope as a new line.';
  const notes = [
    isLumpSum &&
      'This lump sum is divided among the lines by your own costs, or equally if a line has none.',
    unchangedCount > 0 &&
      `${formatCount(unchangedCount, 'line')} that this quote doesn’t cover will stay as priced.`,
    costType === 'material' &&
      subcontractedCount > 0 &&
      `The subcontract rate on ${formatCount(subcontractedCount, 'line')} stays. Check that it doesn’t already include this material.`,
  ];
  return notes.filter(Boolean).join(' ');
}

function describeStatedDifference(differenceCents, currency) {
  const amount = formatMoney(Math.abs(differenceCents) / 100, currency);
  return `The vendor’s total is ${amount} ${differenceCents > 0 ? 'more' : 'less'} than these rates at your quantities. Only the rates are used, so check for freight, tax, a discount or changed quantities.`;
}

/** Shows what using a quote does to the scope's cost, and applies it. */
export function UseQuoteSheet({
  quote: { reply, vendorName, statedDifferenceCents },
  scope,
  costType,
  onChangeCostType,
  onClose,
}) {
  const project = useProject((openProject) => openProject);
  const currency = useSetting('currency');
  const { tryCommand } = useCommands();
  const lines = listScopeLines(project, scope.code);
  const plan = planQuoteRates(reply, lines, costType);
  const canApply = plan.isLumpSum || plan.lineRates.length > 0;
  const coverage = describeCoverage(plan, lines, costType);
  const input = { reply, vendorName, scope, costType };
  const nextProject = canApply ? applyCommand(project, applyQuoteToEstimate, input) : project;

  function applyQuote() {
    onClose();
    tryCommand(applyQuoteToEstimate, input, `${scope.name} is priced from ${vendorName}.`);
  }

  return (
    <BottomSheet
      title={`Use ${vendorName}`}
      subtitle="Lines keep the original rate and its source"
      onClose={onClose}
    >
      <SegmentedControl
        label="Use as"
        options={COST_TYPE_OPTIONS}
        value={costType}
        onChange={onChangeCostType}
      />
      <Text variant="caption" color="secondary">
        {COST_TYPE_EFFECTS[costType]}
      </Text>
      {plan.lineRates.slice(0, MAX_LISTED_RATE_COUNT).map(({ line, rate }) => (
        <ValueRow
          key={line.id}
          label={line.description}
          value={`${formatRate(rate, currency)} / ${line.unit}`}
        />
      ))}
      {plan.lineRates.length > MAX_LISTED_RATE_COUNT && (
        <Text variant="caption" color="muted">
          and {formatCount(plan.lineRates.length - MAX_LISTED_RATE_COUNT, 'more line')}
        </Text>
      )}
      {coverage !== '' && <Banner isInset tone="warning" message={coverage} />}
      {statedDifferenceCents !== 0 && (
        <Banner
          isInset
          tone="warning"
          message={describeStatedDifference(statedDifferenceCents, currency)}
        />
      )}
      <Divider />
      <ValueRow label="Scope cost now" value={formatMoney(sumLineTotals(lines), currency)} />
      <ValueRow
        isTotal
        label="With this quote"
        value={formatMoney(sumLineTotals(listScopeLines(nextProject, scope.code)), currency)}
      />
      <Button label="Use these rates" isDisabled={!canApply} onPress={applyQuote} />
    </BottomSheet>
  );
}
