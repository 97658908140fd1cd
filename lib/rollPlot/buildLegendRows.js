import { listVisibleMeasurements } from '../takeoff/markupScene';
import { getFittingCount } from '../takeoff/pipe';
import { getEffectiveQuantity } from '../takeoff/quantities';
import { formatCount } from '../units/formatNumber';
import { formatQuantity } from '../units/formatQuantity';

/** Returns [{ color, name, quantity }], one for each visible group and unit. groups is by id. */
export function buildLegendRows(measurements, groups, units) {
  const totalsByKey = new Map();
  for (const { measurement, color } of listVisibleMeasurements(measurements, groups)) {
    const { groupId, unit, type } = measurement;
    const group = groups[groupId]?.deletedAt ? null : groups[groupId];
    const key = `${group?.id} ${unit}`;
    const total = totalsByKey.get(key) ?? {
      color,
      name: group?.name ?? 'No group',
      unit,
      quantity: 0,
      fittingCount: 0,
    };
    total.quantity += getEffectiveQuantity(measurement);
    if (type === 'pipe') total.fittingCount += getFittingCount(measurement);
    totalsByKey.set(key, total);
  }
  return [...totalsByKey.values()]
    .sort((first, second) => first.name.localeCompare(second.name))
    .map(({ color, name, unit, quantity, fittingCount }) => ({
      color,
      name,
      quantity:
        formatQuantity(quantity, unit, units) +
        (fittingCount > 0 ? ` · ${formatCount(fittingCount, 'fitting')}` : ''),
    }));
}
