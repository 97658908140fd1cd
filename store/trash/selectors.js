import { COLLECTIONS } from '../collections';
import { memoizeByReference } from '../memoizeByReference';
import { listAllRecords } from '../records';
import { listRevisionsFrom } from '../revisions/revisionChain';

function getItemId(project, collection, record) {
  if (collection.name === 'sheets') return listRevisionsFrom(project.sheets, record.id).at(-1).id;
  return record.spanId ?? record.id;
}

function sortByDeletion(items) {
  return items.sort((first, second) => second.deletedAt.localeCompare(first.deletedAt));
}

/**
 * Returns the project's deleted records, latest first, as { collection, id, deletedAt, records }.
 * Records that share a spanId are one item. So are the revisions of a sheet, with the newest first.
 */
export const listTrashItems = memoizeByReference((project) => {
  const itemsByKey = new Map();
  for (const collection of COLLECTIONS.filter(({ trash }) => trash)) {
    for (const record of listAllRecords(project, collection.name)) {
      if (!record.deletedAt) continue;
      const itemId = getItemId(project, collection, record);
      const key = `${collection.name}/${itemId}`;
      if (!itemsByKey.has(key))
        itemsByKey.set(key, {
          collection,
          id: record.id,
          deletedAt: record.deletedAt,
          records: [],
        });
      const { records } = itemsByKey.get(key);
      if (record.id === itemId) records.unshift(record);
      else records.push(record);
    }
  }
  return sortByDeletion([...itemsByKey.values()]);
});

const listDeleted = memoizeByReference((summaries) =>
  sortByDeletion(summaries.filter(({ deletedAt }) => deletedAt)),
);

/** Takes the project store's state. Returns the projects in Trash, latest first. */
export function listDeletedSummaries({ summaries }) {
  return listDeleted(summaries);
}
