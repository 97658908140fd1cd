import { invertMatrix, transformPoint } from '../geometry/affine';
import { computeBoundingBox, getBoxCorners, interpolatePoint } from '../geometry/points';
import { isPointInPolygon } from '../geometry/polygon';
import { getScaleAtPoint } from '../scale/getScaleAtPoint';

// Roll plot coordinates are the pixels of the first calibrated sheet ("world" in SheetCanvas).

export function getPageCorners({ widthPx, heightPx }) {
  return getBoxCorners([0, 0, widthPx, heightPx]);
}

export function getBoxCenter([minX, minY, maxX, maxY]) {
  return interpolatePoint([minX, minY], [maxX, maxY], 0.5);
}

export function listEdges(ring) {
  return ring.map((vertex, index) => [vertex, ring[(index + 1) % ring.length]]);
}

function getClip(sheet, crop) {
  return crop?.map(([x, y]) => [x * sheet.widthPx, y * sheet.heightPx]) ?? null;
}

/** Returns the sheet's size and scale. A sheet cropped to a scale region takes that scale. */
export function getSheetFrame(sheet, crop) {
  const scaleFtPerPx = crop
    ? getScaleAtPoint(sheet, getBoxCenter(computeBoundingBox(getClip(sheet, crop))))
    : sheet.scaleFtPerPx;
  return { widthPx: sheet.widthPx, heightPx: sheet.heightPx, scaleFtPerPx };
}

/** Returns the matrix from sheet pixels to the roll plot. origin is the top left before rotation. */
export function getSlotMatrix({ frame, factor, origin, rotationDegrees }) {
  const radians = (rotationDegrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(radians) * factor, Math.sin(radians) * factor];
  const [centerX, centerY] = [frame.widthPx / 2, frame.heightPx / 2];
  return [
    cos,
    sin,
    -sin,
    cos,
    origin[0] + centerX * factor - cos * centerX + sin * centerY,
    origin[1] + centerY * factor - sin * centerX - cos * centerY,
  ];
}

function createLayer(slot) {
  const matrix = getSlotMatrix(slot);
  const clip = getClip(slot.sheet, slot.item.crop);
  const toWorld = (points) => points.map((point) => transformPoint(matrix, point));
  const pageOutline = toWorld(getPageCorners(slot.sheet));
  return {
    ...slot,
    matrix,
    inverseMatrix: invertMatrix(matrix),
    clip,
    pageOutline,
    outline: clip ? toWorld(clip) : pageOutline,
  };
}

/**
 * Lays items out from left to right. findSheet(sheetId) returns the sheet to draw, or null.
 * - slots: one for each item. factor is roll plot pixels for each sheet pixel.
 * - layers: the slots that have a sheet, from bottom to top, as SheetCanvas takes them. outline is
 *   the visible polygon and pageOutline the whole page, both in roll plot coordinates.
 * - scaleFtPerPx: null when no sheet is calibrated. box: null when there are no layers.
 */
export function computeLayout(items, findSheet) {
  const entries = items.map((item) => {
    const sheet = findSheet(item.sheetId);
    return { item, sheet, frame: sheet ? getSheetFrame(sheet, item.crop) : item.savedFrame };
  });
  const scaleFtPerPx = entries.find(({ frame }) => frame.scaleFtPerPx)?.frame.scaleFtPerPx ?? null;
  let edge = [0, 0];
  const slots = entries.map(({ item, sheet, frame }) => {
    const factor = frame.scaleFtPerPx ? frame.scaleFtPerPx / scaleFtPerPx : 1;
    const origin = [edge[0] + item.offsetX, edge[1] + item.offsetY];
    edge = [origin[0] + frame.widthPx * factor, origin[1]];
    return { item, sheet, frame, factor, origin, rotationDegrees: item.rotationDegrees };
  });
  const layers = slots.filter(({ sheet }) => sheet).map(createLayer);
  const box =
    layers.length > 0 ? computeBoundingBox(layers.flatMap(({ outline }) => outline)) : null;
  return { slots, layers, scaleFtPerPx, box };
}

/** Returns the { offsetX, offsetY } that put each of slots at its origin. */
export function computeEdgeOffsets(slots) {
  return slots.map(({ origin }, index) => {
    const previous = slots[index - 1];
    const edge = previous
      ? [previous.origin[0] + previous.frame.widthPx * previous.factor, previous.origin[1]]
      : [0, 0];
    return { offsetX: origin[0] - edge[0], offsetY: origin[1] - edge[1] };
  });
}

/** Returns the topmost layer that is visible at point, or null. */
export function findVisibleLayer(layers, point) {
  return layers.findLast(({ outline }) => isPointInPolygon(point, outline)) ?? null;
}

/** Returns degrees in the range -180 (exclusive) to 180. */
export function normalizeDegrees(degrees) {
  return degrees - 360 * Math.ceil((degrees - 180) / 360);
}
