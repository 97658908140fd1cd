import { COLLECTIONS } from '../collections';
import { memoizeByReference } from '../memoizeByReference';
import { listAllRecords } from '../records';

function sortByDeletion(items) {
  return items.sort((first, second) => second.deletedAt.localeCompare(first.deletedAt));
}

/**
 * Returns the project's deleted records, latest first, as { collection, id, deletedAt, records }.
 * Records that share a spanId are one item.
 */
export const listTrashItems = memoizeByReference((project) => {
  const itemsByKey = new Map();
  for (const collection of COLLECTIONS.filter(({ trash }) => trash)) {
    for (const record of listAllRecords(project, collection.name)) {
      if (!record.deletedAt) continue;
      const key = `${collection.name}/${record.spanId ?? record.id}`;
      if (!itemsByKey.has(key))
        itemsByKey.set(key, {
          collection,
          id: record.id,
          deletedAt: record.deletedAt,
          records: [],
        });
      itemsByKey.get(key).records.push(record);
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
