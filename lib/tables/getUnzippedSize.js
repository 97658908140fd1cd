// Offsets and signatures are those of the zip format's central directory.

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_LENGTH = 46;
/** A Zip64 entry keeps its size in an extra field, which is not read here. */
const ZIP64_SIZE = 0xffffffff;

function findDirectoryOffset(view) {
  const lastOffset = view.byteLength - END_RECORD_LENGTH;
  for (
    let offset = lastOffset;
    offset >= Math.max(0, lastOffset - MAX_COMMENT_LENGTH);
    offset -= 1
  ) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE)
      return view.getUint32(offset + 16, true);
  }
  return view.byteLength;
}

/** Returns the bytes that the entries of a zip declare, without inflating any. It is 0 for other files. */
export function getUnzippedSize(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let totalSize = 0;
  let offset = findDirectoryOffset(view);
  while (
    offset + ENTRY_LENGTH <= bytes.length &&
    view.getUint32(offset, true) === ENTRY_SIGNATURE
  ) {
    const size = view.getUint32(offset + 24, true);
    if (size !== ZIP64_SIZE) totalSize += size;
    const nameLength = view.getUint16(offset + 28, true);
    const extraLength = view.getUint16(offset + 30, true);
    const commentLength = view.getUint16(offset + 32, true);
    offset += ENTRY_LENGTH + nameLength + extraLength + commentLength;
  }
  return totalSize;
}
