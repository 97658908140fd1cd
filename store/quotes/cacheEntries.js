import { parseRecord } from '../records';
import { QUOTE_SCHEMAS } from './schema';

// Pure transitions of the offline copy. entries is { [record id]: entry }; see cacheEntrySchema.

export function listEntriesInState(entries, syncState) {
  return Object.values(entries).filter((entry) => entry.syncState === syncState);
}

/** An edit must sort after every version of the record that the server may hold. */
function getMinUpdatedAt(previousEntry) {
  if (!previousEntry) return 0;
  const { syncState, record, minUpdatedAt } = previousEntry;
  return syncState === 'synced' || syncState === 'queued' ? record.updatedAt + 1 : minUpdatedAt;
}

/** Validates a write, { collectionName, record }, and returns its entry. */
export function createEditedEntry(entries, { collectionName, record }, editedAt) {
  return {
    collectionName,
    record: parseRecord(QUOTE_SCHEMAS[collectionName], {
      isDeleted: false,
      ...record,
      updatedAt: 0,
    }),
    syncState: 'edited',
    editedAt,
    minUpdatedAt: getMinUpdatedAt(entries[record.id]),
  };
}

/** Sets updatedAt to the edit's time on the server's clock, and never to the future. */
export function toQueuedEntry(entry, deviceTime, clockOffsetMs) {
  const updatedAt = Math.max(
    entry.minUpdatedAt,
    Math.min(entry.editedAt, deviceTime) + clockOffsetMs,
  );
  return { ...entry, record: { ...entry.record, updatedAt }, syncState: 'queued' };
}

function isSameRecord(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** True when entry differs from previousEntry only in that the server has now stored it. */
export function isAcknowledgement(entry, previousEntry) {
  return (
    entry.syncState === 'synced' &&
    previousEntry?.syncState === 'queued' &&
    isSameRecord(entry.record, previousEntry.record)
  );
}

/** On a tie the server's version wins, so that all devices converge. */
function isRemoteRecordWinning(record, entry) {
  if (!entry) return true;
  if (record.updatedAt !== entry.record.updatedAt) return record.updatedAt > entry.record.updatedAt;
  return entry.syncState !== 'synced' || !isSameRecord(record, entry.record);
}

/** Returns entries for the documents that replace local records. It skips an invalid document. */
export function listWinningRemoteEntries(entries, collectionName, documents) {
  return documents
    .map((data) => QUOTE_SCHEMAS[collectionName].safeParse(data).data)
    .filter((record) => record && isRemoteRecordWinning(record, entries[record.id]))
    .map((record) => ({ collectionName, record, syncState: 'synced' }));
}

/** Returns the ids of synced records that the server no longer has: their tombstones were purged. */
export function listPurgedIds(entries, collectionName, serverIds) {
  const serverIdSet = new Set(serverIds);
  return listEntriesInState(entries, 'synced')
    .filter((entry) => entry.collectionName === collectionName && !serverIdSet.has(entry.record.id))
    .map(({ record }) => record.id);
}
