import { METERS_PER_FOOT } from '../units/lengthUnits';

const METRIC_UNITS = {
  ft: { label: 'm', factor: METERS_PER_FOOT },
  'sq ft': { label: 'm²', factor: METERS_PER_FOOT ** 2 },
};
const UNIT_BY_VARIABLE = { length: 'ft', perimeter: 'ft', diameter: 'ft', area: 'sq ft' };

/** Returns { label, factor } for a stored unit under the units setting: shown = stored × factor. */
export function getDisplayUnit(unit, units) {
  return (units === 'metric' && METRIC_UNITS[unit]) || { label: unit, factor: 1 };
}

/** Converts the result of getMeasurementVariables to the units that the user sees. */
export function toDisplayVariables(variables, units) {
  return Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [
      name,
      value * getDisplayUnit(UNIT_BY_VARIABLE[name], units).factor,
    ]),
  );
}
