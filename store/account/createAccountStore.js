import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { withNullDefault } from '../fields';
import { createDocumentStore } from '../persistence/createDocumentStore';

const lastSessionSchema = z.object({
  user: withNullDefault(z.object({ uid: z.string(), email: z.string().nullable() })),
});

/**
 * State: { user, isLoaded, isSessionRestored }. Firebase contacts its server before it restores a
 * session, which is slow on a weak signal, so the last known user applies until isSessionRestored.
 */
export function createAccountStore({ auth, keyValueStore }) {
  const lastSession = createDocumentStore(keyValueStore, 'account', lastSessionSchema);
  const store = createStore(() => ({ user: null, isLoaded: false, isSessionRestored: false }));

  function subscribeToAuth() {
    store.setState({ user: lastSession.getState().value.user, isLoaded: true });
    auth.subscribe((user) => {
      store.setState({ user, isSessionRestored: true });
      lastSession.getState().update({ user });
    });
  }

  lastSession.getState().whenLoaded.then(subscribeToAuth, subscribeToAuth);
  return store;
}
