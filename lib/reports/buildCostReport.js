import { COST_TYPE_LABELS, formatUnitRate } from '../codebook/rateLabels';
import { getScopeName } from '../estimate/lineLabels';
import { toDecimalString, toDecimalStrings } from '../pricing/cents';
import {
  COST_TYPES,
  getCostCents,
  getCostedQuantity,
  hasRates,
  sumCostCents,
} from '../pricing/priceLine';
import { flatMapInSteps, mapInSteps } from '../steps';
import { formatNumber } from '../units/formatNumber';
import { buildLineColumns, buildReportHeading, getLineCells } from './reportBlocks';

const SUMMARY_COLUMNS = [
  { key: 'description', label: 'Step', widthPct: 78 },
  { key: 'amount', label: 'Amount', type: 'money', widthPct: 22 },
];
/** The description and the cost types share this part of the page's width. */
const SHARED_WIDTH_PCT = 63;
const COST_COLUMN_PCT = 11;

/** The PDF has room only for the cost types that the estimate uses. */
function buildCostColumns(sections) {
  const usedTypes = COST_TYPES.filter((costType) =>
    sections.some(({ lines }) => lines.some((line) => line[`${costType}Rate`])),
  );

  return [
    ...buildLineColumns(SHARED_WIDTH_PCT - usedTypes.length * COST_COLUMN_PCT),
    { key: 'quantity', label: 'Quantity', type: 'quantity', widthPct: 9 },
    { key: 'unit', label: 'Unit', widthPct: 6 },
    ...COST_TYPES.map((costType) => ({
      key: `${costType}Rate`,
      label: `${COST_TYPE_LABELS[costType]} rate`,
      type: 'rate',
    })),
    { key: 'productionPerHour', label: 'Production per hour', type: 'quantity' },
    { key: 'crewHours', label: 'Crew hours', type: 'quantity' },
    { key: 'wastePct', label: 'Waste %', type: 'quantity' },
    ...COST_TYPES.map((costType) => ({
      key: costType,
      label: COST_TYPE_LABELS[costType],
      type: 'money',
      widthPct: usedTypes.includes(costType) ? COST_COLUMN_PCT : undefined,
    })),
    { key: 'total', label: 'Total', type: 'money', widthPct: 13 },
    { key: 'sources', label: 'Rate sources' },
  ];
}

function describeRates(line, currency) {
  if (!hasRates(line)) return 'No rates';
  const rates = COST_TYPES.filter((costType) => line[`${costType}Rate`]).map((costType) => {
    const unit = costType === 'labor' && line.productionPerHour ? 'HR' : line.unit;
    return `${COST_TYPE_LABELS[costType]} ${formatUnitRate(line[`${costType}Rate`], unit, currency)}`;
  });
  const production =
    line.productionPerHour &&
    `${formatNumber(line.productionPerHour)} ${line.unit} per hour, ${formatNumber(line.crewHours, { maxDecimals: 1 })} crew hours`;
  return [...rates, production, line.wastePct && `${line.wastePct}% waste`]
    .filter(Boolean)
    .join(' · ');
}

/** A source no longer describes a rate that was edited afterwards. */
function describeSources(line) {
  return COST_TYPES.flatMap((costType) => {
    const source = line.rateSources[`${costType}Rate`];
    return source?.appliedRate === line[`${costType}Rate`]
      ? `${COST_TYPE_LABELS[costType]} from ${source.label}`
      : [];
  }).join('; ');
}

function toCostCells(costCents) {
  return { ...toDecimalStrings(costCents), total: toDecimalString(sumCostCents(costCents)) };
}

function toCostRow(line, currency) {
  const crewHours = line.crewHours === null ? null : Number(line.crewHours.toFixed(2));
  return {
    cells: {
      ...line,
      ...getLineCells(line),
      ...toCostCells(getCostCents(line)),
      quantity: getCostedQuantity(line),
      crewHours,
      sources: describeSources(line),
    },
    note: describeRates(line, currency),
  };
}

function* listSectionRowsInSteps({ scope, lines }, currency) {
  const sumCostType = (costType) =>
    lines.reduce((sum, line) => sum + getCostCents(line)[costType], 0);
  const costCents = Object.fromEntries(
    COST_TYPES.map((costType) => [costType, sumCostType(costType)]),
  );
  return [
    { heading: getScopeName(scope) + (scope?.isAlternate ? ' (alternate)' : '') },
    ...(yield* mapInSteps(lines, (line) => toCostRow(line, currency))),
    { style: 'total', cells: { description: 'Scope total', ...toCostCells(costCents) } },
  ];
}

function buildSummaryTable(title, totals, estimate, indirectCosts) {
  const toRow = (description, amount, style) => ({ cells: { description, amount }, style });
  const listNonZeroRows = (steps) =>
    steps
      .filter(([, amount]) => Number(amount) !== 0)
      .map(([description, amount]) => toRow(description, amount));
  const rows = [
    ...listNonZeroRows(
      COST_TYPES.map((costType) => [COST_TYPE_LABELS[costType], totals.costs[costType]]),
    ),
    toRow('Direct cost', totals.directCost, 'total'),
    ...listNonZeroRows([
      [`Sales tax on material, ${estimate.salesTaxPct}%`, totals.salesTax],
      ...indirectCosts.map(({ name, amount }) => [name, amount]),
      [`Indirect on direct cost, ${estimate.indirectPct}%`, totals.indirect],
      [
        `Profit, ${estimate.profitPct}% (margin ${formatNumber(totals.marginPct, { maxDecimals: 1 })}%)`,
        totals.profit,
      ],
      [`Bond, ${estimate.bondPct}%`, totals.bond],
    ]),
    toRow('Bid total', totals.bidTotal, 'total'),
  ];
  return { title, columns: SUMMARY_COLUMNS, rows };
}

/** Builds the internal report of every cost, rate and markup. totals is computeEstimateTotals' result. */
export function* buildCostReportInSteps({ estimate, sections, totals, bidForm, ...context }) {
  const alternateTables = sections
    .filter(({ scope }) => scope?.isAlternate)
    .map(({ scope }) =>
      buildSummaryTable(
        scope.name,
        totals.alternates.find(({ scopeCode }) => scopeCode === scope.code),
        estimate,
        [],
      ),
    );
  return {
    ...buildReportHeading(context),
    title: 'Cost report',
    notice: 'Internal: shows costs, rates and markups',
    figures: [
      { label: 'Direct cost', amount: totals.directCost },
      { label: 'Bid total', amount: totals.bidTotal },
      { label: 'Bid form total', amount: bidForm.total },
    ],
    blocks: [
      buildSummaryTable('Base bid', totals, estimate, estimate.indirectCosts),
      ...alternateTables,
      {
        title: 'Direct costs by line',
        columns: buildCostColumns(sections),
        rows: yield* flatMapInSteps(sections, (section) =>
          listSectionRowsInSteps(section, context.currency),
        ),
      },
    ],
  };
}
