import { computeDistance, interpolatePoint } from '../geometry/points';
import {
  checkScale,
  findConsensus,
  getDimensionCenter,
  isWithinCheckTolerance,
} from './checkScale';
import { findScaleRegion } from './getScaleAtPoint';
import { computeRelativeDifference, findStandardScale } from './standardScales';

// `analysis` is the result of the engine's analyzeScale request (see analyzePage).

/** Standard scales differ by more than this, and a two-point calibration is off by less. */
const SAME_SCALE_TOLERANCE = 0.03;

export function isSameScale(first, second) {
  return computeRelativeDifference(first, second) <= SAME_SCALE_TOLERANCE;
}

function findViewAt({ views }, point) {
  return findScaleRegion({ scaleRegions: views }, point);
}

/** Returns the largest view, preferring a plan to details, sections and key plans, or null. */
function findMainView({ views }) {
  const plans = views.filter(
    ({ name }) => /\bplan\b/i.test(name) && !/\b(detail|key|enlarged)\b/i.test(name),
  );
  const computeArea = ({ box }) => (box[2] - box[0]) * (box[3] - box[1]);
  return (
    [...(plans.length > 0 ? plans : views)].sort(
      (first, second) => computeArea(second) - computeArea(first),
    )[0] ?? null
  );
}

/**
 * Returns true scale ÷ printed scale by the sheet's dimensions: 1 at full size and 2 on a
 * half-size print. Each dimension is compared with its own view. Null without enough dimensions.
 */
function measurePrintFactor(analysis) {
  const onlyScale = analysis.printedScales.length === 1 ? analysis.printedScales[0] : null;
  const samples = analysis.dimensions.flatMap((dimension) => {
    const printedScale = onlyScale ?? findViewAt(analysis, getDimensionCenter(dimension));
    if (!printedScale) return [];
    return [
      {
        spanPx: computeDistance(dimension.start, dimension.end),
        length: dimension.lengthFt / printedScale.scaleFtPerPx,
      },
    ];
  });
  const factor = findConsensus(samples)?.lengthPerPx;
  if (!factor) return null;
  return [1, 2, 0.5].find((commonFactor) => isWithinCheckTolerance(factor, commonFactor)) ?? factor;
}

/** Without dimensions, the factor is how far scaleFtPerPx is from the printed scale it replaces. */
function inferPrintFactor(analysis, scaleFtPerPx, referencePoint) {
  const referenceView = referencePoint && findViewAt(analysis, referencePoint);
  if (!referenceView && analysis.views.some((view) => isSameScale(view.scaleFtPerPx, scaleFtPerPx)))
    return 1;
  return scaleFtPerPx / (referenceView || findMainView(analysis)).scaleFtPerPx;
}

/**
 * Returns { name, box, scaleFtPerPx } for each view that is not at the sheet's scaleFtPerPx, on a
 * sheet that prints several scales. referencePoint is where scaleFtPerPx was measured, if it was.
 */
export function proposeRegions(analysis, scaleFtPerPx, referencePoint = null) {
  if (new Set(analysis.views.map((view) => view.scaleFtPerPx)).size < 2) return [];
  const printFactor =
    measurePrintFactor(analysis) ?? inferPrintFactor(analysis, scaleFtPerPx, referencePoint);
  return analysis.views
    .map((view) => ({ ...view, scaleFtPerPx: view.scaleFtPerPx * printFactor }))
    .filter((region) => !isSameScale(region.scaleFtPerPx, scaleFtPerPx));
}

/**
 * Returns the scales to offer, best first, as { scaleFtPerPx, source }.
 * source is 'printed', or 'dimensions' for a scale that the dimensions give and no label states.
 */
export function listScaleOffers(analysis) {
  const mainScale = findMainView(analysis)?.scaleFtPerPx ?? analysis.printedScales[0]?.scaleFtPerPx;
  const printedScales = new Set(
    mainScale ? [mainScale, ...analysis.printedScales.map((scale) => scale.scaleFtPerPx)] : [],
  );
  const printedOffers = [...printedScales].map((scaleFtPerPx) => ({
    scaleFtPerPx,
    source: 'printed',
  }));
  const measuredScale = mainScale
    ? mainScale * (measurePrintFactor(analysis) ?? 1)
    : checkScale(analysis.dimensions, { scaleFtPerPx: 1, scaleRegions: [] }).measuredScaleFtPerPx;
  if (!measuredScale || measuredScale === mainScale) return printedOffers;
  const scaleFtPerPx = findStandardScale(measuredScale)?.scaleFtPerPx ?? measuredScale;
  return [
    { scaleFtPerPx, source: 'dimensions' },
    ...printedOffers.filter((offer) => offer.scaleFtPerPx !== scaleFtPerPx),
  ];
}

/**
 * Returns the regions to review when sheet takes scaleFtPerPx: its own, and the proposals that
 * none of them covers. When the scale changes, a covering region takes its proposal's scale.
 */
export function mergeRegions(sheet, proposals, scaleFtPerPx) {
  const findOwnRegion = ({ box }) =>
    findScaleRegion(sheet, interpolatePoint(box.slice(0, 2), box.slice(2), 0.5));
  const isScaleKept = isSameScale(scaleFtPerPx, sheet.scaleFtPerPx ?? scaleFtPerPx);
  const ownRegions = sheet.scaleRegions.map((region) => {
    const proposal = proposals.find((other) => findOwnRegion(other) === region);
    return proposal && !isScaleKept ? { ...region, scaleFtPerPx: proposal.scaleFtPerPx } : region;
  });
  return [...ownRegions, ...proposals.filter((proposal) => !findOwnRegion(proposal))];
}

/** Returns { scaleRegions, check }: the regions of sheet at scaleFtPerPx, and the check with them. */
export function evaluateScale(sheet, analysis, scaleFtPerPx) {
  const scaleRegions = mergeRegions(sheet, proposeRegions(analysis, scaleFtPerPx), scaleFtPerPx);
  return { scaleRegions, check: checkScale(analysis.dimensions, { scaleFtPerPx, scaleRegions }) };
}
