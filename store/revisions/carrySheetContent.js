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
import { findActivePlacement } from '../map/selectors';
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
function remeasure(measurement, sheet) {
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

/** Copies the scale and the measurements. Returns a Map from each original's id to its copy's. */
function carryMeasurements(draft, project, { sheetId, previousSheet, comparison, analysis }) {
  if (previousSheet.scaleFtPerPx === null) return new Map();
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
    const computedQty = remeasure(measurement, sheet);
    const needsReview =
      comparison.alignment === 'failed' ||
      (isDisputed && measurement.type !== 'count') ||
      computedQty !== measurement.computedQty ||
      isOffSheet(measurement, sheet) ||
      doesTouchChangedInk(measurement, comparison.changedInk);
    const review = needsReview ? { reviewedAt: null, changedByAddendumId: sheet.addendumId } : {};
    insertRecord(draft, 'measurements', { ...measurement, computedQty, ...review });
    insertRecord(draft, 'measurementLinks', {
      sheetId,
      measurementId: measurement.id,
      previousMeasurementId: originals[index].id,
    });
  });
  return new Map(originals.map(({ id }, index) => [id, measurements[index].id]));
}

function carryCallouts(draft, project, { sheetId, previousSheet, comparison: { matrix } }) {
  for (const callout of listSheetCallouts(project, previousSheet.id)) {
    insertRecord(draft, 'callouts', {
      ...callout,
      id: createId(),
      sheetId,
      point: transformPoint(matrix, callout.point),
      leaderPoint: callout.leaderPoint && transformPoint(matrix, callout.leaderPoint),
    });
  }
}

/** Without an alignment the placement would be wrong, so the new sheet gets none. */
function carryPlacement(
  draft,
  project,
  { sheetId, previousSheet, comparison: { matrix, alignment } },
) {
  const placement = findActivePlacement(project, previousSheet.id);
  if (!placement || alignment === 'failed') return;
  const moveControl = (control) => {
    const [sx, sy] = transformPoint(matrix, [control.sx, control.sy]);
    return { ...control, sx, sy };
  };
  insertRecord(draft, 'mapPlacements', {
    ...placement,
    id: createId(),
    sheetId,
    controls: placement.controls.map(moveControl),
    checkPoint: placement.checkPoint && moveControl(placement.checkPoint),
    transform: multiplyMatrices(placement.transform, invertMatrix(matrix)),
  });
}

/**
 * Copies what is attached to revision.previousSheet in project onto the sheet revision.sheetId in
 * draft. revision also has comparison and analysis. Returns a Map of measurement ids, old to new.
 */
export function carrySheetContent(draft, project, revision) {
  carryCallouts(draft, project, revision);
  carryPlacement(draft, project, revision);
  return carryMeasurements(draft, project, revision);
}
