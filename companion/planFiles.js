import fs from 'node:fs/promises';
import path from 'node:path';
import { MAX_PLAN_FILE_BYTES } from '../constants/limits';
import { AppError } from '../lib/AppError';

const PLAN_EXTENSION = /\.(pdf|png|jpe?g|hei[cf])$/i;
/** PDF, PNG, JPEG and HEIF, matched against the first bytes as Latin-1. */
const PLAN_SIGNATURE = /%PDF-|^\x89PNG|^\xff\xd8\xff|^.{4}ftyp/s;
const SIGNATURE_BYTE_COUNT = 1024;

/** Resolves to the names of the plans directly in importDirectory. A symbolic link is not one. */
export async function listPlanFiles(importDirectory) {
  if (!importDirectory)
    throw new AppError('importDirectoryNotSet', '--import-directory is not set');
  const entries = await fs.readdir(importDirectory, { withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && PLAN_EXTENSION.test(entry.name))
    .map(({ name }) => name);
}

/** Resolves to { filePath, fileSize }. Only a listed name is accepted, so no path leaves the directory. */
export async function resolvePlanFile(importDirectory, fileName) {
  if (!(await listPlanFiles(importDirectory)).includes(fileName))
    throw new AppError('planFileNotAllowed', `fileName "${fileName}" is not in list_plan_files`);
  const filePath = path.join(importDirectory, fileName);
  const file = await fs.open(filePath);
  try {
    const { size: fileSize } = await file.stat();
    if (fileSize > MAX_PLAN_FILE_BYTES)
      throw new AppError('planTooLarge', `size ${fileSize} > ${MAX_PLAN_FILE_BYTES}`);
    const { buffer } = await file.read({ buffer: Buffer.alloc(SIGNATURE_BYTE_COUNT) });
    if (!PLAN_SIGNATURE.test(buffer.toString('latin1')))
      throw new AppError('planFileNotAllowed', `content of "${fileName}" is not a PDF or an image`);
    return { filePath, fileSize };
  } finally {
    await file.close();
  }
}
