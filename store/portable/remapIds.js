import { validate as isUuid } from 'uuid';
import { createId } from '../../lib/createId';
import { yieldToEventLoop } from '../../lib/yieldToEventLoop';
import { COLLECTIONS } from '../collections';
import { createEmptyProject, listAllRecords, putRecord } from '../records';

const ID_FIELD = /^id$|Ids?$/;
const RECORDS_PER_TASK = 200;

/** Returns the ids that record defines: its own, its spanId and those of the items in its arrays. */
function listDefinedIds(record) {
  const items = Object.values(record).filter(Array.isArray).flat();
  return [record.id, record.spanId, ...items.map((item) => item?.id)].filter(
    (id) => typeof id === 'string',
  );
}

/** Returns a copy of a JSON value with each id replaced by its entry in newIds (a Map). */
function remapValue(value, newIds, fieldName = '') {
  if (typeof value === 'string')
    return newIds.has(value) && (ID_FIELD.test(fieldName) || isUuid(value))
      ? newIds.get(value)
      : value;
  if (value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map((item) => remapValue(item, newIds, fieldName));
  return Object.fromEntries(
    Object.entries(value).map(([name, item]) => [name, remapValue(item, newIds, name)]),
  );
}

async function visitRecords(project, visit) {
  let recordCount = 0;
  for (const collection of COLLECTIONS) {
    for (const record of listAllRecords(project, collection.name)) {
      visit(record, collection);
      if (++recordCount % RECORDS_PER_TASK === 0) await yieldToEventLoop();
    }
  }
}

/**
 * Resolves to a copy of project with a new id for every record. newFileKeys maps the file
 * keys that change. An id defined outside the project, such as a codebook rate's, is kept.
 */
export async function remapProject(project, newFileKeys) {
  const newIds = new Map([[project.info.id, createId()]]);
  await visitRecords(project, (record) =>
    listDefinedIds(record).forEach((id) => newIds.set(id, createId())),
  );

  const copy = createEmptyProject({
    ...project.info,
    id: newIds.get(project.info.id),
    originProjectId: project.info.id,
    updatedAt: new Date().toISOString(),
    lastExportedAt: null,
    deletedAt: null,
  });
  await visitRecords(project, (record, { name, fileKeyField }) => {
    const newRecord = remapValue(record, newIds);
    if (newFileKeys.has(record[fileKeyField]))
      newRecord[fileKeyField] = newFileKeys.get(record[fileKeyField]);
    putRecord(copy, name, newRecord);
  });
  return copy;
}
