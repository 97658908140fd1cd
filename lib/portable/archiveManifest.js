import { z } from 'zod';
import { BYTES_PER_MB, MAX_PLAN_FILE_BYTES } from '../../constants/limits';
import { AppError } from '../AppError';
import { sumSizes } from './formatSize';
import { decodeJson, encodeJson } from './jsonBytes';

export const MANIFEST_PATH = 'tallyrod.json';
export const MAX_MANIFEST_BYTES = 8 * BYTES_PER_MB;
export const MAX_ZIP_MB = 100;

const FORMAT_NAME = 'tallyrod-project';
const SAFE_PATH = /^[a-z]+\/[\w-]+\.\w+$/i;
const MAX_RECORD_FILE_BYTES = 64 * BYTES_PER_MB;
const MAX_TOTAL_RECORD_BYTES = 256 * BYTES_PER_MB;

const manifestSchema = z.object({
  schemaVersion: z.int().positive(),
  files: z.array(
    z.object({ path: z.string(), size: z.int().nonnegative(), sha256: z.array(z.string()) }),
  ),
  filesSha256: z.string(),
});

export function isRecordPath(path) {
  return path.startsWith('records/');
}

export function assertZipSize(size) {
  if (size > MAX_ZIP_MB * BYTES_PER_MB)
    throw new AppError('zipTooLarge', `zip size ${size} > ${MAX_ZIP_MB} MB`, {
      maxSizeMb: MAX_ZIP_MB,
    });
}

/** files is [{ path, size, sha256 }]. computeDigest(bytes) resolves to a SHA-256 in hex. */
export async function encodeManifest({ schemaVersion, files }, computeDigest) {
  const filesSha256 = await computeDigest(encodeJson(files));
  return encodeJson({ format: FORMAT_NAME, schemaVersion, files, filesSha256 });
}

function assertAllowedFiles(files) {
  for (const { path, size } of files) {
    if (!SAFE_PATH.test(path))
      throw new AppError('archiveUnsafePath', `path "${path}" is not <directory>/<file>`);
    const maxSize = isRecordPath(path) ? MAX_RECORD_FILE_BYTES : MAX_PLAN_FILE_BYTES;
    if (size > maxSize)
      throw new AppError('archiveEntryTooLarge', `${path} has size ${size} > ${maxSize}`);
  }
  const recordSize = sumSizes(files.filter(({ path }) => isRecordPath(path)));
  if (recordSize > MAX_TOTAL_RECORD_BYTES)
    throw new AppError(
      'archiveEntryTooLarge',
      `records have size ${recordSize} > ${MAX_TOTAL_RECORD_BYTES}`,
    );
}

/** Resolves to { schemaVersion, files }. assertVersion runs before the manifest's shape is read. */
export async function decodeManifest(bytes, { computeDigest, assertVersion }) {
  const value = decodeJson(bytes);
  if (value?.format !== FORMAT_NAME)
    throw new AppError('archiveForeign', `format is not "${FORMAT_NAME}"`);
  assertVersion(value.schemaVersion);
  const manifest = manifestSchema.parse(value);
  assertAllowedFiles(manifest.files);
  if (manifest.filesSha256 !== (await computeDigest(encodeJson(manifest.files))))
    throw new AppError('archiveDamaged', 'filesSha256 does not match files');
  return manifest;
}
