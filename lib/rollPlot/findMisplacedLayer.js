import { computeLayout } from './layout';

/** A smaller change in a sheet's size moves its far edge by about a line width. */
const SIZE_TOLERANCE = 0.001;

function isRescaled({ frame, item }) {
  return frame.scaleFtPerPx !== item.savedFrame.scaleFtPerPx;
}

/**
 * Returns a layer whose joins may have opened since the last edit, or null: its revision could not
 * be aligned, or its calibration changed the relative sizes of sheets that had been positioned.
 */
export function findMisplacedLayer({ slots, layers }) {
  if (layers.length < 2) return null;
  const unjoinedLayer = layers.find(({ item }) => item.needsJoin);
  if (unjoinedLayer) return unjoinedLayer;

  const items = slots.map(({ item }) => item);
  const isPositioned = items.some(({ offsetX, offsetY }) => offsetX !== 0 || offsetY !== 0);
  const savedSlots = computeLayout(items, () => null).slots;
  const isResized = slots.some(
    ({ factor }, index) => Math.abs(factor / savedSlots[index].factor - 1) > SIZE_TOLERANCE,
  );
  return (isPositioned && isResized && layers.find(isRescaled)) || null;
}
