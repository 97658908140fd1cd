import { memoizeByReference } from '../memoizeByReference';

const listActive = memoizeByReference((summaries) =>
  summaries
    .filter((summary) => !summary.deletedAt)
    .sort((first, second) => (second.updatedAt ?? '').localeCompare(first.updatedAt ?? '')),
);

/** Takes the project store's state. Returns the projects outside Trash, latest edit first. */
export function listActiveSummaries({ summaries }) {
  return listActive(summaries);
}
