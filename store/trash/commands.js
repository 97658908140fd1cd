import { COLLECTIONS, COLLECTIONS_BY_NAME } from '../collections';
import { findRecord, getRecord, listAllRecords, readSnapshot, removeRecord } from '../records';
import { carryRestoredRecord, restoreRevisions } from '../revisions/restoreCommands';

function restoreWithParents(draft, collectionName, id) {
  const record = findRecord(draft, collectionName, id);
  if (!record) return;
  const wasDeleted = record.deletedAt !== null;
  record.deletedAt = null;
  const { parent } = COLLECTIONS_BY_NAME[collectionName];
  if (parent) restoreWithParents(draft, parent.collectionName, record[parent.field]);
  if (!wasDeleted) return;
  if (collectionName === 'sheets') restoreRevisions(draft, id);
  else carryRestoredRecord(draft, collectionName, id);
}

/** Restores an item of listTrashItems, and the deleted sheet or other parent that it belongs to. */
export function restoreTrashItem(draft, { collection, records }) {
  for (const { id } of records) restoreWithParents(draft, collection.name, id);
}

/** Returns a Map from id to { collection, record } of the items' records and their descendants. */
function collectPurgedRecords(project, items) {
  const purgedById = new Map(
    items.flatMap(({ collection, records }) =>
      records
        .filter(({ id }) => findRecord(project, collection.name, id)?.deletedAt)
        .map((record) => [record.id, { collection, record }]),
    ),
  );
  let previousSize;
  do {
    previousSize = purgedById.size;
    for (const collection of COLLECTIONS.filter(({ parent }) => parent)) {
      for (const record of listAllRecords(project, collection.name)) {
        if (purgedById.has(record[collection.parent.field]))
          purgedById.set(record.id, { collection, record });
      }
    }
  } while (purgedById.size > previousSize);
  return purgedById;
}

function listOptionalReferenceFields({ schema }) {
  return Object.keys(schema.shape).filter(
    (field) => field.endsWith('Id') && schema.shape[field].safeParse(null).success,
  );
}

/** Follows a chain such as supersedesSheetId to its first record that is not purged, or to null. */
function findSurvivingId(purgedById, field, id) {
  const visitedIds = new Set();
  let nextId = id;
  while (purgedById.has(nextId) && !visitedIds.has(nextId)) {
    visitedIds.add(nextId);
    nextId = purgedById.get(nextId).record[field] ?? null;
  }
  return visitedIds.has(nextId) ? null : nextId;
}

/**
 * Removes items of listTrashItems permanently, with their descendants, and clears each optional
 * reference to them. An id inside an array stays, and its reader treats it as a deleted record.
 */
export function purgeTrashItems(draft, { items }) {
  const project = readSnapshot(draft);
  const purgedById = collectPurgedRecords(project, items);
  for (const collection of COLLECTIONS) {
    const fields = listOptionalReferenceFields(collection);
    for (const record of listAllRecords(project, collection.name)) {
      if (purgedById.has(record.id)) {
        removeRecord(draft, collection.name, record.id);
        continue;
      }
      for (const field of fields.filter((name) => purgedById.has(record[name])))
        getRecord(draft, collection.name, record.id)[field] = findSurvivingId(
          purgedById,
          field,
          record[field],
        );
    }
  }
}
