import { expect } from '@playwright/test';
import { createMemoryServices } from '../../../dev/fakes/createMemoryServices';
import { createQuoteStore } from '../../../store/quotes/createQuoteStore';
import { countWaitingChanges, getQuoteData } from '../../../store/quotes/selectors';
import { createClient } from './emulators';

const POLLING = { intervals: [25], timeout: 60_000 };

/**
 * A phone signed in as user: the real quote store and Firebase SDK over storage that outlasts
 * restart(). It starts offline. adaptBackend(quoteBackend) returns methods that replace the real ones.
 */
export async function createDevice(user, { clock = Date, adaptBackend = () => ({}) } = {}) {
  const { keyValueStore } = createMemoryServices();
  let client;
  let network;
  let store;

  async function startApp() {
    client = await createClient(user);
    ({ network } = createMemoryServices());
    network.setOnline(false);
    const quoteBackend = { ...client.quoteBackend, ...adaptBackend(client.quoteBackend) };
    store = createQuoteStore({ ...client, quoteBackend, keyValueStore, network, clock });
    await expect.poll(() => store.getState().isLoaded, POLLING).toBe(true);
  }

  const getData = () => getQuoteData(store.getState());
  await startApp();
  return {
    getData,
    getActions: () => store.actions,
    getVendorNames: () =>
      Object.fromEntries([...getData().vendors].map(([id, { name }]) => [id, name])),
    runCommand: (command, input) => store.actions.runCommand(command, input),
    setOnline: (isOnline) => network.setOnline(isOnline),

    async syncQueue() {
      network.setOnline(true);
      await expect
        .poll(() => [store.getState().syncStatus, countWaitingChanges(store.getState())], POLLING)
        .toEqual(['connected', 0]);
    },

    async restart() {
      network.setOnline(false);
      await store.actions.flush();
      await client.close();
      await startApp();
    },
  };
}
