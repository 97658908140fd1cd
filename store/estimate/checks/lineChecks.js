import {
  compareOwnerQuantity,
  formatOwnerDifference,
  hasUnacceptedDifference,
} from '../../../lib/estimate/compareOwnerQuantity';
import { formatLineQuantity, getLineTitle } from '../../../lib/estimate/lineLabels';
import { getCostedQuantity } from '../../../lib/pricing/priceLine';
import { memoizeByReference } from '../../memoizeByReference';
import { getTakeoffStatus } from '../evidence';
import { isLineAwaitingReview, isLineUnpriced, listLineItems } from '../selectors';

/** describeIssue(line) returns the issue's subtitle, or null when the line has none. */
function createLineIssueLister(describeIssue) {
  const findIssue = memoizeByReference((line) => {
    const subtitle = describeIssue(line);
    return (
      subtitle && {
        key: line.id,
        title: getLineTitle(line),
        subtitle,
        route: { name: 'LineEditor', params: { lineItemId: line.id } },
      }
    );
  });
  const listIssues = memoizeByReference((lines) =>
    lines.map((line) => findIssue(line)).filter(Boolean),
  );
  return (project) => listIssues(listLineItems(project));
}

const listUnpricedIssues = createLineIssueLister((line) => {
  if (isLineUnpriced(line)) return 'No rates';
  return getCostedQuantity(line) === 0 && line.unitPriceOverride === null
    ? 'No quantity to price'
    : null;
});

const listReviewIssues = createLineIssueLister((line) => {
  if (!isLineAwaitingReview(line)) return null;
  if (line.needsLaborConfirmation) return 'Confirm the labor rate';
  if (line.previousQty === null) return 'Check the quantity and the rates';
  return `Was ${formatLineQuantity(line.previousQty, line.unit)}, now ${formatLineQuantity(line.takeoffQty, line.unit)}`;
});

const listOwnerIssues = createLineIssueLister((line) => {
  if (!hasUnacceptedDifference(line)) return null;
  const comparison = compareOwnerQuantity(line);
  return `Takeoff ${formatLineQuantity(line.takeoffQty, line.unit)} · Owner ${formatLineQuantity(line.ownerQty, line.unit)} · ${formatOwnerDifference(comparison)}`;
});

export function checkUnpricedLines(project) {
  return {
    id: 'unpricedLines',
    title: 'Unpriced lines',
    passedTitle: 'Every line is priced',
    issues: listUnpricedIssues(project),
  };
}

export function checkLinesToReview(project) {
  return {
    id: 'linesToReview',
    title: 'Lines that need review',
    passedTitle: 'No line needs review',
    issues: listReviewIssues(project),
  };
}

export function checkOwnerDifferences(project) {
  return {
    id: 'ownerDifferences',
    title: 'Owner differences over 5%',
    passedTitle: 'Owner differences are within 5% or checked',
    issues: listOwnerIssues(project),
  };
}

const getStaleIssue = memoizeByReference(({ line, quantity, error }) => ({
  key: line.id,
  title: getLineTitle(line),
  subtitle: error
    ? 'Its formula no longer works'
    : `${formatLineQuantity(line.takeoffQty, line.unit)} in the estimate, ${formatLineQuantity(quantity, line.unit)} measured`,
  route: error
    ? { name: 'LineTakeoffs', params: { lineItemId: line.id } }
    : { name: 'RefreshQuantities' },
}));

export function checkStaleQuantities(project) {
  const issues = getTakeoffStatus(project).quantityChanges.map((change) => getStaleIssue(change));
  return {
    id: 'staleQuantities',
    title: 'Quantities to refresh',
    passedTitle: 'Quantities are up to date',
    issues,
  };
}
