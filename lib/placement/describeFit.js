import { formatNumber } from '../units/formatNumber';
import { formatLength } from '../units/formatQuantity';
import { computeScaleDifference, MAX_RESIDUAL_FT } from './placementGeometry';

const MAX_SCALE_DIFFERENCE = 0.02;

// Both functions return { text, isWarning }.

export function describeCheck(residualFt, units) {
  if (residualFt === null) return { text: 'No check point', isWarning: false };
  const isWarning = residualFt > MAX_RESIDUAL_FT;
  const limit = units === 'metric' ? formatLength(MAX_RESIDUAL_FT, units) : `${MAX_RESIDUAL_FT} ft`;
  return {
    text: `Check point is ${formatLength(residualFt, units)} off${isWarning ? `, over the ${limit} limit` : ''}`,
    isWarning,
  };
}

export function describeScale(placement, sheet) {
  const difference = computeScaleDifference(placement, sheet);
  if (difference === null)
    return { text: 'No calibration to compare the scale with', isWarning: false };
  const percent = formatNumber(Math.abs(difference) * 100, { maxDecimals: 1 });
  const text =
    percent === '0'
      ? 'Scale matches the calibration'
      : `Scale is ${percent}% ${difference > 0 ? 'above' : 'below'} the calibration`;
  return { text, isWarning: Math.abs(difference) > MAX_SCALE_DIFFERENCE };
}
