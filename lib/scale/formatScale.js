import { formatNumber } from '../units/formatNumber';
import { formatLength } from '../units/formatQuantity';
import { findStandardScale, PIXELS_PER_INCH, PIXELS_PER_PAPER_FOOT } from './standardScales';

/**
 * Returns the scale of a sheet, a region or any { scaleFtPerPx, kind? } as it is printed on plans:
 * 1/4" = 1'-0", 1" = 20' or 1:100. An image has no paper size, so it shows "100 px = 10.0 ft".
 * units ('imperial' or 'metric') applies only to a scale that is not standard.
 */
export function formatScale({ scaleFtPerPx, kind }, units) {
  if (!scaleFtPerPx) return 'No scale';
  if (kind === 'image') return `100 px = ${formatLength(100 * scaleFtPerPx, units)}`;
  const standardScale = findStandardScale(scaleFtPerPx);
  if (standardScale) return standardScale.label;
  if (units === 'metric')
    return `1:${formatNumber(scaleFtPerPx * PIXELS_PER_PAPER_FOOT, { maxDecimals: 1 })}`;
  return `1" = ${formatNumber(scaleFtPerPx * PIXELS_PER_INCH)}'`;
}

/** Like formatScale, and 1/4" for 1/4" = 1'-0". */
export function formatShortScale(scale, units) {
  const standardScale = scale.kind === 'image' ? null : findStandardScale(scale.scaleFtPerPx);
  return standardScale?.shortLabel ?? formatScale(scale, units);
}

/** Returns the { label, tone } of a sheet's scale badge. */
export function getScaleStatus({ scaleFtPerPx, scaleCheckedAt, kind }) {
  if (!scaleFtPerPx) return { label: 'No scale', tone: 'warning' };
  if (!scaleCheckedAt) return { label: 'Not checked', tone: 'warning' };
  const standardScale = kind === 'image' ? null : findStandardScale(scaleFtPerPx);
  return { label: standardScale?.shortLabel ?? 'Calibrated', tone: 'success' };
}
