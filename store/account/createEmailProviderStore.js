import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { getStore } from '../getStore';
import { createSettingsStore } from '../settings/createSettingsStore';
import { createAccountStore } from './createAccountStore';

const providerSchema = z.object({
  host: z.string(),
  port: z.int(),
  username: z.string(),
  password: z.string(),
  fromName: z.string(),
  fromEmail: z.string(),
});

const getSecretKey = (uid) => `emailProvider.${uid}`;

/** Holds the signed-in user's SMTP settings from secure storage. State: { provider, isLoaded }. */
export function createEmailProviderStore(services) {
  const { secureStore } = services;
  const accountStore = getStore(services, createAccountStore);
  const settingsStore = getStore(services, createSettingsStore);
  const store = createStore(() => ({ provider: null, isLoaded: false }));
  const getUid = () => accountStore.getState().user?.uid;

  async function setProvider(uid, provider) {
    await settingsStore.getState().whenLoaded;
    if (uid !== getUid()) return;
    store.setState({ provider, isLoaded: true });
    const { value, update } = settingsStore.getState();
    const emailProviderConfigured = provider !== null;
    if (value.emailProviderConfigured !== emailProviderConfigured)
      update({ emailProviderConfigured });
  }

  /** An absent or unreadable secret counts as no provider, and the user enters it again. */
  async function readProvider(uid) {
    try {
      return providerSchema.parse(JSON.parse(await secureStore.get(getSecretKey(uid))));
    } catch {
      return null;
    }
  }

  async function loadProvider() {
    const uid = getUid();
    store.setState({ provider: null, isLoaded: false });
    await setProvider(uid, uid ? await readProvider(uid) : null);
  }

  accountStore.subscribe((state, previous) => {
    if (!previous.isLoaded || state.user?.uid !== previous.user?.uid) loadProvider();
  });
  if (accountStore.getState().isLoaded) loadProvider();

  const actions = {
    async saveProvider(provider) {
      const uid = getUid();
      await secureStore.set(getSecretKey(uid), JSON.stringify(provider));
      await setProvider(uid, provider);
    },
    async removeProvider(uid = getUid()) {
      await secureStore.delete(getSecretKey(uid));
      await setProvider(uid, null);
    },
  };
  return { ...store, actions };
}
