import { createFakeCloudServices } from '../../dev/cloud/createFakeCloudServices';
import { TEST_LOGIN } from '../../dev/cloud/settings';
import { createMemoryServices } from '../../dev/fakes/createMemoryServices';
import { getStore } from '../../store/getStore';
import { createQuoteStore } from '../../store/quotes/createQuoteStore';
import { countWaitingChanges, getQuoteData, listVendors } from '../../store/quotes/selectors';

/** Resolves once predicate(state) holds for a zustand store. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const resolveIfMet = () => predicate(store.getState()) && resolve();
    store.subscribe(resolveIfMet);
    resolveIfMet();
  });
}

/** Resolves to a loaded quote store on fakes, with shortcuts. overrides replaces services. */
export async function createQuoteServices(overrides) {
  const services = { ...createMemoryServices(), ...createFakeCloudServices(), ...overrides };
  const store = getStore(services, createQuoteStore);
  const waitForLoad = () => waitForState(store, (state) => state.isLoaded);
  const getData = () => getQuoteData(store.getState());
  await waitForLoad();
  return {
    services,
    store,
    getData,
    runCommand: store.actions.runCommand,
    listVendorNames: () => listVendors(getData()).map(({ name }) => name),
    signIn: (email) => services.auth.signIn(email, TEST_LOGIN.password).then(waitForLoad),
    signOut: () => services.auth.signOut().then(waitForLoad),
    waitForSync: () =>
      waitForState(
        store,
        ({ syncStatus }) =>
          syncStatus === 'connected' && countWaitingChanges(store.getState()) === 0,
      ),
  };
}
