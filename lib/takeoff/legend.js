import { formatCount } from '../units/formatNumber';
import { formatQuantity } from '../units/formatQuantity';
import { getFittingCount } from './pipe';
import { sumEffectiveQuantities } from './quantities';

const UNIT_ORDER = ['sq ft', 'ft', 'ea'];

/** Returns one text for each unit that measurements use, and one for fittings. Units never mix. */
export function formatTotals(measurements, units) {
  const totals = UNIT_ORDER.flatMap((unit) => {
    const matching = measurements.filter((measurement) => measurement.unit === unit);
    return matching.length > 0
      ? [formatQuantity(sumEffectiveQuantities(matching), unit, units)]
      : [];
  });
  const fittingCount = measurements
    .filter(({ type }) => type === 'pipe')
    .reduce((sum, pipe) => sum + getFittingCount(pipe), 0);
  return fittingCount > 0 ? [...totals, formatCount(fittingCount, 'fitting')] : totals;
}

/** Returns [{ group, measurements }] in the order of groups, then { group: null } for the rest. */
export function listLegendEntries(measurements, groups) {
  const entriesByGroupId = new Map(groups.map((group) => [group.id, { group, measurements: [] }]));
  const ungroupedEntry = { group: null, measurements: [] };
  for (const measurement of measurements) {
    (entriesByGroupId.get(measurement.groupId) ?? ungroupedEntry).measurements.push(measurement);
  }
  return [
    ...entriesByGroupId.values(),
    ...(ungroupedEntry.measurements.length > 0 ? [ungroupedEntry] : []),
  ];
}
