import { AppError } from '../../lib/AppError';
import { computePolylineLength } from '../../lib/geometry/points';
import { isSimplePolygon } from '../../lib/geometry/polygon';
import { getScaleForShape } from '../../lib/scale/getScaleForShape';
import { toSynchronous } from '../../lib/steps';
import { getPipe } from '../../lib/takeoff/pipe';
import {
  computeQuantity,
  getOutlinePoints,
  MIN_POINT_COUNT_BY_TYPE,
  UNIT_BY_TYPE,
} from '../../lib/takeoff/quantities';
import { getRecord, insertRecord, readSnapshot, updateRecord } from '../records';
import { listSpanParts } from './selectors';

/** The fields that all parts of a span have in common. */
const SPAN_FIELDS = ['groupId', 'label', 'scopeCode', 'multiplier', 'stamp'];

function assertValidShape(measurement) {
  const { type, points, cutouts } = measurement;
  const minPointCount = MIN_POINT_COUNT_BY_TYPE[type];
  if (points.length < minPointCount) {
    throw new AppError('tooFewPoints', `${type} needs ${minPointCount} points`, { minPointCount });
  }
  if (type === 'area' && ![getOutlinePoints(measurement), ...cutouts].every(isSimplePolygon)) {
    throw new AppError('polygonNotSimple', 'points or cutouts do not form a simple polygon');
  }
  if (type !== 'count' && computePolylineLength(points) === 0) {
    throw new AppError('zeroLength', `all ${points.length} points coincide`);
  }
}

function assertValidAmounts({ multiplier, manualQty }) {
  if (!(multiplier > 0)) throw new AppError('invalidMultiplier', `multiplier ${multiplier} <= 0`);
  if (manualQty < 0) throw new AppError('negativeAmount', `manualQty ${manualQty} < 0`);
}

function measureOnSheet(sheet, measurement) {
  const shape = { type: measurement.type, points: getOutlinePoints(measurement) };
  return computeQuantity(measurement, getScaleForShape(sheet, shape));
}

/** Validates measurement and returns the fields that follow from its others. */
function deriveFields(draft, measurement) {
  assertValidShape(measurement);
  assertValidAmounts(measurement);
  return {
    unit: UNIT_BY_TYPE[measurement.type],
    computedQty: measureOnSheet(getRecord(draft, 'sheets', measurement.sheetId), measurement),
    pipe: measurement.type === 'pipe' ? getPipe(measurement) : null,
  };
}

/** Returns snapshots of the measurements and of the other parts of their spans. */
export function listAffectedParts(draft, measurementIds) {
  // A snapshot of the project copies all that the command has changed, which a loop of single
  // edits would repeat. For many measurements it is cheaper than a draft of each.
  const source = measurementIds.length > 1 ? readSnapshot(draft) : draft;
  const measurements = measurementIds.map((id) =>
    readSnapshot(getRecord(source, 'measurements', id)),
  );
  if (measurements.every(({ spanId }) => spanId === null)) return measurements;
  const project = readSnapshot(source);
  const parts = measurements.flatMap((measurement) => listSpanParts(project, measurement));
  return [...new Map(parts.map((part) => [part.id, part])).values()];
}

/** fields needs sheetId, type and points. Returns the measurement's id. */
export function addMeasurement(draft, fields) {
  const measurement = { cutouts: [], multiplier: 1, ...fields };
  return insertRecord(draft, 'measurements', {
    ...measurement,
    ...deriveFields(draft, measurement),
  });
}

/** Splits a span's override between its parts in proportion to their computed quantities. */
function distributeManualQty(draft, parts, manualQty) {
  const total = parts.reduce((sum, part) => sum + part.computedQty, 0);
  for (const part of parts) {
    const share = total > 0 ? part.computedQty / total : 1 / parts.length;
    getRecord(draft, 'measurements', part.id).manualQty =
      manualQty === null ? null : manualQty * share;
  }
}

/**
 * Applies changes, recomputes the quantity and clears the review. In a span, SPAN_FIELDS change on
 * every part, and manualQty is the override of the whole span.
 */
export function updateMeasurement(draft, { measurementId, changes }) {
  const parts = listAffectedParts(draft, [measurementId]);
  const isUnchanged = (part) =>
    Object.entries(changes).every(([field, value]) => part[field] === value);
  if (parts.length === 1 && isUnchanged(parts[0])) return;
  const spanChanges = Object.fromEntries(
    Object.entries(changes).filter(([field]) => SPAN_FIELDS.includes(field)),
  );
  for (const part of parts) {
    const partChanges = part.id === measurementId ? changes : spanChanges;
    const derivedFields = deriveFields(draft, { ...part, ...partChanges });
    Object.assign(getRecord(draft, 'measurements', part.id), partChanges, derivedFields, {
      reviewedAt: null,
    });
  }
  if (changes.manualQty !== undefined) distributeManualQty(draft, parts, changes.manualQty);
}

/** A review also settles the flag that an addendum set. */
export function* setMeasurementsReviewedInSteps(draft, { measurementIds, isReviewed }) {
  const changes = isReviewed
    ? { reviewedAt: new Date().toISOString(), changedByAddendumId: null }
    : { reviewedAt: null };
  for (const part of listAffectedParts(draft, measurementIds)) {
    if (isReviewed || part.reviewedAt !== null) updateRecord(draft, 'measurements', part, changes);
    yield;
  }
}

export const setMeasurementsReviewed = toSynchronous(setMeasurementsReviewedInSteps);

export function deleteMeasurements(draft, { measurementIds }) {
  const deletedAt = new Date().toISOString();
  for (const part of listAffectedParts(draft, measurementIds))
    updateRecord(draft, 'measurements', part, { deletedAt });
}

/** Recomputes every measurement of a sheet, deleted ones too, so that a restore is current. */
export function recomputeSheetMeasurements(draft, { sheetId }) {
  const sheet = readSnapshot(getRecord(draft, 'sheets', sheetId));
  for (const measurement of Object.values(readSnapshot(draft.measurements[sheetId] ?? {}))) {
    const computedQty = measureOnSheet(sheet, measurement);
    if (computedQty !== measurement.computedQty)
      updateRecord(draft, 'measurements', measurement, { computedQty, reviewedAt: null });
  }
}
