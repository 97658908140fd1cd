import { createStore } from 'zustand/vanilla';
import { yieldToEventLoop } from '../../lib/yieldToEventLoop';
import { assertSupportedVersion, SCHEMA_VERSION } from '../migrations/schemaVersion';
import { createSaver } from '../persistence/createSaver';
import { createEditedEntry, isAcknowledgement } from './cacheEntries';
import { cacheEntrySchema } from './schema';

const READ_BATCH_SIZE = 200;

/** Returns null for unreadable text, which stays in storage. */
function parseStoredEntry(text) {
  try {
    const { schemaVersion, entry } = JSON.parse(text);
    assertSupportedVersion(schemaVersion);
    return cacheEntrySchema.parse(entry);
  } catch {
    return null;
  }
}

/**
 * One owner's offline copy and write queue. Each entry is one stored value, so a record and its
 * queue state are written atomically. Edit only after whenLoaded.
 * State: { entries, displayedEntries, saveError }. displayedEntries keeps its identity across
 * acknowledgements, so that replaying a long queue does not rebuild the lists on screen.
 */
export function createQuoteCache(keyValueStore, ownerId, clock) {
  const keyPrefix = `quotes/${ownerId}/`;
  let savedEntries = {};
  const store = createStore(() => ({
    entries: savedEntries,
    displayedEntries: savedEntries,
    saveError: null,
  }));
  const getEntries = () => store.getState().entries;

  const { flush } = createSaver({
    hasChanges: () => getEntries() !== savedEntries,
    async save() {
      const entries = getEntries();
      const changedIds = Object.keys(entries).filter((id) => entries[id] !== savedEntries[id]);
      const removedIds = Object.keys(savedEntries).filter((id) => !entries[id]);
      if (changedIds.length > 0)
        await keyValueStore.multiSet(
          changedIds.map((id) => [
            keyPrefix + id,
            JSON.stringify({ schemaVersion: SCHEMA_VERSION, entry: entries[id] }),
          ]),
        );
      if (removedIds.length > 0)
        await keyValueStore.multiRemove(removedIds.map((id) => keyPrefix + id));
      savedEntries = entries;
    },
    onSettled(saveError) {
      if (saveError !== store.getState().saveError) store.setState({ saveError });
    },
  });

  async function loadEntries() {
    const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const entries = {};
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      if (start > 0) await yieldToEventLoop();
      for (const [, text] of await keyValueStore.multiGet(
        keys.slice(start, start + READ_BATCH_SIZE),
      )) {
        const entry = parseStoredEntry(text);
        if (entry) entries[entry.record.id] = entry;
      }
    }
    savedEntries = entries;
    store.setState({ entries, displayedEntries: entries });
  }

  function updateEntries(changedEntries, removedIds = []) {
    if (changedEntries.length + removedIds.length === 0) return;
    const entries = { ...getEntries() };
    const isDisplayUnchanged =
      removedIds.length === 0 &&
      changedEntries.every((entry) => isAcknowledgement(entry, entries[entry.record.id]));
    for (const entry of changedEntries) entries[entry.record.id] = entry;
    for (const id of removedIds) delete entries[id];
    store.setState(isDisplayUnchanged ? { entries } : { entries, displayedEntries: entries });
    flush();
  }

  /** Applies all of writes, or throws and applies none. */
  function applyWrites(writes) {
    updateEntries(writes.map((write) => createEditedEntry(getEntries(), write, clock.now())));
  }

  return { ...store, whenLoaded: loadEntries(), getEntries, updateEntries, applyWrites, flush };
}
