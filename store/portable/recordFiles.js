import { AppError } from '../../lib/AppError';
import { assertNotCancelled } from '../../lib/cancellation';
import { isRecordPath } from '../../lib/portable/archiveManifest';
import { decodeJson, encodeJson } from '../../lib/portable/jsonBytes';
import { yieldToEventLoop } from '../../lib/yieldToEventLoop';
import { COLLECTIONS, COLLECTIONS_BY_NAME } from '../collections';
import { parseStoredInfo, parseStoredRecords } from '../persistence/storedRecords';
import { createEmptyProject, listAllRecords, putRecord } from '../records';

// Checkpoints and portable folders store a project as the same JSON files.

const TARGET_FILE_LENGTH = 100_000;
const INFO_PATH = 'records/info.json';
const COLLECTION_PATH = /^records\/(\w+)-\d+\.json$/;

/** Yields JSON arrays of records, each about TARGET_FILE_LENGTH long. */
function* serializeInBatches(records) {
  let texts = [];
  let textLength = 0;
  for (const [index, record] of records.entries()) {
    texts.push(JSON.stringify(record));
    textLength += texts.at(-1).length;
    if (textLength >= TARGET_FILE_LENGTH || index === records.length - 1) {
      yield `[${texts.join(',')}]`;
      texts = [];
      textLength = 0;
    }
  }
}

/** Resolves to [{ path, bytes }]. */
export async function encodeRecordFiles(project, signal) {
  const files = [{ path: INFO_PATH, bytes: encodeJson(project.info) }];
  for (const { name } of COLLECTIONS) {
    let fileIndex = 0;
    for (const text of serializeInBatches(listAllRecords(project, name))) {
      files.push({
        path: `records/${name}-${fileIndex++}.json`,
        bytes: new TextEncoder().encode(text),
      });
      if (text.length >= TARGET_FILE_LENGTH) await yieldToEventLoop();
      assertNotCancelled(signal);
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
    const bytes = await readFile(path);
    const records = parseStoredRecords(decodeJson(bytes), name, schemaVersion);
    for (const record of records) {
      assertUsableKey(record.id);
      assertUsableKey(record[partitionField]);
      putRecord(project, name, record);
    }
    if (bytes.length >= TARGET_FILE_LENGTH) await yieldToEventLoop();
  }
  return project;
}
