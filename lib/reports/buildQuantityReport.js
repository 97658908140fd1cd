import {
  compareOwnerQuantity,
  formatOwnerDifference,
  OWNER_DIFFERENCE_LIMIT_PCT,
} from '../estimate/compareOwnerQuantity';
import { formatEvidenceQuantities } from '../estimate/formatEvidence';

import { getScopeName } from '../estimate/lineLabels';
import { describeFormula } from '../formula/describeFormula';
import { flatMapInSteps, mapInSteps } from '../steps';
import { formatCount } from '../units/formatNumber';
import { buildLineColumns, buildReportHeading, getLineCells } from './reportBlocks';

const COLUMNS = [
  ...buildLineColumns(31),
  { key: 'evidence', label: 'Sheet evidence' },
  { key: 'unit', label: 'Unit', widthPct: 7 },
  { key: 'takeoffQty', label: 'Takeoff', type: 'quantity', widthPct: 11 },
  { key: 'ownerQty', label: 'Owner', type: 'quantity', widthPct: 11 },
  { key: 'difference', label: 'Difference', type: 'quantity', widthPct: 11 },
  { key: 'status', label: 'Check', widthPct: 20 },
];

function describeSource(line, evidenceList, units) {
  if (line.quantityMode === 'lumpSum') return 'Lump sum';
  if (line.quantityMode === 'typed') return line.takeoffQty === null ? 'No takeoff' : 'Typed in';

  return [formatCount(evidenceList.length, 'measurement'), describeFormula(line, units)]
    .filter(Boolean)
    .join(' · ');
}

function toEvidenceRow(evidence, units) {
  const location = evidence.locationNames.join(', ');
  const measured = `${formatEvidenceQuantities([evidence], units)} on ${location}`;
  return {
    style: 'detail',
    cells: {
      description: evidence.name,
      evidence: measured,
      status: evidence.isReviewed ? 'Reviewed' : 'Not reviewed',
    },
    note: measured,
  };
}

/** The text starts with a word, because a spreadsheet reads a leading sign as a formula. */
function describeComparison(comparison) {
  const differenceText = formatOwnerDifference(comparison);
  if (comparison.difference === 0) return differenceText;
  return `${comparison.isFlagged ? 'Over' : 'Within'} ${OWNER_DIFFERENCE_LIMIT_PCT}% (${differenceText})`;
}

function listLineRows(line, { listEvidence, staleLines, units }) {
  const evidenceList = listEvidence(line);
  const comparison = compareOwnerQuantity(line);
  const source = describeSource(line, evidenceList, units);
  const status = [
    comparison && describeComparison(comparison),
    staleLines.has(line) && 'takeoff changed since the last refresh',
  ]
    .filter(Boolean)
    .join(', ');
  const { takeoffQty, ownerQty } = line;
  return [
    {
      cells: {
        ...getLineCells(line),
        evidence: source,
        takeoffQty,
        ownerQty,
        difference: comparison?.difference,
        status,
      },
      note: source,
    },
    ...evidenceList.map((evidence) => toEvidenceRow(evidence, units)),
  ];
}

function* listSectionRowsInSteps({ scope, lines }, context) {
  const rowsByLine = yield* mapInSteps(lines, (line) => listLineRows(line, context));
  return [{ heading: getScopeName(scope) }, ...rowsByLine.flat()];
}

/**
 * Builds the report of quantities, which holds no price. listEvidence(line) returns the takeoffs
 * behind a line, and staleLines is the Set of lines that a refresh would change.
 */
export function* buildQuantityReportInSteps({ sections, ...context }) {
  const rows = yield* flatMapInSteps(sections, (section) =>
    listSectionRowsInSteps(section, context),
  );
  return {
    ...buildReportHeading(context),
    title: 'Quantity report',
    currency: null,
    figures: [],
    blocks: [{ title: 'Takeoff and owner quantities', columns: COLUMNS, rows }],
  };
}
