import { memoizeByReference } from '../memoizeByReference';
import {
  getEstimateTotals,
  isLineAwaitingReview,
  isLineUnpriced,
  listLineItems,
} from './selectors';

const summarizeLines = memoizeByReference((totals, lines) => ({
  bidTotal: totals.bidTotal,
  lineCount: lines.length,
  needsReviewCount: lines.filter(isLineAwaitingReview).length,
  unpricedCount: lines.filter(isLineUnpriced).length,
}));

/** Returns { bidTotal, lineCount, needsReviewCount, unpricedCount }, or null without an estimate. */
export function summarizeEstimate(project) {
  const totals = getEstimateTotals(project);
  return totals && summarizeLines(totals, listLineItems(project));
}
