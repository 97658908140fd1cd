import { BYTES_PER_MB } from '../../constants/limits';
import { assertNotCancelled } from '../cancellation';
import { yieldToEventLoop } from '../yieldToEventLoop';

// The phone has no incremental or asynchronous file hash. A checksum is therefore a list with the
// SHA-256 of each block, which bounds both the memory and the time that one step takes.

const BLOCK_SIZE = 2 * BYTES_PER_MB;

async function hashBlocks(size, hashBlock) {
  const digests = [];
  for (let offset = 0; offset < size; offset += BLOCK_SIZE) {
    if (offset > 0) await yieldToEventLoop();
    digests.push(await hashBlock(offset, Math.min(BLOCK_SIZE, size - offset)));
  }
  return digests;
}

export function computeBytesChecksum({ computeDigest }, bytes) {
  return hashBlocks(bytes.length, (offset, length) =>
    computeDigest(bytes.slice(offset, offset + length)),
  );
}

/** onBlock receives the length of each block that has been read. */
export function computeFileChecksum(
  { computeDigest, readRange },
  { uri, size },
  { signal, onBlock },
) {
  return hashBlocks(size, async (offset, length) => {
    assertNotCancelled(signal);
    const digest = await computeDigest(await readRange(uri, offset, length));
    onBlock(length);
    return digest;
  });
}

/** Returns onBlock(length), which reports the bytes handled so far as a fraction of totalSize. */
export function createByteProgress(totalSize, message, onProgress) {
  let completedSize = 0;
  return (length) => {
    completedSize += length;
    onProgress?.({ message, fraction: completedSize / totalSize });
  };
}
