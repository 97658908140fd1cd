import { COLLECTIONS } from './collections';
import { listRecordValues } from './records';

function diffPartition(changes, collection, before = {}, after = {}) {
  if (before === after) return;
  const beforeRecords = listRecordValues(before);
  const afterRecords = listRecordValues(after);
  // Most records keep their index, which is faster to compare than a lookup by id.
  for (let index = 0; index < Math.max(beforeRecords.length, afterRecords.length); index += 1) {
    const record = afterRecords[index];
    const previousRecord = beforeRecords[index];
    if (record === previousRecord) continue;
    if (record && before[record.id] !== record)
      changes.push({
        collection,
        id: record.id,
        record,
        previousRecord: before[record.id] ?? null,
      });
    if (previousRecord && !after[previousRecord.id])
      changes.push({ collection, id: previousRecord.id, record: null, previousRecord });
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
