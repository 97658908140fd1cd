import { File, Paths } from 'expo-file-system';
import { splitText } from '../../lib/splitText';
import { yieldToEventLoop } from '../../lib/yieldToEventLoop';

/** A multiple of 4, so that each chunk of base64 decodes by itself. */
const CHUNK_LENGTH = 1024 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function splitBytes(bytes) {
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_LENGTH) }, (_, index) =>
    bytes.subarray(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  );
}

/** On iOS, appending to a full disk raises an Objective-C exception, not a JavaScript error. */
function assertDiskSpace(byteCount) {
  const { availableDiskSpace } = Paths;
  if (availableDiskSpace < byteCount)
    throw new Error(
      `No space left on device: availableDiskSpace ${availableDiskSpace} < byteCount ${byteCount}`,
    );
}

/** Writes a new file. File.write is synchronous, so large content is appended in chunks. */
export async function writeContent(file, { sourceUri, base64, bytes, text }) {
  if (sourceUri) {
    await new File(sourceUri).copy(file);
    return;
  }
  const chunks = bytes ? splitBytes(bytes) : splitText(base64 ?? text, CHUNK_LENGTH);
  if (chunks.length > 1)
    assertDiskSpace(chunks.length * CHUNK_LENGTH * (text ? MAX_UTF8_BYTES_PER_CODE_UNIT : 1));
  file.create();
  for (const [index, chunk] of chunks.entries()) {
    if (index > 0) await yieldToEventLoop();
    file.write(chunk, { encoding: base64 ? 'base64' : 'utf8', append: index > 0 });
  }
}
