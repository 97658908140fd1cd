const CELLS_PER_LONG_SIDE = 400;
/** A longer segment, as a share of the sheet's short side, is a border or a divider. */
const MAX_DRAWING_SEGMENT_SHARE = 0.45;

/**
 * Returns a coarse map of where the sheet has ink: { cellSizePx, measureInk(box) }. measureInk
 * returns the number of inked cells whose top left corner is in box.
 */
export function createInkGrid({ widthPx, heightPx, textItems, segments: { coordinates } }) {
  const cellSizePx = Math.max(widthPx, heightPx) / CELLS_PER_LONG_SIDE;
  const columnCount = Math.ceil(widthPx / cellSizePx);
  const rowCount = Math.ceil(heightPx / cellSizePx);
  const cells = new Uint8Array(columnCount * rowCount);

  function markLine(startX, startY, endX, endY) {
    const lengthPx = Math.hypot(endX - startX, endY - startY);
    if (!(lengthPx <= MAX_DRAWING_SEGMENT_SHARE * Math.min(widthPx, heightPx))) return;
    const stepCount = Math.ceil(lengthPx / cellSizePx) || 1;
    for (let step = 0; step <= stepCount; step += 1) {
      const column = Math.floor((startX + ((endX - startX) * step) / stepCount) / cellSizePx);
      const row = Math.floor((startY + ((endY - startY) * step) / stepCount) / cellSizePx);
      if (column >= 0 && column < columnCount && row >= 0 && row < rowCount)
        cells[row * columnCount + column] = 1;
    }
  }

  for (let offset = 0; offset < coordinates.length; offset += 4)
    markLine(...coordinates.subarray(offset, offset + 4));
  for (const { x, y, width, height } of textItems) markLine(x, y, x + width, y + height);

  function measureInk(box) {
    const [minColumn, minRow, maxColumn, maxRow] = box.map((value) =>
      Math.max(0, Math.ceil(value / cellSizePx)),
    );
    let cellCount = 0;
    for (let row = minRow; row < Math.min(maxRow, rowCount); row += 1) {
      for (let column = minColumn; column < Math.min(maxColumn, columnCount); column += 1)
        cellCount += cells[row * columnCount + column];
    }
    return cellCount;
  }

  return { cellSizePx, measureInk };
}
