import { AppError } from '../../lib/AppError';
import { computeBoundingBox } from '../../lib/geometry/points';
import { assertPointOnSheet, getDrawingShape } from '../../lib/takeoff/drawing';
import { getOutlinePoints } from '../../lib/takeoff/quantities';
import { deleteVertex, translateShape } from '../../lib/takeoff/shapeEdits';
import { findGroup } from '../groups/selectors';
import { getRecord, readSnapshot } from '../records';
import { addMeasurement, updateMeasurement } from './commands';

const MIN_DEDUCTION = 1e-9;
const DUPLICATED_FIELDS = [
  'sheetId',
  'type',
  'arcIndexes',
  'multiplier',
  'pipe',
  'stamp',
  'groupId',
  'label',
  'scopeCode',
  'manualQty',
  'source',
];

/** Throws when points deduct nothing from the area. */
export function addCutout(draft, { measurementId, points }) {
  const measurement = getRecord(draft, 'measurements', measurementId);
  const { cutouts, computedQty } = readSnapshot(measurement);
  updateMeasurement(draft, { measurementId, changes: { cutouts: [...cutouts, points] } });
  if (computedQty - measurement.computedQty < MIN_DEDUCTION) {
    throw new AppError('cutoutOutsideArea', `points deduct nothing from ${measurementId}`);
  }
}

/** Stores a finished drawing of a measuring tool, and returns the measurement's id. */
export function saveDrawing(draft, { sheetId, drawing, groupId, stamp }) {
  const shape = getDrawingShape(drawing);
  const measurementId = drawing.targetId;
  if (measurementId === null) {
    const group = findGroup(draft, groupId);
    // A new measurement would vanish at once in a hidden group.
    if (group) group.isHidden = false;
    return addMeasurement(draft, { ...shape, sheetId, groupId: group?.id ?? null, stamp });
  }
  if (drawing.tool === 'cutout')
    addCutout(draft, { measurementId, points: getOutlinePoints(shape) });
  else updateMeasurement(draft, { measurementId, changes: shape });
  return measurementId;
}

/** Like updateMeasurement, for changes from shapeEdits. Throws when a point leaves the sheet. */
export function reshapeMeasurement(draft, { measurementId, changes }) {
  const sheet = getRecord(draft, 'sheets', getRecord(draft, 'measurements', measurementId).sheetId);
  for (const point of changes.points ?? []) assertPointOnSheet(point, sheet);
  updateMeasurement(draft, { measurementId, changes });
}

export function deleteMeasurementVertex(draft, { measurementId, vertex }) {
  const measurement = readSnapshot(getRecord(draft, 'measurements', measurementId));
  updateMeasurement(draft, { measurementId, changes: deleteVertex(measurement, vertex) });
}

/** Adds an unreviewed copy, moved by offsetPx on each axis. Returns its id. */
export function duplicateMeasurement(draft, { measurementId, offsetPx }) {
  const original = readSnapshot(getRecord(draft, 'measurements', measurementId));
  const { widthPx, heightPx } = getRecord(draft, 'sheets', original.sheetId);
  const [, , maxX, maxY] = computeBoundingBox(original.points);
  const offset = [
    maxX + offsetPx > widthPx ? -offsetPx : offsetPx,
    maxY + offsetPx > heightPx ? -offsetPx : offsetPx,
  ];
  const copiedFields = Object.fromEntries(
    DUPLICATED_FIELDS.map((field) => [field, original[field]]),
  );
  return addMeasurement(draft, { ...copiedFields, ...translateShape(original, offset) });
}
