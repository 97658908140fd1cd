import { computeDistance, interpolatePoint } from '../geometry/points';
import { findScaleRegion } from './getScaleAtPoint';
import { computeRelativeDifference, findStandardScale } from './standardScales';

/** A line matches its string within 0.4%, or within the rounding of PDF coordinates. */
const MATCH_TOLERANCE = 0.004;
const ROUNDING_TOLERANCE_PX = 0.3;
/** The matching lines together must measure within 0.25% of their strings. */
const TOTAL_TOLERANCE = 0.0025;
const MIN_MATCH_COUNT = 3;
/** The cells of a schedule can repeat one value at one width, so one length proves nothing. */
const MIN_DISTINCT_LENGTH_COUNT = 2;

export function getDimensionCenter({ start, end }) {
  return interpolatePoint(start, end, 0.5);
}

function sumOver(samples, field) {
  return samples.reduce((sum, sample) => sum + sample[field], 0);
}

function listMatches(samples, lengthPerPx) {
  return samples.filter(
    ({ spanPx, length }) =>
      Math.abs(spanPx - length / lengthPerPx) <=
      Math.max(ROUNDING_TOLERANCE_PX, MATCH_TOLERANCE * spanPx),
  );
}

function isEvidence(samples) {
  return (
    samples.length >= MIN_MATCH_COUNT &&
    new Set(samples.map(({ length }) => length)).size >= MIN_DISTINCT_LENGTH_COUNT
  );
}

/**
 * Returns { lengthPerPx, samples } for the largest group of samples ({ spanPx, length }) that
 * agree on one ratio, or null when no group is large enough to be evidence.
 */
export function findConsensus(samples) {
  let largestGroup = [];
  for (const { spanPx, length } of samples) {
    const group = listMatches(samples, length / spanPx);
    if (group.length > largestGroup.length && isEvidence(group)) largestGroup = group;
  }
  if (largestGroup.length === 0) return null;
  return {
    lengthPerPx: sumOver(largestGroup, 'length') / sumOver(largestGroup, 'spanPx'),
    samples: largestGroup,
  };
}

/** True when the dimensions' ratio and a nominal one are the same but for measuring error. */
export function isWithinCheckTolerance(measuredValue, nominalValue) {
  return computeRelativeDifference(measuredValue, nominalValue) <= TOTAL_TOLERANCE;
}

/**
 * Checks scaleFtPerPx against the dimensions (see findDimensions) outside scaleRegions. Returns
 * { status, dimensions, measuredScaleFtPerPx, otherCount }:
 * - 'confirmed': dimensions are those that match. otherCount more agree on a different scale.
 * - 'contradicted': dimensions agree on measuredScaleFtPerPx instead.
 * - 'unverified': the sheet has too few dimensions to tell.
 */
export function checkScale(dimensions, { scaleFtPerPx, scaleRegions }) {
  const samples = dimensions
    .filter((dimension) => !findScaleRegion({ scaleRegions }, getDimensionCenter(dimension)))
    .map((dimension) => ({
      dimension,
      spanPx: computeDistance(dimension.start, dimension.end),
      length: dimension.lengthFt,
    }));
  const consensus = findConsensus(samples);
  if (!consensus)
    return { status: 'unverified', dimensions: [], measuredScaleFtPerPx: null, otherCount: 0 };
  const otherSamples = samples.filter((sample) => !consensus.samples.includes(sample));
  return {
    status: isWithinCheckTolerance(consensus.lengthPerPx, scaleFtPerPx)
      ? 'confirmed'
      : 'contradicted',
    dimensions: consensus.samples.map(({ dimension }) => dimension),
    measuredScaleFtPerPx:
      findStandardScale(consensus.lengthPerPx, TOTAL_TOLERANCE)?.scaleFtPerPx ??
      consensus.lengthPerPx,
    otherCount: findConsensus(otherSamples)?.samples.length ?? 0,
  };
}
