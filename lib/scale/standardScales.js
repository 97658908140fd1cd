import { INCHES_PER_FOOT } from '../units/lengthUnits';

/** A PDF sheet pixel is one point. */
export const PIXELS_PER_INCH = 72;
export const PIXELS_PER_PAPER_FOOT = PIXELS_PER_INCH * INCHES_PER_FOOT;

const PAPER_INCHES_PER_FOOT = [
  ['1/32', 1 / 32],
  ['1/16', 1 / 16],
  ['3/32', 3 / 32],
  ['1/8', 1 / 8],
  ['3/16', 3 / 16],
  ['1/4', 1 / 4],
  ['3/8', 3 / 8],
  ['1/2', 1 / 2],
  ['3/4', 3 / 4],
  ['1', 1],
  ['1 1/2', 1.5],
  ['3', 3],
  ['6', 6],
  ['12', 12],
];
const FEET_PER_PAPER_INCH = [5, 10, 20, 30, 40, 50, 60, 80, 100, 200, 400, 500];
const METRIC_RATIOS = [2, 5, 10, 20, 25, 50, 75, 100, 125, 200, 250, 500, 1000, 1250, 2000, 2500];

/** Each is { system, label, shortLabel, scaleFtPerPx }, on a PDF printed at full size. */
export const STANDARD_SCALES = [
  ...PAPER_INCHES_PER_FOOT.map(([text, inches]) => ({
    system: 'Architectural',
    label: `${text}" = 1'-0"`,
    shortLabel: `${text}"`,
    scaleFtPerPx: 1 / (inches * PIXELS_PER_INCH),
  })),
  ...FEET_PER_PAPER_INCH.map((feet) => ({
    system: 'Engineering',
    label: `1" = ${feet}'`,
    shortLabel: `1"=${feet}'`,
    scaleFtPerPx: feet / PIXELS_PER_INCH,
  })),
  ...METRIC_RATIOS.map((ratio) => ({
    system: 'Metric',
    label: `1:${ratio}`,
    shortLabel: `1:${ratio}`,
    scaleFtPerPx: ratio / PIXELS_PER_PAPER_FOOT,
  })),
];

/** Returns how far value is from reference, as a fraction of reference. */
export function computeRelativeDifference(value, reference) {
  return Math.abs(value - reference) / reference;
}

/** Returns the standard scale within tolerance (a fraction) of scaleFtPerPx, or null. */
export function findStandardScale(scaleFtPerPx, tolerance = 0.001) {
  return (
    STANDARD_SCALES.find(
      (scale) => computeRelativeDifference(scaleFtPerPx, scale.scaleFtPerPx) <= tolerance,
    ) ?? null
  );
}
