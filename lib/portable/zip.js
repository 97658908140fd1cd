import JSZip from 'jszip';
import { AppError } from '../AppError';
import { assertNotCancelled } from '../cancellation';
import { yieldToEventLoop } from '../yieldToEventLoop';

const TIME_SLICE_MS = 12;

export function concatenateBytes(parts) {
  const bytes = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/**
 * Passes each part of a JSZip stream to onData. JSZip schedules itself with setImmediate, which is
 * a microtask in React Native, so the stream is paused after each time slice to let input run.
 */
function consumeStream(stream, onData) {
  return new Promise((resolve, reject) => {
    let sliceEndTime = performance.now() + TIME_SLICE_MS;
    let hasFailed = false;

    async function pauseStream() {
      sliceEndTime = Infinity;
      stream.pause();
      await yieldToEventLoop();
      sliceEndTime = performance.now() + TIME_SLICE_MS;
      if (!hasFailed) stream.resume();
    }

    function handleData(bytes, metadata) {
      if (hasFailed) return;
      try {
        onData(bytes, metadata);
        if (performance.now() > sliceEndTime) pauseStream();
      } catch (error) {
        hasFailed = true;
        stream.pause();
        reject(error);
      }
    }

    stream.on('data', handleData).on('error', reject).on('end', resolve).resume();
  });
}

/** Streams files ([{ path, bytes }]) as an uncompressed zip to onData(bytes, fraction). */
export function writeZip(files, onData, signal) {
  const zip = new JSZip();
  for (const { path, bytes } of files) zip.file(path, bytes, { createFolders: false });
  const stream = zip.generateInternalStream({
    type: 'uint8array',
    compression: 'STORE',
    streamFiles: true,
  });
  return consumeStream(stream, (bytes, { percent }) => {
    assertNotCancelled(signal);
    onData(bytes, percent / 100);
  });
}

function isOutsideArchive(path) {
  return /^([/\\]|\w:)/.test(path) || path.split(/[/\\]/).includes('..');
}

/**
 * Resolves to { paths, readFile(path, maxSize) }. readFile resolves to a Uint8Array, and stops at
 * maxSize bytes whatever size the entry declares. options are those of JSZip.loadAsync.
 */
export async function openZip(zipBytes, options) {
  const zip = await JSZip.loadAsync(zipBytes, options);
  const entries = Object.values(zip.files).filter((entry) => !entry.dir);
  const unsafeEntry = entries.find((entry) => isOutsideArchive(entry.unsafeOriginalName));
  if (unsafeEntry)
    throw new AppError(
      'archiveUnsafePath',
      `entry ${unsafeEntry.unsafeOriginalName} leaves the archive`,
    );

  async function readFile(path, maxSize = Infinity) {
    const parts = [];
    let size = 0;
    await consumeStream(zip.file(path).internalStream('uint8array'), (bytes) => {
      size += bytes.length;
      if (size > maxSize)
        throw new AppError('archiveEntryTooLarge', `entry ${path} exceeds ${maxSize} bytes`);
      parts.push(bytes);
    });
    return concatenateBytes(parts);
  }

  return { paths: entries.map((entry) => entry.name), readFile };
}
