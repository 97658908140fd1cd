import { init } from '@embedpdf/pdfium';
import wasmBinary from '@embedpdf/pdfium/pdfium.wasm';
import { AppError } from '../../lib/AppError';

let pdfiumPromise = null;

async function initializePdfium() {
  if (typeof WebAssembly === 'undefined')
    throw new AppError('webAssemblyUnavailable', 'WebAssembly is disabled in this WebView');
  const pdfium = await init({ wasmBinary });
  pdfium.PDFiumExt_Init();
  return pdfium;
}

/** Resolves to PDFium's C functions. The Emscripten runtime, with the heap, is at .pdfium. */
export function loadPdfium() {
  pdfiumPromise ??= initializePdfium();
  return pdfiumPromise;
}

/** Calls consumeBuffer(pointer) with byteLength bytes of PDFium's heap, and frees them afterwards. */
export function withHeapBuffer(pdfium, byteLength, consumeBuffer) {
  const pointer = pdfium.pdfium.wasmExports.malloc(byteLength);
  try {
    return consumeBuffer(pointer);
  } finally {
    pdfium.pdfium.wasmExports.free(pointer);
  }
}

export function readFloats(pdfium, pointer, count) {
  return Array.from(pdfium.pdfium.HEAPF32.subarray(pointer / 4, pointer / 4 + count));
}
