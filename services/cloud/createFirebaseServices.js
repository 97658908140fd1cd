import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { createAuthService } from './createAuthService';
import { createQuoteBackend } from './createQuoteBackend';
import { CLOUD_TIMEOUT_MS, runCloudCall } from './runCloudCall';

/** The three clients share one app instance, which carries the user's token. */
export function createFirebaseClients(config, persistence, appName) {
  const app = initializeApp(config, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    // The app keeps its own copy. The default cache retains every document, and scans them for each page.
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app),
  };
}

export function createFirebaseServices({ auth, firestore, functions }) {
  const cloudFunctions = {
    /** Resolves to the callable's result. It sends the user's token when there is one. */
    async call(name, data) {
      const callable = httpsCallable(functions, name, { timeout: CLOUD_TIMEOUT_MS });
      return (await runCloudCall(() => callable(data))).data;
    },
  };
  return {
    cloudFunctions,
    auth: createAuthService(auth, cloudFunctions),
    quoteBackend: createQuoteBackend(firestore, auth),
  };
}
