import { createStore } from 'zustand/vanilla';
import { assertSupportedVersion, SCHEMA_VERSION } from '../migrations/schemaVersion';
import { parseRecord } from '../records';
import { createSaver } from './createSaver';

/**
 * Creates a store for one small versioned document under key, such as the settings. Every field
 * of schema needs a default. State: { value, isLoaded, saveError, whenLoaded, update, flush }.
 */
export function createDocumentStore(keyValueStore, key, schema) {
  let savedValue = schema.parse({});
  let unreadableText = null;

  const saver = createSaver({
    hasChanges: () => store.getState().value !== savedValue,
    async save() {
      const { value } = store.getState();
      if (unreadableText !== null) await keyValueStore.setItem(`${key}.unreadable`, unreadableText);
      await keyValueStore.setItem(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, value }));
      savedValue = value;
      unreadableText = null;
    },
    onSettled: (saveError) => store.setState({ saveError }),
  });

  async function loadDocument() {
    const text = await keyValueStore.getItem(key);
    try {
      if (text !== null) {
        const stored = JSON.parse(text);
        assertSupportedVersion(stored.schemaVersion);
        savedValue = schema.parse(stored.value);
      }
    } catch {
      // The defaults apply, and the next save first copies this text to its own key.
      unreadableText = text;
    }
    store.setState({ value: savedValue, isLoaded: true });
  }

  const store = createStore((set, get) => ({
    value: savedValue,
    isLoaded: false,
    saveError: null,
    whenLoaded: loadDocument(),
    flush: saver.flush,
    /** Merges changes into value. Call it only after whenLoaded resolves. */
    update(changes) {
      set({ value: parseRecord(schema, { ...get().value, ...changes }) });
      saver.flush();
    },
  }));
  return store;
}
