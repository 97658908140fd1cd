import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { withNullDefault } from '../fields';
import { getStore } from '../getStore';
import { createDocumentStore } from '../persistence/createDocumentStore';
import { createSettingsStore } from '../settings/createSettingsStore';

const TOKEN_KEY = 'assistant.pairingToken';
const PROVIDER_KEY_REF = 'assistant.providerKey';

const documentSchema = z.object({
  companionAddress: withNullDefault(z.string()),
  provider: withNullDefault(z.object({ address: z.string(), model: z.string() })),
});

/**
 * Holds the pairing and the provider. The token and the key are in secure storage, and never in
 * the state. client is null while unpaired. status is 'off', 'connecting' or 'connected', and error
 * says why a paired companion is off.
 */
export function createConnectionStore(services) {
  const { keyValueStore, secureStore, createCompanionClient } = services;
  const documentStore = createDocumentStore(keyValueStore, 'assistant', documentSchema);
  const settingsStore = getStore(services, createSettingsStore);
  const store = createStore(() => ({
    ...documentStore.getState().value,
    isLoaded: false,
    client: null,
    status: 'off',
    error: null,
  }));

  function saveFields(changes) {
    documentStore.getState().update(changes);
    store.setState(changes);
  }

  async function loadConnection() {
    await documentStore.getState().whenLoaded;
    const { value } = documentStore.getState();
    store.setState(value);
    // A backup restored to another phone has the address without the token.
    const token = value.companionAddress && (await secureStore.get(TOKEN_KEY));
    if (token)
      store.setState({
        client: createCompanionClient({ address: value.companionAddress, token }),
        status: 'connecting',
      });
  }

  const actions = {
    /** Stores nothing unless the companion accepts token. */
    async pairCompanion({ address, token }) {
      const client = createCompanionClient({ address, token });
      await client.checkConnection();
      await secureStore.set(TOKEN_KEY, token);
      saveFields({ companionAddress: address });
      store.setState({ client, status: 'connected', error: null });
    },

    async unpairCompanion() {
      saveFields({ companionAddress: null });
      store.setState({ client: null, status: 'off', error: null });
      await secureStore.delete(TOKEN_KEY);
    },

    /** An empty key keeps the stored one, unless address differs: a key never follows a new address. */
    async saveProvider({ address, model, key }) {
      if (!key && address !== store.getState().provider?.address) await actions.removeProvider();
      if (key) {
        await secureStore.set(PROVIDER_KEY_REF, key);
        settingsStore.getState().update({ aiKeyRef: PROVIDER_KEY_REF });
      }
      saveFields({ provider: { address, model } });
    },

    async removeProvider() {
      await secureStore.delete(PROVIDER_KEY_REF);
      settingsStore.getState().update({ aiKeyRef: null });
      saveFields({ provider: null });
    },

    async readProviderKey() {
      const { aiKeyRef } = settingsStore.getState().value;
      return (aiKeyRef && (await secureStore.get(aiKeyRef))) ?? '';
    },
  };

  // Unreadable storage leaves the assistant off, and pairing again repairs it.
  const whenLoaded = loadConnection()
    .catch((error) => store.setState({ error }))
    .then(() => store.setState({ isLoaded: true }));
  return { ...store, actions, whenLoaded };
}
