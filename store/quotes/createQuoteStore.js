import { createStore } from 'zustand/vanilla';
import { AppError } from '../../lib/AppError';
import { createAccountStore } from '../account/createAccountStore';
import { getStore } from '../getStore';
import { listEntriesInState } from './cacheEntries';
import { createQuoteCache } from './createQuoteCache';
import { getQuoteData } from './selectors';
import { startQuoteSync } from './startQuoteSync';

/** Owns the quotes that are made without an account. */
const LOCAL_OWNER_ID = 'local';
const EMPTY_STATE = {
  isLoaded: false,
  loadError: null,
  entries: {},
  displayedEntries: {},
  saveError: null,
  syncStatus: 'off',
};

/**
 * Shows the current owner's vendors, requests and replies, and syncs them while signed in. Each
 * owner has its own cache, which outlasts a sign-out. syncStatus is 'off' or startQuoteSync's status.
 */
export function createQuoteStore(services) {
  const { keyValueStore, network, quoteBackend, clock = Date } = services;
  const accountStore = getStore(services, createAccountStore);
  const store = createStore(() => EMPTY_STATE);
  const cachesByOwnerId = new Map();
  let activeCache = null;
  let unsubscribeFromCache = null;
  let stopSync = null;
  let lastSwitch = Promise.resolve();

  const getOwnerId = () => accountStore.getState().user?.uid ?? LOCAL_OWNER_ID;

  async function loadCache(ownerId) {
    if (!cachesByOwnerId.has(ownerId)) {
      const cache = createQuoteCache(keyValueStore, ownerId, clock);
      await cache.whenLoaded;
      cachesByOwnerId.set(ownerId, cache);
    }
    return cachesByOwnerId.get(ownerId);
  }

  /** The local entries are removed only once the account's copy is stored. */
  async function adoptLocalEntries(cache) {
    const localCache = await loadCache(LOCAL_OWNER_ID);
    const localEntries = localCache.getEntries();
    cache.updateEntries(
      Object.values(localEntries).filter(({ record }) => !cache.getEntries()[record.id]),
    );
    if (await cache.flush()) localCache.updateEntries([], Object.keys(localEntries));
  }

  function pauseSync() {
    stopSync?.();
    stopSync = null;
    store.setState({ syncStatus: 'off' });
  }

  function restartSync() {
    pauseSync();
    const { user, isSessionRestored } = accountStore.getState();
    if (!activeCache || !user || !isSessionRestored) return;
    stopSync = startQuoteSync({
      cache: activeCache,
      uid: user.uid,
      quoteBackend,
      network,
      clock,
      onStatus: (syncStatus) => store.setState({ syncStatus }),
    });
  }

  async function activateOwner(ownerId) {
    const cache = await loadCache(ownerId);
    if (ownerId !== LOCAL_OWNER_ID) await adoptLocalEntries(cache);
    if (ownerId !== getOwnerId() || activeCache) return;
    activeCache = cache;
    unsubscribeFromCache = cache.subscribe(() => store.setState(cache.getState()));
    store.setState({ ...cache.getState(), isLoaded: true });
    restartSync();
  }

  /** Hides the previous owner's data at once, and then loads the current owner's. */
  function switchOwner() {
    pauseSync();
    unsubscribeFromCache?.();
    activeCache = null;
    store.setState(EMPTY_STATE);
    lastSwitch = lastSwitch
      .then(() => activateOwner(getOwnerId()))
      .catch((loadError) => store.setState({ loadError }));
  }

  accountStore.subscribe((state, previous) => {
    if (!previous.isLoaded || state.user?.uid !== previous.user?.uid) switchOwner();
    else if (state.isSessionRestored !== previous.isSessionRestored) restartSync();
  });
  if (accountStore.getState().isLoaded) switchOwner();

  /** Applies the writes that command(quoteData, input) returns. Returns their record ids, and undo(). */
  function runCommand(command, input) {
    const cache = activeCache;
    if (!cache)
      throw new AppError('quotesNotLoaded', `${command.name} ran before the cache loaded`);
    const writes = command(getQuoteData(cache.getState()), input);
    const inverseWrites = writes.map(
      ({ collectionName, record: { id } }) =>
        cache.getEntries()[id] ?? { collectionName, record: { id, isDeleted: true } },
    );
    cache.applyWrites(writes);
    return {
      ids: writes.map(({ record }) => record.id),
      undo: () => cache.applyWrites(inverseWrites),
    };
  }

  const actions = {
    runCommand,
    reload: switchOwner,
    flush: async () => (await activeCache?.flush()) ?? true,

    /** Reconnects, and writes the refused records again with a newly measured clock. */
    retrySync() {
      pauseSync();
      activeCache?.updateEntries(
        listEntriesInState(activeCache.getEntries(), 'refused').map((entry) => ({
          ...entry,
          syncState: 'edited',
        })),
      );
      restartSync();
    },

    async runWithoutSync(operation) {
      pauseSync();
      try {
        return await operation();
      } finally {
        restartSync();
      }
    },

    async clearOwnerCache(ownerId) {
      const cache = await loadCache(ownerId);
      cache.updateEntries([], Object.keys(cache.getEntries()));
      await cache.flush();
    },
  };
  return { ...store, actions };
}
