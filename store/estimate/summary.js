/** Returns { bidTotal, lineCount, needsReviewCount, unpricedCount }, or null without an estimate. */
export function summarizeEstimate() {
  return null;
}
