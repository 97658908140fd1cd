const MIN_IMAGE_COVERAGE = 0.5;

/** imageAreaPx is the summed area of the page's raster images, in square sheet pixels. */
export function isScanPage({ widthPx, heightPx, imageAreaPx }) {
  return imageAreaPx >= MIN_IMAGE_COVERAGE * widthPx * heightPx;
}
