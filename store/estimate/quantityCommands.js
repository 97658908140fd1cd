import { AppError } from '../../lib/AppError';
import { getUnitDimension, normalizeUnit } from '../../lib/units/bidUnits';
import { setMeasurementsReviewed } from '../measurements/commands';
import { getRecord, readSnapshot } from '../records';
import { addLineItems, updateLineItem } from './commands';
import { computeLinkedQuantity, getSourceIndex, getTakeoffStatus } from './evidence';
import { listLineCandidates } from './lineCandidates';
import { saveEstimateSnapshot } from './snapshotCommands';

/** The unit that a new line gets, by the units setting and the dimension. */
export const DEFAULT_LINE_UNITS = {
  imperial: { length: 'LF', area: 'SF', volume: 'CY', count: 'EA', weight: 'TON' },
  metric: { length: 'm', area: 'm²', volume: 'm³', count: 'EA', weight: 'tonne' },
};

/** Returns the canonical spelling of a typed unit. Throws when text is blank. */
export function parseUnit(text) {
  const unit = normalizeUnit(text);
  if (unit === '') throw new AppError('unitRequired', 'unit is blank');
  return unit;
}

/**
 * Feeds a line from takeoffs. link holds any of unit, quantitySources, formula and formulaPreset.
 * Throws the reason when they are incompatible.
 */
export function linkLineToTakeoffs(draft, { lineItemId, link }) {
  const project = readSnapshot(draft);
  const linkedLine = { ...getRecord(project, 'lineItems', lineItemId), ...link };
  const takeoffQty = computeLinkedQuantity(getSourceIndex(project), linkedLine);
  updateLineItem(draft, { lineItemId, changes: { ...link, quantityMode: 'takeoff', takeoffQty } });
}

/** Sets takeoffQty by hand. The line keeps its sources, but a refresh no longer reads them. */
export function setTypedQuantity(draft, { lineItemId, quantity }) {
  updateLineItem(draft, { lineItemId, changes: { quantityMode: 'typed', takeoffQty: quantity } });
}

export function setLumpSum(draft, { lineItemId }) {
  const { ownerQty } = getRecord(draft, 'lineItems', lineItemId);
  if (ownerQty !== null && ownerQty !== 1) {
    throw new AppError('lumpSumHasOwnerQuantity', `a lump sum cannot have ownerQty ${ownerQty}`);
  }
  updateLineItem(draft, {
    lineItemId,
    changes: { quantityMode: 'lumpSum', unit: 'LS', takeoffQty: 1 },
  });
}

/** A linked quantity is converted to unit, and a typed one keeps its number. */
export function setLineUnit(draft, { lineItemId, unit: unitText }) {
  const unit = parseUnit(unitText);
  const { quantityMode } = getRecord(draft, 'lineItems', lineItemId);
  if (getUnitDimension(unit) === 'lumpSum') setLumpSum(draft, { lineItemId });
  else if (quantityMode === 'takeoff') linkLineToTakeoffs(draft, { lineItemId, link: { unit } });
  else updateLineItem(draft, { lineItemId, changes: { unit, quantityMode: 'typed' } });
}

/** Adds a line for each of candidateKeys (see listLineCandidates), and marks its takeoffs reviewed. */
export function addLinesFromTakeoffs(draft, { candidateKeys, units }) {
  if (candidateKeys.length === 0) return [];
  const project = readSnapshot(draft);
  const keys = new Set(candidateKeys);
  const candidates = listLineCandidates(project).filter(({ key }) => keys.has(key));
  const lines = candidates.map(({ description, dimension, scopeCode, quantitySources }) => {
    const line = {
      description,
      scopeCode,
      quantitySources,
      unit: DEFAULT_LINE_UNITS[units][dimension],
    };
    return { ...line, takeoffQty: computeLinkedQuantity(getSourceIndex(project), line) };
  });
  const measurementIds = candidates
    .flatMap((candidate) => candidate.evidence)
    .flatMap((evidence) => (evidence.isReviewed ? [] : (evidence.measurementIds ?? [])));
  setMeasurementsReviewed(draft, { measurementIds, isReviewed: true });
  return addLineItems(draft, { lines, source: 'takeoff' });
}

/** Writes a snapshot, then updates and flags each linked line whose takeoffs changed. Returns their count. */
export function refreshQuantities(draft) {
  const { quantityChanges } = getTakeoffStatus(readSnapshot(draft));
  saveEstimateSnapshot(draft, { reason: 'refresh' });
  for (const { line, quantity, error } of quantityChanges) {
    const quantityFields = error
      ? {}
      : { takeoffQty: quantity, previousQty: line.previousQty ?? line.takeoffQty };
    updateLineItem(draft, {
      lineItemId: line.id,
      changes: { ...quantityFields, needsReview: true },
    });
  }
  return quantityChanges.length;
}
