import { z } from 'zod';
import { createId } from '../../lib/createId';
import { yieldToEventLoop } from '../../lib/yieldToEventLoop';
import { assertSupportedVersion, SCHEMA_VERSION } from '../migrations/schemaVersion';
import { codebookRecordSchema } from './schema';

// The codebook is stored as immutable chunks and one manifest that names them. A saved state is
// { sequence, chunks: [{ key, records }] }, where records is null for a chunk that is unreadable.

const MANIFEST_KEY = 'codebook/manifest';
const CHUNK_KEY_PREFIX = 'codebook/chunk/';
const UNREADABLE_KEY_PREFIX = 'codebook/unreadable/';
const TARGET_CHUNK_LENGTH = 48_000;
const SEQUENCE_DIGITS = 9;

const manifestSchema = z.object({
  schemaVersion: z.int(),
  sequence: z.int(),
  chunkKeys: z.array(z.string()),
});
const chunkSchema = z.array(codebookRecordSchema);

function parseStoredText(schema, text) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

async function listChunkKeys(keyValueStore) {
  return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(CHUNK_KEY_PREFIX));
}

/** Without a readable manifest every stored chunk is loaded, oldest first, so the newest copy wins. */
async function readManifest(keyValueStore) {
  const manifest = parseStoredText(manifestSchema, await keyValueStore.getItem(MANIFEST_KEY));
  if (manifest) {
    assertSupportedVersion(manifest.schemaVersion);
    return manifest;
  }
  const chunkKeys = (await listChunkKeys(keyValueStore)).sort();
  return {
    sequence: parseInt(chunkKeys.at(-1)?.slice(CHUNK_KEY_PREFIX.length), 10) || 0,
    chunkKeys,
  };
}

export async function loadCodebook(keyValueStore) {
  const { sequence, chunkKeys } = await readManifest(keyValueStore);
  const chunks = [];
  for (const key of chunkKeys) {
    chunks.push({ key, records: parseStoredText(chunkSchema, await keyValueStore.getItem(key)) });
    await yieldToEventLoop();
  }
  return { sequence, chunks };
}

function packChunks(records, sequence) {
  const chunks = [];
  let textLength = Infinity;
  for (const record of records) {
    if (textLength > TARGET_CHUNK_LENGTH) {
      chunks.push({
        key: `${CHUNK_KEY_PREFIX}${String(sequence).padStart(SEQUENCE_DIGITS, '0')}-${createId()}`,
        records: [],
      });
      textLength = 0;
    }
    chunks.at(-1).records.push(record);
    textLength += JSON.stringify(record).length;
  }
  return chunks;
}

/**
 * Stores recordsById and returns the next saved state. It writes the changed chunks, then the
 * manifest, and only then deletes old chunks, so an interrupted save leaves the previous codebook.
 */
export async function saveCodebook(keyValueStore, savedState, recordsById) {
  const sequence = savedState.sequence + 1;
  const isUnchanged = ({ records }) =>
    records === null || records.every((record) => recordsById.get(record.id) === record);
  // Repacking the last chunk too keeps single additions from each getting a chunk of their own.
  const lastChunk = savedState.chunks.findLast(({ records }) => records !== null);
  const keptChunks = savedState.chunks.filter((chunk) => chunk !== lastChunk && isUnchanged(chunk));
  const keptRecords = new Set(keptChunks.flatMap(({ records }) => records ?? []));
  const newChunks = packChunks(
    [...recordsById.values()].filter((record) => !keptRecords.has(record)),
    sequence,
  );
  for (const { key, records } of newChunks)
    await keyValueStore.setItem(key, JSON.stringify(records));

  const chunks = [...keptChunks, ...newChunks];
  const chunkKeys = chunks.map(({ key }) => key);
  await keyValueStore.setItem(
    MANIFEST_KEY,
    JSON.stringify({ schemaVersion: SCHEMA_VERSION, sequence, chunkKeys }),
  );
  return { sequence, chunks };
}

export async function deleteUnusedChunks(keyValueStore, { chunks }) {
  const usedKeys = new Set(chunks.map(({ key }) => key));
  const unusedKeys = (await listChunkKeys(keyValueStore)).filter((key) => !usedKeys.has(key));
  if (unusedKeys.length > 0) await keyValueStore.multiRemove(unusedKeys);
}

/** Copies the unreadable chunks to keys that are never deleted. Returns savedState without them. */
export async function archiveUnreadableChunks(keyValueStore, savedState) {
  for (const { key, records } of savedState.chunks) {
    const text = records === null ? await keyValueStore.getItem(key) : null;
    if (text !== null)
      await keyValueStore.setItem(key.replace(CHUNK_KEY_PREFIX, UNREADABLE_KEY_PREFIX), text);
  }
  return { ...savedState, chunks: savedState.chunks.filter(({ records }) => records !== null) };
}
