import { AppError } from '../../lib/AppError';
import { transformPoint } from '../../lib/geometry/affine';
import { isSimplePolygon, normalizeRing } from '../../lib/geometry/polygon';
import { parseName } from '../../lib/parseName';
import { computeJoin } from '../../lib/rollPlot/computeJoin';
import {
  computeEdgeOffsets,
  getSheetFrame,
  getSlotMatrix,
  normalizeDegrees,
} from '../../lib/rollPlot/layout';
import { deleteRecord, getRecord, insertRecord, readSnapshot } from '../records';
import { getRollPlotLayout } from './selectors';

// A command's sheetId is the item's sheetId, which may be an earlier revision of the sheet shown.

const NEW_ITEM = { offsetX: 0, offsetY: 0, rotationDegrees: 0, crop: null, needsJoin: false };

export function readLayout(draft, rollPlotId) {
  const project = readSnapshot(draft);
  return getRollPlotLayout(project, getRecord(project, 'rollPlots', rollPlotId));
}

function getSlot(slots, sheetId) {
  const slot = slots.find(({ item }) => item.sheetId === sheetId);
  if (!slot) throw new AppError('recordNotFound', `roll plot has no item for sheetId ${sheetId}`);
  return slot;
}

/** Stores slots as the roll plot's items, in their order. */
function saveItems(draft, rollPlotId, slots) {
  getRecord(draft, 'rollPlots', rollPlotId).items = slots.map(({ item, frame }, order) => ({
    ...item,
    order,
    savedFrame: frame,
  }));
}

/** Like saveItems, with the offsets that keep each slot at its origin. */
export function saveItemsAtOrigins(draft, rollPlotId, slots) {
  const offsets = computeEdgeOffsets(slots);
  saveItems(
    draft,
    rollPlotId,
    slots.map((slot, index) => ({ ...slot, item: { ...slot.item, ...offsets[index] } })),
  );
}

function replaceSlot(slots, slot, changes) {
  return slots.map((other) => (other === slot ? { ...slot, ...changes } : other));
}

function updateItem(draft, { rollPlotId, sheetId }, changes) {
  const { slots } = readLayout(draft, rollPlotId);
  const slot = getSlot(slots, sheetId);
  saveItems(draft, rollPlotId, replaceSlot(slots, slot, { item: { ...slot.item, ...changes } }));
}

/** Appends the sheets that the roll plot does not show yet. */
export function addRollPlotSheets(draft, { rollPlotId, sheetIds }) {
  const { slots } = readLayout(draft, rollPlotId);
  const newSlots = [...new Set(sheetIds)]
    .filter(
      (sheetId) =>
        !slots.some(({ item, sheet }) => item.sheetId === sheetId || sheet?.id === sheetId),
    )
    .map((sheetId) => ({
      item: { ...NEW_ITEM, sheetId },
      frame: getSheetFrame(getRecord(draft, 'sheets', sheetId), null),
    }));
  saveItems(draft, rollPlotId, [...slots, ...newSlots]);
}

/** Returns the roll plot's id. */
export function createRollPlot(draft, { name, sheetIds }) {
  const rollPlotId = insertRecord(draft, 'rollPlots', {
    projectId: draft.info.id,
    name: parseName(name),
    items: [],
  });
  addRollPlotSheets(draft, { rollPlotId, sheetIds });
  return rollPlotId;
}

export function renameRollPlot(draft, { rollPlotId, name }) {
  getRecord(draft, 'rollPlots', rollPlotId).name = parseName(name);
}

export function deleteRollPlot(draft, { rollPlotId }) {
  deleteRecord(draft, 'rollPlots', rollPlotId);
}

/** Each sheet keeps its edge offsets, so the sheets after the removed one close the gap. */
export function removeRollPlotSheet(draft, { rollPlotId, sheetId }) {
  const { slots } = readLayout(draft, rollPlotId);
  saveItems(
    draft,
    rollPlotId,
    slots.filter(({ item }) => item.sheetId !== sheetId),
  );
}

export function moveRollPlotSheet(draft, { rollPlotId, sheetId, toIndex }) {
  const { slots } = readLayout(draft, rollPlotId);
  const slot = getSlot(slots, sheetId);
  const others = slots.filter((other) => other !== slot);
  saveItems(draft, rollPlotId, [...others.slice(0, toIndex), slot, ...others.slice(toIndex)]);
}

/** offsets has offsetX, offsetY or both. The sheets after this one move with it. */
export function setEdgeOffsets(draft, { rollPlotId, sheetId, ...offsets }) {
  updateItem(draft, { rollPlotId, sheetId }, offsets);
}

export function rotateRollPlotSheet(draft, { rotationDegrees, ...itemKey }) {
  updateItem(draft, itemKey, { rotationDegrees: normalizeDegrees(rotationDegrees) });
}

/** Records that the user has checked the joins (see findMisplacedLayer). */
export function acceptRollPlotLayout(draft, { rollPlotId }) {
  const { slots } = readLayout(draft, rollPlotId);
  saveItems(
    draft,
    rollPlotId,
    slots.map((slot) => ({ ...slot, item: { ...slot.item, needsJoin: false } })),
  );
}

/** points is a polygon in sheet pixels, or null to show the whole sheet. */
export function cropRollPlotSheet(draft, { points, ...itemKey }) {
  const { frame } = getSlot(readLayout(draft, itemKey.rollPlotId).slots, itemKey.sheetId);
  const toFraction = (value, size) => Math.min(1, Math.max(0, value / size));
  const crop =
    points &&
    normalizeRing(
      points.map(([x, y]) => [toFraction(x, frame.widthPx), toFraction(y, frame.heightPx)]),
    );
  if (crop && !isSimplePolygon(crop))
    throw new AppError('cropNotSimple', 'points do not form a simple polygon');
  updateItem(draft, itemKey, { crop });
}

/**
 * Moves one sheet so that its points lie on targetPoints of the sheet targetSheetId. Both lists
 * have one or two points in their sheet's pixels. No other sheet moves. Returns residualPx.
 */
export function joinRollPlotSheets(
  draft,
  { rollPlotId, sheetId, points, targetSheetId, targetPoints },
) {
  const { slots } = readLayout(draft, rollPlotId);
  const slot = getSlot(slots, sheetId);
  const targetMatrix = getSlotMatrix(getSlot(slots, targetSheetId));
  const { origin, rotationDegrees, residualPx } = computeJoin(
    slot,
    points,
    targetPoints.map((point) => transformPoint(targetMatrix, point)),
  );
  saveItemsAtOrigins(
    draft,
    rollPlotId,
    replaceSlot(slots, slot, { origin, item: { ...slot.item, rotationDegrees, needsJoin: false } }),
  );
  return residualPx;
}
