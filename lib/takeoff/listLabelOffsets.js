const MAX_STACKED_LABEL_COUNT = 4;

/**
 * Returns the offsetY values to try for a scene's label: its own, then each row above it within
 * maxRisePx. scale is screen points for each sheet pixel, and rowHeight is in screen points.
 */
export function listLabelOffsets({ offsetY = 0, maxRisePx = 0 }, scale, rowHeight) {
  const rowCount = Math.min(
    MAX_STACKED_LABEL_COUNT,
    1 + Math.floor((maxRisePx * scale) / rowHeight),
  );
  return Array.from({ length: rowCount }, (_, index) => offsetY - index * rowHeight);
}
