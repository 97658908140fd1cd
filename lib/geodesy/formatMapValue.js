import { formatNumber } from '../units/formatNumber';
import { formatLength } from '../units/formatQuantity';
import { METERS_PER_FOOT } from '../units/lengthUnits';

const FEET_PER_MILE = 5280;
const SQUARE_FEET_PER_ACRE = 43_560;
const SQUARE_METERS_PER_HECTARE = 10_000;
const METERS_PER_KILOMETER = 1000;
const LONG_DISTANCE_FT = 1000;

function formatInTwoUnits(value, unit, valuePerLargeUnit, largeUnit) {
  return [
    `${formatNumber(value, { maxDecimals: 0 })} ${unit}`,
    `${formatNumber(value / valuePerLargeUnit, { minDecimals: 2 })} ${largeUnit}`,
  ];
}

function joinParts([text, largeUnitText]) {
  return `${text} (${largeUnitText})`;
}

/** "250.0 ft" or "5,280 ft (1.00 mi)"; in metric, "76.20 m" or "1,609 m (1.61 km)". */
export function formatMapLength(feet, units) {
  const meters = feet * METERS_PER_FOOT;
  if (units === 'metric' && meters >= METERS_PER_KILOMETER)
    return joinParts(formatInTwoUnits(meters, 'm', METERS_PER_KILOMETER, 'km'));
  // A length that would show as 1,000.0 ft counts as long.
  if (units !== 'metric' && Number(feet.toFixed(1)) >= LONG_DISTANCE_FT)
    return joinParts(formatInTwoUnits(feet, 'ft', FEET_PER_MILE, 'mi'));
  return formatLength(feet, units);
}

/** ["43,560 sq ft", "1.00 ac"] or ["4,047 m²", "0.40 ha"]. */
export function formatMapAreaParts(squareFeet, units) {
  if (units === 'metric')
    return formatInTwoUnits(
      squareFeet * METERS_PER_FOOT ** 2,
      'm²',
      SQUARE_METERS_PER_HECTARE,
      'ha',
    );
  return formatInTwoUnits(squareFeet, 'sq ft', SQUARE_FEET_PER_ACRE, 'ac');
}

export function formatMapArea(squareFeet, units) {
  return joinParts(formatMapAreaParts(squareFeet, units));
}

export function formatMapValue({ kind, valueFt }, units) {
  return kind === 'line' ? formatMapLength(valueFt, units) : formatMapArea(valueFt, units);
}

/** Latitude first, as people write it. Seven decimals resolve half an inch. */
export function formatCoordinate([lng, lat]) {
  return `${Number(lat.toFixed(7))}, ${Number(lng.toFixed(7))}`;
}

/** "±16 ft" or "±5 m". accuracyFt is null when the phone does not report it. */
export function formatAccuracy(accuracyFt, units) {
  if (accuracyFt === null) return 'Accuracy unknown';
  const [value, unit] =
    units === 'metric' ? [accuracyFt * METERS_PER_FOOT, 'm'] : [accuracyFt, 'ft'];
  return `±${formatNumber(Math.max(1, value), { maxDecimals: 0 })} ${unit}`;
}
