/** True for a lump sum of quantity 1, which has no quantities to show or compare. */
export function isSingleLumpSum({ quantityMode, ownerQty, takeoffQty }) {
  return quantityMode === 'lumpSum' && (ownerQty ?? takeoffQty) === 1;
}
