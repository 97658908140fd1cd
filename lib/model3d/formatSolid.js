import { formatArea, formatDimension, formatLength, formatVolume } from '../units/formatQuantity';
import { DIMENSIONS_BY_KIND, getSolidQuantities } from './solid';

const FORMATTERS = { length: formatLength, area: formatArea, volume: formatVolume };
const AREA_LABELS = { wall: 'Face area', slab: 'Area', pipe: 'Surface area' };
const MIN_SHOWN_DIFFERENCE = 0.005;

/** Returns [{ label, value }] for the solid's length, area and volume. */
export function listQuantityRows(solid, units) {
  const quantities = getSolidQuantities(solid);
  const labels = { length: 'Length', area: AREA_LABELS[solid.kind], volume: 'Volume' };
  return Object.keys(labels)
    .filter((dimension) => dimension in quantities)
    .map((dimension) => ({
      label: labels[dimension],
      value: FORMATTERS[dimension](quantities[dimension], units),
    }));
}

export function formatMainQuantity(solid, units) {
  const [[dimension, quantity]] = Object.entries(getSolidQuantities(solid));
  return FORMATTERS[dimension](quantity, units);
}

/** A wall's 9' 0" × 6", a slab's thickness or a pipe's diameter. */
export function formatSolidSize(solid, units) {
  return DIMENSIONS_BY_KIND[solid.kind]
    .map((field) => formatDimension(solid[field], units))
    .join(' × ');
}

/** "+24 sq ft · +0.44 CY", or an empty string where no quantity differs. */
export function formatDifference(difference, units) {
  return Object.entries(difference)
    .filter(([, amount]) => Math.abs(amount) >= MIN_SHOWN_DIFFERENCE)
    .map(
      ([dimension, amount]) =>
        `${amount > 0 ? '+' : '−'}${FORMATTERS[dimension](Math.abs(amount), units)}`,
    )
    .join(' · ');
}
