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

function packRecords({ collectionName, partitionKey, records }, sequence) {
  const batches = [];
  for (const record of records.values()) {
    const text = JSON.stringify(record);
    if (batches.length === 0 || batches.at(-1).textLength + text.length > TARGET_CHUNK_LENGTH) {
      batches.push({ records: new Map(), texts: [], textLength: 0 });
    }
    const batch = batches.at(-1);
    batch.records.set(record.id, record);
    batch.texts.push(text);
    batch.textLength += text.length;
  }
  return batches.map((batch) => {
    const text = `[${batch.texts.join(',')}]`;
    const parts = splitText(text, MAX_PART_LENGTH);
    const chunkId = `${sequence}-${createId().slice(-12)}`;
    return {
      chunk: {
        collectionName,
        partitionKey,
        chunkId,
        partCount: parts.length,
        signature: computeChunkSignature(collectionName, text),
        records: batch.records,
      },
      parts,
    };
  });
}

/**
 * Applies changes (from diffProjects) to chunks. Returns the next chunks, and writes: the
 * [{ chunk, parts }] among them that are new. A record stays in its chunk; a new record joins the
 * last chunk of its partition.
 */
export function planChunks(chunks, changes, sequence) {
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

  const writes = [];
  const packedChunks = nextChunks.flatMap((chunk, index) => {
    if (!dirtyIndexes.has(index)) return chunk;
    const packed = packRecords(chunk, sequence);
    writes.push(...packed);
    return packed.map((write) => write.chunk);
  });
  return { chunks: packedChunks, writes };
}
