import { createId } from '../../lib/createId';
import {
  getMatrixScale,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
} from '../../lib/geometry/affine';
import { doesTouchChangedInk } from '../../lib/revisions/changedInk';
import { planRevisionScale } from '../../lib/revisions/planRevisionScale';
import { getScaleForShape } from '../../lib/scale/getScaleForShape';
import { computeQuantity, getOutlinePoints } from '../../lib/takeoff/quantities';
import { listPlacements } from '../map/selectors';
import { listSheetCallouts, listSheetMeasurements } from '../measurements/selectors';
import { getRecord, insertRecord, readSnapshot } from '../records';
import { calibrateSheet } from '../scale/commands';

/** A smaller relative difference in quantity is floating-point error from the matrix. */
const QUANTITY_TOLERANCE = 1e-9;

function moveMeasurement(measurement, sheetId, matrix) {
  const movePoints = (points) => points.map((point) => transformPoint(matrix, point));
  return {
    ...measurement,
    id: createId(),
    sheetId,
    points: movePoints(measurement.points),
    cutouts: measurement.cutouts.map(movePoints),
    joinLengthPx: measurement.joinLengthPx * getMatrixScale(matrix),
  };
}

/** Returns the quantity on sheet, or the stored one where only rounding differs. */
function computeCarriedQuantity(measurement, sheet) {
  const { type, computedQty } = measurement;
  if (type === 'count') return computedQty;
  const quantity = computeQuantity(
    measurement,
    getScaleForShape(sheet, { type, points: getOutlinePoints(measurement) }),
  );
  return Math.abs(quantity - computedQty) <= computedQty * QUANTITY_TOLERANCE
    ? computedQty
    : quantity;
}

function isOffSheet({ points }, { widthPx, heightPx }) {
  return points.some(([x, y]) => x < 0 || y < 0 || x > widthPx || y > heightPx);
}

/** Stores copy, with the link that an undo of the addendum follows back to originalId. */
function insertCopy(draft, copy, originalId) {
  insertRecord(draft, 'measurementLinks', {
    sheetId: copy.sheetId,
    measurementId: copy.id,
    previousMeasurementId: originalId,
  });
  return insertRecord(draft, 'measurements', copy);
}

function getChangedFields(sheet) {
  return { reviewedAt: null, changedByAddendumId: sheet.addendumId };
}

/** Copies original onto sheet without comparing the ink under it. Returns the copy's id. */
export function carryMeasurementForReview(draft, original, sheet, matrix) {
  const measurement = moveMeasurement(original, sheet.id, matrix);
  const computedQty = computeCarriedQuantity(measurement, sheet);
  return insertCopy(
    draft,
    { ...measurement, computedQty, ...getChangedFields(sheet) },
    original.id,
  );
}

/** Copies the scale and the measurements. */
function carryMeasurements(draft, project, { sheetId, previousSheet, comparison, analysis }) {
  if (previousSheet.scaleFtPerPx === null) return;
  const originals = listSheetMeasurements(project, previousSheet.id);
  const measurements = originals.map((original) =>
    moveMeasurement(original, sheetId, comparison.matrix),
  );
  const page = project.pendingPages[sheetId];
  const { isDisputed, ...calibration } = planRevisionScale({
    previousSheet,
    page,
    comparison,
    analysis,
    measurements,
  });
  calibrateSheet(draft, { sheetId, ...calibration });
  const sheet = readSnapshot(getRecord(draft, 'sheets', sheetId));

  measurements.forEach((measurement, index) => {
    const computedQty = computeCarriedQuantity(measurement, sheet);
    const needsReview =
      comparison.alignment === 'failed' ||
      (isDisputed && measurement.type !== 'count') ||
      computedQty !== measurement.computedQty ||
      isOffSheet(measurement, sheet) ||
      doesTouchChangedInk(measurement, comparison.changedInk);
    const review = needsReview ? getChangedFields(sheet) : {};
    insertCopy(draft, { ...measurement, computedQty, ...review }, originals[index].id);
  });
}

/** Copies callout onto sheet, and returns the copy's id. */
export function carryCallout(draft, callout, sheet, matrix) {
  return insertRecord(draft, 'callouts', {
    ...callout,
    id: createId(),
    sheetId: sheet.id,
    point: transformPoint(matrix, callout.point),
    leaderPoint: callout.leaderPoint && transformPoint(matrix, callout.leaderPoint),
  });
}

function carryPlacement(draft, placement, sheet, matrix) {
  const moveControl = (control) => {
    const [sx, sy] = transformPoint(matrix, [control.sx, control.sy]);
    return { ...control, sx, sy };
  };
  insertRecord(draft, 'mapPlacements', {
    ...placement,
    id: createId(),
    sheetId: sheet.id,
    controls: placement.controls.map(moveControl),
    checkPoint: placement.checkPoint && moveControl(placement.checkPoint),
    transform: multiplyMatrices(placement.transform, invertMatrix(matrix)),
  });
}

/**
 * Copies what is attached to revision.previousSheet in project onto the sheet revision.sheetId in
 * draft. revision also has comparison and analysis.
 */
export function carrySheetContent(draft, project, revision) {
  const { sheetId, previousSheet, comparison } = revision;
  const sheet = getRecord(draft, 'sheets', sheetId);
  for (const callout of listSheetCallouts(project, previousSheet.id))
    carryCallout(draft, callout, sheet, comparison.matrix);
  // Without an alignment a placement would be wrong, so the new sheet gets none.
  const placements = comparison.alignment === 'failed' ? [] : listPlacements(project);
  for (const placement of placements.filter((other) => other.sheetId === previousSheet.id))
    carryPlacement(draft, placement, sheet, comparison.matrix);
  carryMeasurements(draft, project, revision);
}
