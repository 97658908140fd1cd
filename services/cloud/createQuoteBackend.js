import { getIdTokenResult } from 'firebase/auth';
import { collection, deleteDoc, doc, onSnapshot, setDoc, writeBatch } from 'firebase/firestore';
import { runCloudCall, toAppError } from './runCloudCall';

const SNAPSHOT_OPTIONS = { includeMetadataChanges: true };
/** A token's issue time is truncated to the second. */
const HALF_SECOND_MS = 500;

/** Leaves out this client's unacknowledged writes, which Firestore includes in snapshots. */
function listAcknowledgedRecords(documents) {
  return documents
    .filter(({ metadata }) => !metadata.hasPendingWrites)
    .map((snapshot) => snapshot.data());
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
     * Calls onLoad(records, ids) with the server's whole collection, and afterwards
     * onChange(records) with changed documents. Returns the function that unsubscribes.
     */
    subscribe(uid, collectionName, { onLoad, onChange, onError }) {
      let isLoaded = false;
      function handleSnapshot(snapshot) {
        if (isLoaded) {
          const changes = snapshot
            .docChanges(SNAPSHOT_OPTIONS)
            .filter(({ type }) => type !== 'removed');
          onChange(listAcknowledgedRecords(changes.map((change) => change.doc)));
        } else if (!snapshot.metadata.fromCache) {
          isLoaded = true;
          onLoad(
            listAcknowledgedRecords(snapshot.docs),
            snapshot.docs.map(({ id }) => id),
          );
        }
      }
      return onSnapshot(
        collection(firestore, 'users', uid, collectionName),
        SNAPSHOT_OPTIONS,
        handleSnapshot,
        (error) => onError(toAppError(error)),
      );
    },

    writeRecord: (uid, write) => runCloudCall(() => setDoc(getReference(uid, write), write.record)),

    /** Atomic: when the rules refuse one write, none is applied. */
    writeRecords: (uid, writes) =>
      runCloudCall(() => {
        const batch = writeBatch(firestore);
        writes.forEach((write) => batch.set(getReference(uid, write), write.record));
        return batch.commit();
      }),

    purgeRecord: (uid, write) => runCloudCall(() => deleteDoc(getReference(uid, write))),
  };
}
