import { COLLECTIONS } from './collections';

function diffPartition(changes, collection, before = {}, after = {}) {
  if (before === after) return;
  for (const id in after) {
    if (before[id] !== after[id])
      changes.push({ collection, id, record: after[id], previousRecord: before[id] ?? null });
  }
  for (const id in before) {
    if (!after[id]) changes.push({ collection, id, record: null, previousRecord: before[id] });
  }
}

/**
 * Returns [{ collection, id, record, previousRecord }] for each record that differs by reference
 * between two states of a project. Either record is null where absent. before may be null.
 */
export function diffProjects(before, after) {
  const changes = [];
  for (const collection of COLLECTIONS) {
    const beforeRecords = before?.[collection.name] ?? {};
    const afterRecords = after[collection.name];
    if (!collection.partitionField) {
      diffPartition(changes, collection, beforeRecords, afterRecords);
    } else if (beforeRecords !== afterRecords) {
      for (const key of Object.keys({ ...beforeRecords, ...afterRecords })) {
        diffPartition(changes, collection, beforeRecords[key], afterRecords[key]);
      }
    }
  }
  return changes;
}
