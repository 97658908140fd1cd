import { FORMULA_PRESETS } from '../estimate/formulaPresets';
import { convertQuantity } from '../units/bidUnits';
import { formatNumber } from '../units/formatNumber';
import { formatDimension } from '../units/formatQuantity';

/** By the units setting: the unit of a density, and the factor from pounds per cubic foot. */
export const DENSITY_UNITS = {
  imperial: { label: 'lb per CF', factor: 1 },
  metric: {
    label: 'kg per m³',
    factor: convertQuantity(1, 'lb', 'kg') / convertQuantity(1, 'cu ft', 'm³'),
  },
};

function formatParameter(kind, value, units) {
  if (kind === 'ratio') return `${formatNumber(value)}:1`;
  if (kind !== 'density') return formatDimension(value, units);
  const { label, factor } = DENSITY_UNITS[units];
  return `${formatNumber(value * factor)} ${label}`;
}

/** Returns line's formula text, or its preset with the non-zero parameters, or null. */
export function describeFormula({ formula, formulaPreset }, units) {
  if (!formulaPreset) return formula;
  const { label, parameters } = FORMULA_PRESETS[formulaPreset.name];
  const values = formulaPreset.parameters;
  const parameterText = parameters
    .filter(({ name }) => values[name])
    .map(
      (parameter) =>
        `${parameter.label.toLowerCase()} ${formatParameter(parameter.kind, values[parameter.name], units)}`,
    )
    .join(', ');
  return parameterText ? `${label}: ${parameterText}` : label;
}
