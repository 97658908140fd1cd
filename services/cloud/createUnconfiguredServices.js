import { AppError } from '../../lib/AppError';

/** The cloud services of a build without Firebase settings. Nobody signs in, so quotes stay local. */
export function createUnconfiguredServices() {
  return {
    cloudFunctions: {
      call: (name) =>
        Promise.reject(
          new AppError('cloudNotConfigured', `${name} needs the EXPO_PUBLIC_FIREBASE_* settings`),
        ),
    },
    auth: {
      isConfigured: false,
      subscribe(listener) {
        listener(null);
        return () => {};
      },
    },
    quoteBackend: null,
  };
}
