import fs from 'node:fs';
import { init } from '@embedpdf/pdfium';

const ALL_PERMISSIONS = 0xfffffffc;

/** Resolves to a copy of the PDF in bytes that needs password to open. */
export async function encryptPdf(bytes, password) {
  const pdfium = await init({
    wasmBinary: fs.readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm')),
  });
  const runtime = pdfium.pdfium;
  pdfium.PDFiumExt_Init();
  const inputPointer = runtime.wasmExports.malloc(bytes.length);
  runtime.HEAPU8.set(bytes, inputPointer);
  const handle = pdfium.FPDF_LoadMemDocument(inputPointer, bytes.length, '');
  pdfium.EPDF_SetEncryption(handle, password, `${password} owner`, ALL_PERMISSIONS);
  const writer = pdfium.PDFiumExt_OpenFileWriter();
  pdfium.PDFiumExt_SaveAsCopy(handle, writer);
  const byteLength = pdfium.PDFiumExt_GetFileWriterSize(writer);
  const outputPointer = runtime.wasmExports.malloc(byteLength);
  pdfium.PDFiumExt_GetFileWriterData(writer, outputPointer, byteLength);
  return runtime.HEAPU8.slice(outputPointer, outputPointer + byteLength);
}
