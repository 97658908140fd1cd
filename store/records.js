import { current, freeze, isDraft, original } from 'immer';
import { AppError } from '../lib/AppError';
import { createId } from '../lib/createId';
import { COLLECTIONS, COLLECTIONS_BY_NAME } from './collections';
import { memoizeByReference } from './memoizeByReference';
import { projectInfoSchema } from './project/schema';

const MAX_SCAN_COUNT = 50;
const NO_RECORDS = Object.freeze({});

/** Parsed and then frozen, so they are known to match their schema. */
const validRecords = new WeakSet();

/** Returns value with defaults applied. Throws invalidRecord when it does not match schema. */
export function parseRecord(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new AppError('invalidRecord', `field "${path.join('.')}": ${message}`);
}

export function createEmptyProject(infoFields) {
  const now = new Date().toISOString();
  const info = { id: createId(), createdAt: now, updatedAt: now, ...infoFields };
  return {
    info: parseRecord(projectInfoSchema, info),
    ...Object.fromEntries(COLLECTIONS.map(({ name }) => [name, {}])),
  };
}

/** Returns the immutable state of a draft, for selectors and bulk reads inside a command. */
export function readSnapshot(draft) {
  return isDraft(draft) ? current(draft) : draft;
}

/** Returns every record of a collection, deleted ones included. */
export function listAllRecords(project, collectionName) {
  const values = Object.values(project[collectionName]);
  if (!COLLECTIONS_BY_NAME[collectionName].partitionField) return values;
  return values.flatMap((partition) => Object.values(partition));
}

/** Freezes project down to its records. Freezing their contents too would be far slower. */
export function freezeProject(project) {
  for (const { name } of COLLECTIONS) listAllRecords(project, name).forEach(Object.freeze);
  return freeze(project, true);
}

/** Returns the values of one { [id]: record } object. Enumerating a large object is slow. */
export const listRecordValues = memoizeByReference(Object.values);

const listActive = memoizeByReference((recordsById) =>
  listRecordValues(recordsById).filter((record) => !record.deletedAt),
);

/** Returns the records of one { [id]: record } object that are not deleted. */
export function listActiveRecords(recordsById = NO_RECORDS) {
  return listActive(recordsById);
}

/**
 * Returns findKey(id) for a partitioned collection. One edit scans the partitions. A bulk edit
 * would scan them for every record, so it gets an index.
 */
const getPartitionKeyFinder = memoizeByReference((partitions) => {
  const keys = Object.keys(partitions);
  let lookupCount = 0;
  let keysById = null;
  return (id) => {
    lookupCount += 1;
    if (lookupCount <= MAX_SCAN_COUNT) return keys.find((key) => id in partitions[key]);
    keysById ??= new Map(
      keys.flatMap((key) => Object.keys(partitions[key]).map((recordId) => [recordId, key])),
    );
    return keysById.get(id);
  };
});

function findPartition(project, collectionName, id) {
  const records = project[collectionName];
  if (!COLLECTIONS_BY_NAME[collectionName].partitionField) return records;
  // Searching the original first avoids creating a draft for every partition.
  const baseRecords = isDraft(records) ? original(records) : records;
  const partitionKey =
    (Object.isFrozen(baseRecords) ? getPartitionKeyFinder(baseRecords)(id) : undefined) ??
    Object.keys(records).find((key) => id in records[key]);
  return records[partitionKey];
}

/** Returns the record with id, deleted or not, or null. In a command the result is a draft. */
export function findRecord(project, collectionName, id) {
  const partition = findPartition(project, collectionName, id);
  if (!partition || !Object.hasOwn(partition, id)) return null;
  // immer makes no draft of a value that the running command assigned, so a frozen one is copied.
  if (isDraft(project) && !isDraft(partition[id]) && Object.isFrozen(partition[id]))
    partition[id] = parseRecord(COLLECTIONS_BY_NAME[collectionName].schema, partition[id]);
  return partition[id];
}

export function getRecord(project, collectionName, id) {
  const record = findRecord(project, collectionName, id);
  if (!record) throw new AppError('recordNotFound', `${collectionName} has no record ${id}`);
  return record;
}

/** Stores a parsed record under its id, in a draft or in a project under construction. */
export function putRecord(project, collectionName, record) {
  const { partitionField } = COLLECTIONS_BY_NAME[collectionName];
  const records = project[collectionName];
  if (!partitionField) {
    records[record.id] = record;
    return;
  }
  const partitionKey = record[partitionField];
  const partition = records[partitionKey];
  if (partition) partition[record.id] = record;
  else records[partitionKey] = { [record.id]: record };
}

/**
 * Replaces record, a snapshot, with a copy that has changes. For a bulk edit this is several times
 * faster than assigning to drafts. Edit the copy only through getRecord.
 */
export function updateRecord(draft, collectionName, record, changes) {
  putRecord(draft, collectionName, Object.freeze({ ...record, ...changes }));
}

function createRecord(collectionName, fields) {
  return parseRecord(COLLECTIONS_BY_NAME[collectionName].schema, {
    id: createId(),
    createdAt: new Date().toISOString(),
    ...fields,
  });
}

/** Validates fields, applies the schema's defaults and returns the new record's id. */
export function insertRecord(draft, collectionName, fields) {
  const record = createRecord(collectionName, fields);
  putRecord(draft, collectionName, record);
  return record.id;
}

/**
 * Like insertRecord, for many records or a large one. Freezing the record now saves validating it again, and
 * freezing all such records in one step, when the command ends. Edit it only through getRecord.
 */
export function insertFrozenRecord(draft, collectionName, fields) {
  const record = freeze(createRecord(collectionName, fields), true);
  validRecords.add(record);
  putRecord(draft, collectionName, record);
  return record.id;
}

export function isKnownValidRecord(record) {
  return validRecords.has(record);
}

/** Moves a record to Trash. */
export function deleteRecord(draft, collectionName, id) {
  getRecord(draft, collectionName, id).deletedAt = new Date().toISOString();
}

/** Removes a record permanently. */
export function removeRecord(draft, collectionName, id) {
  delete findPartition(draft, collectionName, id)?.[id];
}
