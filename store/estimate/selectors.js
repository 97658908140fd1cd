import { groupLinesByScope } from '../../lib/estimate/groupLinesByScope';
import { computeBidForm } from '../../lib/pricing/computeBidForm';
import { computeEstimateTotals } from '../../lib/pricing/computeEstimateTotals';
import { hasRates } from '../../lib/pricing/priceLine';
import { memoizeByReference } from '../memoizeByReference';
import { listActiveRecords } from '../records';
import { findScopeByCode, listScopes } from '../scopes/selectors';

const sortByOrder = memoizeByReference((lines) =>
  [...lines].sort((first, second) => first.order - second.order),
);
const sortNewestFirst = memoizeByReference((snapshots) =>
  [...snapshots].reverse().sort((first, second) => second.createdAt.localeCompare(first.createdAt)),
);
const memoizedTotals = memoizeByReference(computeEstimateTotals);
const memoizedBidForm = memoizeByReference(computeBidForm);
const memoizedSections = memoizeByReference(groupLinesByScope);

/** Returns the project's one estimate, or null. */
export function getEstimate(project) {
  return listActiveRecords(project.estimates)[0] ?? null;
}

export function listLineItems(project) {
  return sortByOrder(listActiveRecords(project.lineItems));
}

/** Returns the line with lineItemId, or null when it is absent or deleted. */
export function findLineItem(project, lineItemId) {
  const line = project.lineItems[lineItemId];
  return line && !line.deletedAt ? line : null;
}

/** See groupLinesByScope. */
export function listLineSections(project) {
  return memoizedSections(listLineItems(project), listScopes(project));
}

/** See computeEstimateTotals. Null without an estimate. */
export function getEstimateTotals(project) {
  const estimate = getEstimate(project);
  return estimate && memoizedTotals(estimate, listLineItems(project), listScopes(project));
}

/** See computeBidForm. Null without an estimate. */
export function getBidForm(project) {
  const estimate = getEstimate(project);
  return estimate && memoizedBidForm(estimate, listLineItems(project), listScopes(project));
}

export function listEstimateSnapshots(project) {
  return sortNewestFirst(listActiveRecords(project.estimateSnapshots));
}

export function isLineUnpriced(line) {
  return !hasRates(line) && line.unitPriceOverride === null;
}

export function isLineAwaitingReview(line) {
  return line.needsReview || line.needsLaborConfirmation;
}

/** Returns the lines linked to measurement, its group or its scope. The array is new on each call. */
export function listLinesUsingMeasurement(project, measurement) {
  const sourceIds = new Set([
    measurement.id,
    measurement.groupId,
    findScopeByCode(project, measurement.scopeCode)?.id,
  ]);
  return listLineItems(project).filter(
    (line) =>
      line.quantityMode === 'takeoff' && line.quantitySources.some(({ id }) => sourceIds.has(id)),
  );
}
