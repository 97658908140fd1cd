import { createId } from '../../lib/createId';
import { splitText } from '../../lib/splitText';
import { computeChunkSignature } from './storedRecords';

const TARGET_CHUNK_LENGTH = 48_000;
/** At three UTF-8 bytes for each code unit, a stored value stays under 512 KB. */
const MAX_PART_LENGTH = 170_000;

// A chunk is { collectionName, partitionKey, chunkId, partCount, signature, records }, where
// records maps ids to the records that it stores. Chunks are immutable.

function getGroupKey(collectionName, partitionKey) {
  return `${collectionName}/${partitionKey}`;
}

export function getPartitionKey(collection, record) {
  return collection.partitionField ? record[collection.partitionField] : '';
}

function createWrite({ collectionName, partitionKey }, { records, texts }, sequence) {
  const text = `[${texts.join(',')}]`;
  const parts = splitText(text, MAX_PART_LENGTH);
  const chunk = {
    collectionName,
    partitionKey,
    chunkId: `${sequence}-${createId().slice(-12)}`,
    partCount: parts.length,
    signature: computeChunkSignature(collectionName, text),
    records,
  };
  return { chunk, parts };
}

function* packRecords(chunk, sequence) {
  const createBatch = () => ({ records: new Map(), texts: [], textLength: 0 });
  let batch = createBatch();
  for (const record of chunk.records.values()) {
    const text = JSON.stringify(record);
    if (batch.textLength > 0 && batch.textLength + text.length > TARGET_CHUNK_LENGTH) {
      yield createWrite(chunk, batch, sequence);
      batch = createBatch();
    }
    batch.records.set(record.id, record);
    batch.texts.push(text);
    batch.textLength += text.length;
  }
  if (batch.textLength > 0) yield createWrite(chunk, batch, sequence);
}

/**
 * Applies changes (from diffProjects) to chunks, and yields { chunk, parts } for each of the next
 * chunks. parts holds the texts to write, which are serialized on demand, and is empty for a chunk
 * that is already stored. A record stays in its chunk; a new one joins the last of its partition.
 */
export function* planChunks(chunks, changes, sequence) {
  const nextChunks = [...chunks];
  const indexesByGroup = new Map();
  const dirtyIndexes = new Set();

  function getGroupIndexes(collectionName, partitionKey) {
    const groupKey = getGroupKey(collectionName, partitionKey);
    if (!indexesByGroup.has(groupKey)) indexesByGroup.set(groupKey, []);
    return indexesByGroup.get(groupKey);
  }

  function getMutableRecords(index) {
    if (!dirtyIndexes.has(index)) {
      nextChunks[index] = { ...nextChunks[index], records: new Map(nextChunks[index].records) };
      dirtyIndexes.add(index);
    }
    return nextChunks[index].records;
  }

  function getChunkIndex({ collection, id, record, previousRecord }) {
    const collectionName = collection.name;
    const partitionKey = getPartitionKey(collection, previousRecord ?? record);
    const indexes = getGroupIndexes(collectionName, partitionKey);
    if (previousRecord) return indexes.find((index) => nextChunks[index].records.has(id));
    if (indexes.length === 0) {
      indexes.push(nextChunks.length);
      nextChunks.push({ collectionName, partitionKey, records: new Map() });
    }
    return indexes.at(-1);
  }

  chunks.forEach((chunk, index) =>
    getGroupIndexes(chunk.collectionName, chunk.partitionKey).push(index),
  );
  for (const change of changes) {
    const records = getMutableRecords(getChunkIndex(change));
    if (change.record) records.set(change.id, change.record);
    else records.delete(change.id);
  }

  for (const [index, chunk] of nextChunks.entries()) {
    if (dirtyIndexes.has(index)) yield* packRecords(chunk, sequence);
    else yield { chunk, parts: [] };
  }
}
