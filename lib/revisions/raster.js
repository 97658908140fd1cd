// A raster is { width, height, darkness }. darkness has one byte for each pixel, and 0 is white.

/** The border and the title block lie outside these fractions of the page. */
const DRAWING_AREA = [0.06, 0.05, 0.84, 0.88];

/** Returns the box, in whole raster pixels, that holds the drawing and not the page's frame. */
export function getDrawingArea({ width, height }) {
  return DRAWING_AREA.map((fraction, index) => Math.round(fraction * (index % 2 ? height : width)));
}

/** Returns the greatest darkness within one pixel of (x, y). It is 0 outside the raster. */
export function getNearbyDarkness({ width, height, darkness }, x, y) {
  let maximum = 0;
  for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row += 1) {
    for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column += 1)
      maximum = Math.max(maximum, darkness[row * width + column]);
  }
  return maximum;
}
