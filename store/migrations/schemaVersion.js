import { AppError } from '../../lib/AppError';

/**
 * The migration at index n upgrades format version n + 1. Each is a function
 * (collectionName, record) => record in its own numbered file, such as 002-splitLaborRate.js.
 * The project's info has the collectionName 'info'. A new field with a default needs no migration.
 */
const MIGRATIONS = [];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

export function assertSupportedVersion(schemaVersion) {
  if (schemaVersion > SCHEMA_VERSION)
    throw new AppError('newerSchemaVersion', `schemaVersion ${schemaVersion} > ${SCHEMA_VERSION}`);
}

/** Upgrades a record that was stored under schemaVersion to the current version. */
export function migrateRecord(record, collectionName, schemaVersion, migrations = MIGRATIONS) {
  return migrations
    .slice(schemaVersion - 1)
    .reduce((value, migrate) => migrate(collectionName, value), record);
}
