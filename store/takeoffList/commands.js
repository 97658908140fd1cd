import { listAffectedParts } from '../measurements/commands';
import { updateRecord } from '../records';

/** changes is { groupId } or { scopeCode }. Like any edit, it clears the review. */
export function assignMeasurements(draft, { measurementIds, changes }) {
  for (const part of listAffectedParts(draft, measurementIds)) {
    const isChanged = Object.entries(changes).some(([field, value]) => part[field] !== value);
    if (isChanged) updateRecord(draft, 'measurements', part, { ...changes, reviewedAt: null });
  }
}
