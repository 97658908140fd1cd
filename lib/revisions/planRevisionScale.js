import { getMatrixScale, transformPoint } from '../geometry/affine';
import { computeBoundingBox, doBoxesIntersect, getBoxCorners } from '../geometry/points';
import { planScaleCopy } from '../scale/planScaleCopy';
import { listCutMeasurements } from '../scale/scaleRegions';

function moveRegion({ name, box, scaleFtPerPx }, matrix) {
  return {
    name,
    box: computeBoundingBox(getBoxCorners(box).map((corner) => transformPoint(matrix, corner))),
    scaleFtPerPx: scaleFtPerPx / getMatrixScale(matrix),
  };
}

/**
 * Carries the scale of previousSheet to page and checks it against the page's analysis.
 * measurements are the carried takeoffs, in the page's pixels. Returns calibrateSheet's
 * { scaleFtPerPx, scaleRegions, isChecked }, and isDisputed when the page states another scale.
 */
export function planRevisionScale({ previousSheet, page, comparison, analysis, measurements }) {
  const { matrix, alignment, regions } = comparison;
  const scaleFtPerPx = previousSheet.scaleFtPerPx / getMatrixScale(matrix);
  const carriedRegions = previousSheet.scaleRegions.map((region) => moveRegion(region, matrix));
  const plan = planScaleCopy(
    { ...page, scaleFtPerPx, scaleRegions: carriedRegions },
    analysis,
    scaleFtPerPx,
  );
  const isDisputed = plan.outcome === 'contradicted' || plan.outcome === 'printsOtherScale';

  // A view with no changed ink was on the earlier revision too, where the user gave it no region.
  const addedRegions = plan.scaleRegions
    .slice(carriedRegions.length)
    .filter(({ box }) => regions.some((changed) => doBoxesIntersect(changed.box, box)));
  const candidates = [...carriedRegions, ...(isDisputed ? [] : addedRegions)];
  const scaleRegions = candidates.reduce(
    (accepted, region) =>
      listCutMeasurements(measurements, [...accepted, region]).length > 0
        ? accepted
        : [...accepted, region],
    [],
  );

  const isSameDrawing = alignment === 'automatic' && previousSheet.scaleCheckedAt !== null;
  const isSupported = plan.outcome === 'confirmed' || (isSameDrawing && !isDisputed);
  return {
    scaleFtPerPx,
    scaleRegions,
    isDisputed,
    isChecked: isSupported && scaleRegions.length === candidates.length,
  };
}
