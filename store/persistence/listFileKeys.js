import { COLLECTIONS } from '../collections';
import { listAllRecords } from '../records';

/** Returns each FileStore key that the records of project refer to, deleted records included. */
export function listFileKeys(project) {
  const keys = COLLECTIONS.filter(({ fileKeyField }) => fileKeyField).flatMap(
    ({ name, fileKeyField }) => listAllRecords(project, name).map((record) => record[fileKeyField]),
  );
  return [...new Set(keys.filter(Boolean))];
}
