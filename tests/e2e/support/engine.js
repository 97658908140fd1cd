import { createId } from '../../../lib/createId';
import { putFile } from './app';

/** Stores a plan and resolves to the source fields of each of its sheets, for insertSheet. */
export async function storePlan(page, fileName, bytes) {
  const extension = fileName.split('.').at(-1);
  const file = {
    fileUri: `sources/${createId()}.${extension}`,
    fileName,
    kind: extension === 'pdf' ? 'pdf' : 'image',
  };
  await putFile(page, file.fileUri, bytes);
  const { pages } = await requestEngine(page, 'openDocument', file);
  return pages.map((size, pageIndex) => ({ ...file, ...size, pageIndex }));
}

export function requestEngine(page, method, sheet, params = {}) {
  return page.evaluate(
    (args) => globalThis.tallyrod.services.sheetDocuments.request(...args),
    [method, sheet, params],
  );
}
