import { AppError } from '../../lib/AppError';
import { assertNotCancelled } from '../../lib/cancellation';
import { decodeJson, encodeJson } from '../../lib/portable/jsonBytes';
import { yieldToEventLoop } from '../../lib/yieldToEventLoop';
import { COLLECTIONS, COLLECTIONS_BY_NAME } from '../collections';
import { parseStoredInfo, parseStoredRecords } from '../persistence/storedRecords';
import { createEmptyProject, listAllRecords, putRecord } from '../records';

// Checkpoints and portable folders store a project as the same JSON files.

const RECORDS_PER_FILE = 200;
const INFO_PATH = 'records/info.json';
const COLLECTION_PATH = /^records\/(\w+)-\d+\.json$/;

export function isRecordPath(path) {
  return path.startsWith('records/');
}

/** Resolves to [{ path, bytes }]. */
export async function encodeRecordFiles(project, signal) {
  const files = [{ path: INFO_PATH, bytes: encodeJson(project.info) }];
  for (const { name } of COLLECTIONS) {
    const records = listAllRecords(project, name);
    for (let start = 0; start < records.length; start += RECORDS_PER_FILE) {
      // The first file of each collection shares a task, so that a small project never waits.
      if (start > 0) await yieldToEventLoop();
      assertNotCancelled(signal);
      const path = `records/${name}-${start / RECORDS_PER_FILE}.json`;
      files.push({ path, bytes: encodeJson(records.slice(start, start + RECORDS_PER_FILE)) });
    }
  }
  return files;
}

function getCollectionName(path) {
  const [, collectionName] = path.match(COLLECTION_PATH);
  if (!Object.hasOwn(COLLECTIONS_BY_NAME, collectionName))
    throw new AppError('newerSchemaVersion', `collection ${collectionName} is not registered`);
  return collectionName;
}

/** Ids become object keys, where a name such as "__proto__" would not be stored. */
function assertUsableKey(key) {
  if (key in Object.prototype) throw new Error(`id "${key}" is a reserved property name`);
}

/** Resolves to the migrated and validated project. readFile(path) resolves to a Uint8Array. */
export async function decodeRecordFiles({ paths, readFile, schemaVersion }) {
  const project = createEmptyProject(
    parseStoredInfo(decodeJson(await readFile(INFO_PATH)), schemaVersion),
  );
  const collectionPaths = paths.filter((path) => isRecordPath(path) && path !== INFO_PATH);
  for (const path of collectionPaths) {
    const name = getCollectionName(path);
    const { partitionField = 'id' } = COLLECTIONS_BY_NAME[name];
    const records = parseStoredRecords(decodeJson(await readFile(path)), name, schemaVersion);
    for (const record of records) {
      assertUsableKey(record.id);
      assertUsableKey(record[partitionField]);
      putRecord(project, name, record);
    }
    if (records.length >= RECORDS_PER_FILE) await yieldToEventLoop();
  }
  return project;
}
