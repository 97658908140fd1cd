import { computeGeodesicLength, fromLocalFeet, toLocalFeet } from '../geodesy/geodesics';
import { getMatrixScale, invertMatrix, transformPoint } from '../geometry/affine';
import { computeDistance, getBoxCorners } from '../geometry/points';
import { getScaleAtPoint } from '../scale/getScaleAtPoint';

// A placement is { controls, transform }, as fitPlacement returns it.

export const MAX_RESIDUAL_FT = 5;

function getOrigin({ controls: [{ lng, lat }] }) {
  return [lng, lat];
}

/** Returns the [lng, lat] of a point in sheet pixels. */
export function toMapCoordinate(placement, sheetPoint) {
  return fromLocalFeet(getOrigin(placement), transformPoint(placement.transform, sheetPoint));
}

export function toSheetPoint(placement, coord) {
  return transformPoint(
    invertMatrix(placement.transform),
    toLocalFeet(getOrigin(placement), coord),
  );
}

/** Returns the feet between a pair's map point and where the placement puts its sheet point. */
export function computeResidual(placement, { sx, sy, lat, lng }) {
  return computeGeodesicLength([toMapCoordinate(placement, [sx, sy]), [lng, lat]]);
}

/** Returns the sheet's top left, top right, bottom right and bottom left corners as [lng, lat]. */
export function getOverlayCorners(placement, { widthPx, heightPx }) {
  return getBoxCorners([0, 0, widthPx, heightPx]).map((corner) =>
    toMapCoordinate(placement, corner),
  );
}

/** Returns fitted ÷ calibrated scale − 1 at the first control, or null on an uncalibrated sheet. */
export function computeScaleDifference(placement, sheet) {
  const [{ sx, sy }] = placement.controls;
  const scaleFtPerPx = getScaleAtPoint(sheet, [sx, sy]);
  return scaleFtPerPx ? getMatrixScale(placement.transform) / scaleFtPerPx - 1 : null;
}

/** Returns the feet from coord to the nearest point of the sheet: 0 when it is on the sheet. */
export function computeDistanceOffSheet(placement, { widthPx, heightPx }, coord) {
  const [x, y] = toSheetPoint(placement, coord);
  const nearestPoint = [Math.min(widthPx, Math.max(0, x)), Math.min(heightPx, Math.max(0, y))];
  return computeDistance([x, y], nearestPoint) === 0
    ? 0
    : computeGeodesicLength([toMapCoordinate(placement, nearestPoint), coord]);
}
