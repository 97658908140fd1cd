import { AppError } from '../../lib/AppError';

export const SCHEMA_VERSION = 1;

export function assertSupportedVersion(schemaVersion) {
  if (schemaVersion > SCHEMA_VERSION)
    throw new AppError('newerSchemaVersion', `schemaVersion ${schemaVersion} > ${SCHEMA_VERSION}`);
}
