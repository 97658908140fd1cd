import { sumEffectiveQuantities, UNIT_BY_TYPE } from '../../../lib/takeoff/quantities';
import { formatQuantity } from '../../../lib/units/formatQuantity';
import { listSheetMeasurements } from '../../measurements/selectors';

const TOTAL_LABELS = {
  length: 'Sheet total, lengths',
  area: 'Sheet total, areas',
  count: 'Sheet total, counts',
  pipe: 'Sheet total, pipe',
};
const NO_VALUE = 'None';

export function createRow(label, after) {
  return { label, before: null, after };
}

/**
 * Returns a row for each entry that differs between two { [label]: text or null } objects.
 * beforeTexts is null for a new record.
 */
export function compareTexts(beforeTexts, afterTexts) {
  return Object.entries(afterTexts)
    .filter(([label, text]) => text !== (beforeTexts?.[label] ?? null))
    .map(([label, text]) => ({
      label,
      before: beforeTexts && (beforeTexts[label] ?? NO_VALUE),
      after: text ?? NO_VALUE,
    }));
}

function formatSheetTotals(project, sheetId, units) {
  const measurements = listSheetMeasurements(project, sheetId);
  return Object.fromEntries(
    Object.entries(TOTAL_LABELS).map(([type, label]) => {
      const total = sumEffectiveQuantities(
        measurements.filter((measurement) => measurement.type === type),
      );
      return [label, formatQuantity(total, UNIT_BY_TYPE[type], units)];
    }),
  );
}

export function compareSheetTotals({ before, after, settings }, sheetId) {
  return compareTexts(
    formatSheetTotals(before, sheetId, settings.units),
    formatSheetTotals(after, sheetId, settings.units),
  );
}

export function formatSheetLocation({ name, title }) {
  return [name, title].filter(Boolean).join(' · ');
}
