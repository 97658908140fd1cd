import { getIdTokenResult } from 'firebase/auth';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  writeBatch,
} from 'firebase/firestore';
import { AppError } from '../../lib/AppError';
import { runCloudCall, toAppError } from './runCloudCall';

/** The SDK processes a result in one task, so the page size bounds how long it blocks the UI. */
const PAGE_SIZE = 50;
const SNAPSHOT_OPTIONS = { includeMetadataChanges: true };
/** A token's issue time is truncated to the second. */
const HALF_SECOND_MS = 500;

/** syncedAt orders documents by arrival. updatedAt cannot: an offline edit arrives with an old one. */
const toDocument = (record) => ({ ...record, syncedAt: serverTimestamp() });

function toRecord(snapshot) {
  const { syncedAt, ...record } = snapshot.data();
  return record;
}

/** Leaves out this client's unacknowledged writes, which Firestore includes in snapshots. */
function listAcknowledged(documents) {
  return documents.filter(({ metadata }) => !metadata.hasPendingWrites);
}

const listRecords = (documents) => listAcknowledged(documents).map(toRecord);
const listIds = (documents) => documents.map(({ id }) => id);

async function fetchPage(remainingQuery) {
  const snapshot = await runCloudCall(() => getDocs(query(remainingQuery, limit(PAGE_SIZE))));
  if (snapshot.metadata.fromCache)
    throw new AppError('cloudUnreachable', 'getDocs answered from its cache');
  return listAcknowledged(snapshot.docs);
}

/** Reads the collection page by page in order of arrival, and then listens from the last page on. */
function subscribeToCollection(collectionReference, { onLoad, onChange, onError }) {
  const orderedQuery = query(collectionReference, orderBy('syncedAt'));
  const pagedIds = [];
  let isLoaded = false;
  let isClosed = false;
  let stopListening = null;

  function handleSnapshot(snapshot) {
    if (isLoaded) {
      const changes = snapshot
        .docChanges(SNAPSHOT_OPTIONS)
        .filter(({ type }) => type !== 'removed');
      onChange(listRecords(changes.map((change) => change.doc)));
    } else if (!snapshot.metadata.fromCache) {
      isLoaded = true;
      onLoad(listRecords(snapshot.docs), [...pagedIds, ...listIds(snapshot.docs)]);
    }
  }

  function handleError(error) {
    if (!isClosed) onError(toAppError(error));
  }

  async function readAndListen() {
    let remainingQuery = orderedQuery;
    let page;
    do {
      page = await fetchPage(remainingQuery);
      if (isClosed) return;
      if (page.length > 0) remainingQuery = query(orderedQuery, startAfter(page.at(-1)));
      pagedIds.push(...listIds(page));
      onChange(page.map(toRecord));
    } while (page.length === PAGE_SIZE);
    if (!isClosed)
      stopListening = onSnapshot(remainingQuery, SNAPSHOT_OPTIONS, handleSnapshot, handleError);
  }

  readAndListen().catch(handleError);
  return () => {
    isClosed = true;
    stopListening?.();
  };
}

/** The quote documents under users/{uid}. A write is { collectionName, record }. */
export function createQuoteBackend(firestore, auth) {
  const getReference = (uid, { collectionName, record }) =>
    doc(firestore, 'users', uid, collectionName, record.id);

  return {
    /** Resolves to the server's time in epoch milliseconds, read from a newly issued token. */
    async fetchServerTime() {
      const { claims } = await runCloudCall(() => getIdTokenResult(auth.currentUser, true));
      return Number(claims.iat) * 1000 + HALF_SECOND_MS;
    },

    /**
     * Calls onChange(records) with each page of the collection, onLoad(records, ids) with the rest
     * and every id, and afterwards onChange with changed documents. Returns the function that unsubscribes.
     */
    subscribe: (uid, collectionName, handlers) =>
      subscribeToCollection(collection(firestore, 'users', uid, collectionName), handlers),

    writeRecord: (uid, write) =>
      runCloudCall(() => setDoc(getReference(uid, write), toDocument(write.record))),

    /** Atomic: when the rules refuse one write, none is applied. */
    writeRecords: (uid, writes) =>
      runCloudCall(() => {
        const batch = writeBatch(firestore);
        writes.forEach((write) => batch.set(getReference(uid, write), toDocument(write.record)));
        return batch.commit();
      }),

    purgeRecord: (uid, write) => runCloudCall(() => deleteDoc(getReference(uid, write))),
  };
}
