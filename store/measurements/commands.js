import { AppError } from '../../lib/AppError';
import { isSimplePolygon } from '../../lib/geometry/polygon';
import { getScaleForShape } from '../../lib/scale/getScaleForShape';
import { computeQuantity, getOutlinePoints, UNIT_BY_TYPE } from '../../lib/takeoff/quantities';
import { deleteRecord, getRecord, insertRecord } from '../records';

const MIN_POINT_COUNT = { length: 2, pipe: 2, area: 3, count: 1 };

function assertValidShape(measurement) {
  const minPointCount = MIN_POINT_COUNT[measurement.type];
  if (measurement.points.length < minPointCount) {
    throw new AppError('tooFewPoints', `${measurement.type} needs ${minPointCount} points`, {
      minPointCount,
    });
  }
  if (measurement.type === 'area' && !isSimplePolygon(getOutlinePoints(measurement))) {
    throw new AppError('polygonNotSimple', 'points do not form a simple polygon');
  }
}

function measureOnSheet(draft, measurement) {
  const sheet = getRecord(draft, 'sheets', measurement.sheetId);
  const shape = { type: measurement.type, points: getOutlinePoints(measurement) };
  return computeQuantity(measurement, getScaleForShape(sheet, shape));
}

/** fields needs sheetId, type and points. Returns the measurement's id. */
export function addMeasurement(draft, fields) {
  const measurement = { cutouts: [], multiplier: 1, ...fields };
  assertValidShape(measurement);
  return insertRecord(draft, 'measurements', {
    ...measurement,
    unit: UNIT_BY_TYPE[measurement.type],
    computedQty: measureOnSheet(draft, measurement),
  });
}

/** Applies changes, recomputes the quantity and clears the review. */
export function updateMeasurement(draft, { measurementId, changes }) {
  const measurement = getRecord(draft, 'measurements', measurementId);
  Object.assign(measurement, changes, { reviewedAt: null });
  assertValidShape(measurement);
  measurement.computedQty = measureOnSheet(draft, measurement);
}

export function setMeasurementsReviewed(draft, { measurementIds, isReviewed }) {
  const reviewedAt = isReviewed ? new Date().toISOString() : null;
  for (const measurementId of measurementIds) {
    getRecord(draft, 'measurements', measurementId).reviewedAt = reviewedAt;
  }
}

export function deleteMeasurements(draft, { measurementIds }) {
  for (const measurementId of measurementIds) deleteRecord(draft, 'measurements', measurementId);
}

/** Recomputes every measurement of a sheet, deleted ones too, so that a restore is current. */
export function recomputeSheetMeasurements(draft, { sheetId }) {
  for (const measurement of Object.values(draft.measurements[sheetId] ?? {})) {
    const computedQty = measureOnSheet(draft, measurement);
    if (computedQty !== measurement.computedQty)
      Object.assign(measurement, { computedQty, reviewedAt: null });
  }
}
