/** Returns the region of sheet that contains point, or null. Later regions take precedence. */
export function findScaleRegion(sheet, [x, y]) {
  const region = sheet.scaleRegions.findLast(
    ({ box }) => x >= box[0] && y >= box[1] && x <= box[2] && y <= box[3],
  );
  return region ?? null;
}

/** Returns feet per sheet pixel at point, or null on an uncalibrated sheet. */
export function getScaleAtPoint(sheet, point) {
  return findScaleRegion(sheet, point)?.scaleFtPerPx ?? sheet.scaleFtPerPx;
}
