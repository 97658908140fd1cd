import { z } from 'zod';
import { COLLECTIONS_BY_NAME } from '../collections';
import { memoizeByReference } from '../memoizeByReference';
import { migrateRecord, SCHEMA_VERSION } from '../migrations/schemaVersion';
import { projectInfoSchema } from '../project/schema';
import { parseRecord } from '../records';

/** Migrates and validates the records of a chunk, a checkpoint or a portable folder. */
export function parseStoredRecords(values, collectionName, schemaVersion) {
  const { schema } = COLLECTIONS_BY_NAME[collectionName];
  return values.map((value) =>
    parseRecord(schema, migrateRecord(value, collectionName, schemaVersion)),
  );
}

export function parseStoredInfo(value, schemaVersion) {
  return parseRecord(projectInfoSchema, migrateRecord(value, 'info', schemaVersion));
}

const hashSchema = memoizeByReference((schema) => {
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const text = JSON.stringify([SCHEMA_VERSION, jsonSchema]);
  let hash = 0;
  for (let index = 0; index < text.length; index += 1)
    hash = (hash * 31 + text.charCodeAt(index)) >>> 0;
  return hash.toString(36);
});

/**
 * Identifies the schema that validated a chunk's records when they were written, and the length
 * of its text. While both are unchanged, loading skips validation, which dominates its cost.
 */
export function computeChunkSignature(collectionName, text) {
  return `${hashSchema(COLLECTIONS_BY_NAME[collectionName].schema)}-${text.length}`;
}
