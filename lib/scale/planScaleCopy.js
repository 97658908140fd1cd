import { isReducedPageSize } from './calibration';
import { evaluateScale, isSameScale, listScaleOffers } from './proposeScale';

const SAME_SIZE_TOLERANCE_PX = 1;

export function isSameSheetSize(first, second) {
  return (
    first.kind === second.kind &&
    Math.abs(first.widthPx - second.widthPx) <= SAME_SIZE_TOLERANCE_PX &&
    Math.abs(first.heightPx - second.heightPx) <= SAME_SIZE_TOLERANCE_PX
  );
}

function getOutcome(sheet, analysis, scaleFtPerPx, check) {
  if (check.status === 'confirmed') return 'confirmed';
  if (check.status === 'contradicted') return 'contradicted';
  if (analysis.isScan || isReducedPageSize(sheet)) return 'needsTapCheck';
  const offers = listScaleOffers(analysis);
  // When the dimensions correct the labels, the printed scales are all wrong.
  const ownScales = offers[0]?.source === 'dimensions' ? [offers[0]] : offers;
  const hasScale = ownScales.some((offer) => isSameScale(offer.scaleFtPerPx, scaleFtPerPx));
  return ownScales.length > 0 && !hasScale ? 'printsOtherScale' : 'unverified';
}

/**
 * Decides whether sheet may take another sheet's scaleFtPerPx, given its analysis. Returns
 * { outcome, check, scaleRegions, isApplicable, isRecommended }. outcome is 'confirmed' or
 * 'unverified', which are applicable, or 'contradicted', 'printsOtherScale' or 'needsTapCheck'.
 * isRecommended: the sheet's dimensions or its own label support the scale.
 */
export function planScaleCopy(sheet, analysis, scaleFtPerPx) {
  const { scaleRegions, check } = evaluateScale(sheet, analysis, scaleFtPerPx);
  const outcome = getOutcome(sheet, analysis, scaleFtPerPx, check);
  const isApplicable = outcome === 'confirmed' || outcome === 'unverified';
  const isRecommended =
    outcome === 'confirmed' || (isApplicable && analysis.printedScales.length > 0);
  return { outcome, check, scaleRegions, isApplicable, isRecommended };
}
