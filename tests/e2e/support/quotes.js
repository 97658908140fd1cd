import { SCHEMA_VERSION } from '../../../store/migrations/schemaVersion';
import { restartApp } from './app';

/** Stores records, { [collectionName]: record[] }, as edits made without an account, and restarts. */
export async function seedQuotes(page, records) {
  const storedValues = Object.entries(records).flatMap(([collectionName, collection]) =>
    collection.map((record) => [
      `quotes/local/${record.id}`,
      JSON.stringify({
        schemaVersion: SCHEMA_VERSION,
        entry: {
          collectionName,
          record,
          syncState: 'edited',
          editedAt: Date.now(),
          minUpdatedAt: 0,
        },
      }),
    ]),
  );
  await page.evaluate(
    (values) => globalThis.tallyrod.services.keyValueStore.multiSet(values),
    storedValues,
  );
  await restartApp(page);
}
