import { yieldToEventLoop } from '../../lib/yieldToEventLoop';
import {
  listEntriesInState,
  listPurgedIds,
  listWinningRemoteEntries,
  toQueuedEntry,
} from './cacheEntries';
import { QUOTE_COLLECTION_NAMES } from './schema';

const WRITE_BATCH_SIZE = 50;
const TOMBSTONE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
/** The server's time is known to about a second, so a device within this margin is the better clock. */
const CLOCK_TOLERANCE_MS = 2000;

const isRefusal = (error) => error.code === 'cloudRefused';

/**
 * One connection between cache and the server: it measures the clock, merges the server's records,
 * and then writes the queue and each later edit. It calls onConnected once it is live, and onError
 * on a failure, after which the caller disconnects. Returns the function that disconnects.
 */
export function connectQuoteCache({ cache, uid, quoteBackend, clock, onConnected, onError }) {
  const serverSubscriptions = [];
  let unsubscribeFromCache = null;
  let isClosed = false;
  let isMerged = false;
  let isWriting = false;
  let clockOffsetMs = 0;

  function reportError(error) {
    if (!isClosed) onError(error);
  }

  function queueEditedEntries() {
    cache.updateEntries(
      listEntriesInState(cache.getEntries(), 'edited').map((entry) =>
        toQueuedEntry(entry, clock.now(), clockOffsetMs),
      ),
    );
  }

  /** An entry that was replaced during its write keeps its newer state. */
  function setSyncState(entries, syncState) {
    const currentEntries = cache.getEntries();
    cache.updateEntries(
      entries
        .filter((entry) => currentEntries[entry.record.id] === entry)
        .map((entry) => ({ ...entry, syncState })),
    );
  }

  /** A batch is refused as a whole, so each half is retried until the refused write stands alone. */
  async function writeEntries(entries) {
    if (isClosed) return;
    try {
      await (entries.length === 1
        ? quoteBackend.writeRecord(uid, entries[0])
        : quoteBackend.writeRecords(uid, entries));
      setSyncState(entries, 'synced');
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (entries.length === 1) {
        setSyncState(entries, 'refused');
        return;
      }
      const middleIndex = Math.floor(entries.length / 2);
      await writeEntries(entries.slice(0, middleIndex));
      await writeEntries(entries.slice(middleIndex));
    }
  }

  async function writeQueuedEntries() {
    while (!isClosed) {
      await yieldToEventLoop();
      const batch = listEntriesInState(cache.getEntries(), 'queued').slice(0, WRITE_BATCH_SIZE);
      if (batch.length === 0) return;
      await writeEntries(batch);
    }
  }

  async function drainQueue() {
    if (isWriting || !isMerged) return;
    isWriting = true;
    await writeQueuedEntries();
    isWriting = false;
  }

  /** Resolves when the server's whole collection is merged. Later changes are merged as they arrive. */
  function mergeCollection(collectionName) {
    const listRemoteEntries = (documents) =>
      listWinningRemoteEntries(cache.getEntries(), collectionName, documents);
    return new Promise((resolve) => {
      serverSubscriptions.push(
        quoteBackend.subscribe(uid, collectionName, {
          onLoad(documents, serverIds) {
            cache.updateEntries(
              listRemoteEntries(documents),
              listPurgedIds(cache.getEntries(), collectionName, serverIds),
            );
            resolve();
          },
          onChange: (documents) => cache.updateEntries(listRemoteEntries(documents)),
          onError: reportError,
        }),
      );
    });
  }

  async function subscribeToServer() {
    if (!isClosed) await Promise.all(QUOTE_COLLECTION_NAMES.map(mergeCollection));
  }

  function unsubscribeFromServer() {
    serverSubscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
  }

  /** Listeners process each write twice and slow every batch, so a backlog is written without them. */
  async function replayBacklog() {
    if (listEntriesInState(cache.getEntries(), 'queued').length <= WRITE_BATCH_SIZE) return;
    unsubscribeFromServer();
    await writeQueuedEntries();
    await subscribeToServer();
  }

  async function purgeExpiredTombstones() {
    const expiryTime = clock.now() + clockOffsetMs - TOMBSTONE_LIFETIME_MS;
    const tombstones = listEntriesInState(cache.getEntries(), 'synced').filter(
      ({ record }) => record.isDeleted && record.updatedAt < expiryTime,
    );
    for (const entry of tombstones) {
      if (isClosed) return;
      try {
        await quoteBackend.purgeRecord(uid, entry);
        if (cache.getEntries()[entry.record.id] === entry)
          cache.updateEntries([], [entry.record.id]);
      } catch (error) {
        // Another device has purged or restored the record.
        if (!isRefusal(error)) throw error;
      }
    }
  }

  async function openConnection() {
    const measuredOffsetMs = (await quoteBackend.fetchServerTime()) - clock.now();
    if (isClosed) return;
    clockOffsetMs = Math.abs(measuredOffsetMs) > CLOCK_TOLERANCE_MS ? measuredOffsetMs : 0;
    queueEditedEntries();
    unsubscribeFromCache = cache.subscribe(() => {
      queueEditedEntries();
      drainQueue().catch(reportError);
    });
    await subscribeToServer();
    await replayBacklog();
    if (isClosed) return;
    isMerged = true;
    onConnected();
    await drainQueue();
    await purgeExpiredTombstones();
  }

  openConnection().catch(reportError);
  return () => {
    isClosed = true;
    unsubscribeFromCache?.();
    unsubscribeFromServer();
  };
}
