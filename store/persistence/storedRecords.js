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

/** Sums the 32-bit words of text. A CRC in JavaScript would triple the time of a load. */
function computeChecksum(text) {
  const bytes = new TextEncoder().encode(text);
  const words = new Int32Array(Math.ceil(bytes.length / Int32Array.BYTES_PER_ELEMENT));
  new Uint8Array(words.buffer).set(bytes);
  let sum = bytes.length;
  for (let index = 0; index < words.length; index += 1) sum = (sum + words[index]) | 0;
  return (sum >>> 0).toString(36);
}

/** Identifies the schema that validated a chunk's records when they were written, and their text. */
export function computeChunkSignature(collectionName, text) {
  return `${hashSchema(COLLECTIONS_BY_NAME[collectionName].schema)}:${computeChecksum(text)}`;
}

/**
 * Returns the records in the text of chunk. Throws when text is not what was written. Under an
 * unchanged schema it skips validation, which would dominate the cost of a load.
 */
export function parseChunkText(text, { collectionName, chunkId, signature }, schemaVersion) {
  const values = JSON.parse(text);
  const currentSignature = computeChunkSignature(collectionName, text);
  if (signature === currentSignature) return values;
  const [expectedChecksum, checksum] = [signature, currentSignature].map(
    (value) => value.split(':')[1],
  );
  // A signature without a checksum has only validation to rely on.
  if (expectedChecksum && checksum !== expectedChecksum)
    throw new Error(`chunk ${chunkId} has checksum ${checksum}, expected ${expectedChecksum}`);
  return parseStoredRecords(values, collectionName, schemaVersion);
}
