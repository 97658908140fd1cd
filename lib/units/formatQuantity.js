import { formatNumber } from './formatNumber';
import { INCHES_PER_FOOT, METERS_PER_FOOT } from './lengthUnits';

// The parameter `units` is the setting: 'imperial' or 'metric'.

const EIGHTHS_PER_INCH = 8;
const EIGHTH_LABELS = ['', ' 1/8', ' 1/4', ' 3/8', ' 1/2', ' 5/8', ' 3/4', ' 7/8'];
const CUBIC_FEET_PER_CUBIC_YARD = 27;
const TWO_DECIMALS = { minDecimals: 2, maxDecimals: 2 };

/** "25.0 ft" or "7.62 m". */
export function formatLength(feet, units) {
  if (units === 'metric') return `${formatNumber(feet * METERS_PER_FOOT, TWO_DECIMALS)} m`;
  return `${formatNumber(feet, { minDecimals: 1, maxDecimals: 1 })} ft`;
}

/** "90.8 sq ft" or "8.44 m²". */
export function formatArea(squareFeet, units) {
  if (units === 'metric') return `${formatNumber(squareFeet * METERS_PER_FOOT ** 2)} m²`;
  return `${formatNumber(squareFeet, { maxDecimals: 1 })} sq ft`;
}

/** "4.00 CY" or "3.06 m³". */
export function formatVolume(cubicFeet, units) {
  if (units === 'metric')
    return `${formatNumber(cubicFeet * METERS_PER_FOOT ** 3, TWO_DECIMALS)} m³`;
  return `${formatNumber(cubicFeet / CUBIC_FEET_PER_CUBIC_YARD, TWO_DECIMALS)} CY`;
}

/** A segment or model dimension to the nearest 1/8 inch or millimeter: 13' 2 1/2" or "4.026 m". */
export function formatDimension(feet, units) {
  if (units === 'metric') return `${formatNumber(feet * METERS_PER_FOOT, { maxDecimals: 3 })} m`;
  const eighthCount = Math.round(Math.abs(feet) * INCHES_PER_FOOT * EIGHTHS_PER_INCH);
  const inchCount = Math.floor(eighthCount / EIGHTHS_PER_INCH);
  const wholeFeet = Math.floor(inchCount / INCHES_PER_FOOT);
  const inches = `${inchCount % INCHES_PER_FOOT}${EIGHTH_LABELS[eighthCount % EIGHTHS_PER_INCH]}"`;
  const sign = feet < 0 && eighthCount > 0 ? '−' : '';
  return wholeFeet === 0 ? `${sign}${inches}` : `${sign}${formatNumber(wholeFeet)}' ${inches}`;
}

/** Formats quantity in a measurement's stored unit: 'ft', 'sq ft' or 'ea'. */
export function formatQuantity(quantity, unit, units) {
  if (unit === 'ft') return formatLength(quantity, units);
  if (unit === 'sq ft') return formatArea(quantity, units);
  return `${formatNumber(quantity)} ea`;
}
