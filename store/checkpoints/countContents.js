import { COLLECTIONS } from '../collections';
import { listCurrentMeasurements } from '../measurements/selectors';
import { listAllRecords } from '../records';
import { listCurrentSheets } from '../sheets/selectors';

/** Returns { [collectionName]: count } of the records that are neither deleted nor superseded. */
export function countContents(project) {
  const counts = COLLECTIONS.map(({ name }) => [
    name,
    listAllRecords(project, name).filter((record) => !record.deletedAt).length,
  ]);
  return {
    ...Object.fromEntries(counts),
    sheets: listCurrentSheets(project).length,
    measurements: listCurrentMeasurements(project).length,
  };
}
