import Big from 'big.js';
import { AppError } from '../../lib/AppError';
import { hasRates, priceLine, RATE_FIELDS } from '../../lib/pricing/priceLine';
import { mapInSteps, toSynchronous } from '../../lib/steps';
import { getUnitDimension } from '../../lib/units/bidUnits';
import { MAX_RATE_DECIMALS } from '../../lib/units/formatMoney';
import {
  deleteRecord,
  getRecord,
  insertFrozenRecord,
  insertRecord,
  readSnapshot,
} from '../records';

const MAX_LINE_COUNT = 20_000;

const PERCENT_FIELDS = ['salesTaxPct', 'indirectPct', 'profitPct', 'bondPct', 'wastePct'];

/** Returns the estimate's draft with updatedAt set. It creates the estimate when there is none. */
export function editEstimate(draft, source = 'takeoff') {
  const updatedAt = new Date().toISOString();
  const estimateId =
    Object.keys(draft.estimates)[0] ??
    insertRecord(draft, 'estimates', { projectId: draft.info.id, source, updatedAt });
  const estimate = draft.estimates[estimateId];
  estimate.updatedAt = updatedAt;
  return estimate;
}

function assertValidPercentages(fields) {
  const field = PERCENT_FIELDS.find((name) => fields[name] < 0);
  if (field) throw new AppError('negativeValue', `${field} ${fields[field]} < 0`);
}

/** changes holds fields of the estimate, such as indirectPct or inclusions. */
export function updateEstimate(draft, { changes }) {
  assertValidPercentages(changes);
  Object.assign(editEstimate(draft), changes);
}

function roundRate(rate) {
  return rate ? new Big(rate).round(MAX_RATE_DECIMALS, Big.roundHalfUp).toNumber() : 0;
}

/** Returns a line's trimmed description. Throws when text is blank. */
export function parseDescription(text) {
  const description = text.trim();
  if (description === '') throw new AppError('descriptionRequired', 'description is blank');
  return description;
}

/** Validates fields, and returns them with text trimmed and rates rounded. A blank rate is zero. */
function normalizeLineFields(fields) {
  const normalized = { ...fields };
  assertValidPercentages(fields);
  if ('description' in fields) normalized.description = parseDescription(fields.description);
  if (typeof fields.productionPerHour === 'number' && fields.productionPerHour <= 0) {
    throw new AppError('invalidProduction', `productionPerHour ${fields.productionPerHour} <= 0`);
  }
  for (const field of RATE_FIELDS)
    if (field in fields) normalized[field] = roundRate(fields[field]);
  return normalized;
}

function inferQuantityMode({ unit = '', quantitySources = [] }) {
  if (quantitySources.length > 0) return 'takeoff';
  return getUnitDimension(unit) === 'lumpSum' ? 'lumpSum' : 'typed';
}

function inferQuantityFields(fields) {
  const { ownerQty = null, takeoffQty = null, quantityMode = inferQuantityMode(fields) } = fields;
  const isOwnerOnly = ownerQty !== null && takeoffQty === null;
  return {
    quantityMode,
    quantityBasis: fields.quantityBasis ?? (isOwnerOnly ? 'owner' : 'takeoff'),
    takeoffQty: quantityMode === 'lumpSum' && !isOwnerOnly ? (takeoffQty ?? 1) : takeoffQty,
  };
}

/**
 * Appends lines, each with the fields of a LineItem (description is required), and returns their
 * ids. A line that has only ownerQty is costed on it. source applies if this starts the estimate.
 */
export function* addLineItemsInSteps(draft, { lines, source }) {
  const existingLines = Object.values(readSnapshot(draft.lineItems));
  const lineCount = existingLines.filter((line) => !line.deletedAt).length + lines.length;
  if (lineCount > MAX_LINE_COUNT) {
    throw new AppError('tooManyLines', `line count ${lineCount} > ${MAX_LINE_COUNT}`, {
      maxLineCount: MAX_LINE_COUNT,
    });
  }
  const estimateId = editEstimate(draft, source).id;
  const lastOrder = existingLines.reduce((maxOrder, { order }) => Math.max(maxOrder, order), 0);
  return yield* mapInSteps(lines, (fields, index) => {
    const line = {
      estimateId,
      order: lastOrder + index + 1,
      ...normalizeLineFields(fields),
      ...inferQuantityFields(fields),
    };
    return insertFrozenRecord(draft, 'lineItems', Object.assign(line, priceLine(line)));
  });
}

export const addLineItems = toSynchronous(addLineItemsInSteps);

function updateLaborConfirmation(line, changes) {
  if ('laborRate' in changes) {
    line.needsLaborConfirmation = false;
    return;
  }
  const isMeaningChanged =
    'productionPerHour' in changes &&
    Boolean(changes.productionPerHour) !== Boolean(line.productionPerHour);
  // A second change restores the meaning that the rate was typed with.
  if (isMeaningChanged && line.laborRate !== 0)
    line.needsLaborConfirmation = !line.needsLaborConfirmation;
}

/** Applies changes and reprices the line. To change what feeds takeoffQty, see quantityCommands. */
export function updateLineItem(draft, { lineItemId, changes }) {
  const line = getRecord(draft, 'lineItems', lineItemId);
  updateLaborConfirmation(line, changes);
  if (typeof changes.ownerQty === 'number' && line.takeoffQty === null)
    line.quantityBasis = 'owner';
  // The rates were typed for the previous unit.
  if ('unit' in changes && changes.unit !== line.unit && hasRates(line)) line.needsReview = true;
  Object.assign(line, normalizeLineFields(changes));
  Object.assign(line, priceLine(line));
  editEstimate(draft);
}

/**
 * Copies rates onto a line and records their source.
 * - rates: any of laborRate, materialRate, equipmentRate, subcontractRate (in the line's unit),
 *   productionPerHour and wastePct.
 * - source: { kind: 'codebook' | 'quote', label, referenceId?, originalRate?, originalUnit? }. The
 *   last two describe a rate that was converted, and default to the applied rate and line's unit.
 */
export function applyLineRates(draft, { lineItemId, rates, source }) {
  updateLineItem(draft, { lineItemId, changes: rates });
  const line = getRecord(draft, 'lineItems', lineItemId);
  for (const field of RATE_FIELDS.filter((name) => name in rates)) {
    const isHourly = field === 'laborRate' && line.productionPerHour !== null;
    line.rateSources[field] = {
      kind: source.kind,
      label: source.label,
      referenceId: source.referenceId ?? null,
      originalRate: source.originalRate ?? rates[field] ?? 0,
      originalUnit: source.originalUnit ?? (isHourly ? 'HR' : line.unit),
      appliedRate: line[field],
      appliedAt: new Date().toISOString(),
    };
  }
}

export function markLinesReviewed(draft, { lineItemIds }) {
  for (const lineItemId of lineItemIds) {
    Object.assign(getRecord(draft, 'lineItems', lineItemId), {
      needsReview: false,
      previousQty: null,
    });
  }
}

/** Appends a copy of a line and returns its id. */
export function duplicateLineItem(draft, { lineItemId }) {
  const { id, createdAt, order, itemNumber, ...fields } = readSnapshot(
    getRecord(draft, 'lineItems', lineItemId),
  );
  return addLineItems(draft, { lines: [fields] })[0];
}

export function deleteLineItems(draft, { lineItemIds }) {
  for (const lineItemId of lineItemIds) deleteRecord(draft, 'lineItems', lineItemId);
  editEstimate(draft);
}
