import { AppError } from '../../lib/AppError';
import { readBlobBytes } from '../files';

const PASSWORD_ERROR = 4;
const FILE_ACCESS_BYTES = 12;
/** PDFium asks for 512 bytes at a time, and each Blob read is a call to another process. */
const READ_AHEAD_BYTES = 128 * 1024;
const MAX_CACHED_BLOCK_COUNT = 32;

function createRangeReader(blob) {
  const blocksByIndex = new Map();
  return (position, length) => {
    const blockIndex = Math.floor(position / READ_AHEAD_BYTES);
    const offset = position % READ_AHEAD_BYTES;
    if (offset + length > READ_AHEAD_BYTES) return readBlobBytes(blob, position, length);
    if (!blocksByIndex.has(blockIndex)) {
      if (blocksByIndex.size >= MAX_CACHED_BLOCK_COUNT) blocksByIndex.clear();
      blocksByIndex.set(blockIndex, readBlobBytes(blob, position - offset, READ_AHEAD_BYTES));
    }
    return blocksByIndex.get(blockIndex).subarray(offset, offset + length);
  };
}

/** Opens a PDF that reads only the ranges of blob that it needs. Returns { handle, close }. */
export function loadDocument(pdfium, blob, password) {
  const runtime = pdfium.pdfium;
  const readRange = createRangeReader(blob);
  const readCallback = runtime.addFunction((_, position, pointer, length) => {
    runtime.HEAPU8.set(readRange(position, length), pointer);
    return 1;
  }, 'iiiii');
  const fileAccess = runtime.wasmExports.malloc(FILE_ACCESS_BYTES);
  runtime.HEAPU32.set([blob.size, readCallback, 0], fileAccess / 4);
  const handle = pdfium.FPDF_LoadCustomDocument(fileAccess, password ?? '');

  function close() {
    pdfium.FPDF_CloseDocument(handle);
    runtime.wasmExports.free(fileAccess);
    runtime.removeFunction(readCallback);
  }

  if (handle) return { handle, close };
  const errorNumber = pdfium.FPDF_GetLastError();
  close();
  const code = errorNumber === PASSWORD_ERROR ? 'passwordRequired' : 'unreadableFile';
  throw new AppError(code, `FPDF_LoadCustomDocument failed with error ${errorNumber}`);
}
