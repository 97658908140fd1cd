import { getReactNativePersistence } from 'firebase/auth';
import { createFirebaseClients, createFirebaseServices } from './createFirebaseServices';
import { createUnconfiguredServices } from './createUnconfiguredServices';

const FIREBASE_CONFIG = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
};

/** Returns clients whose session persists in keyValueStore, which is AsyncStorage. */
export function createPhoneClients(config, keyValueStore) {
  return createFirebaseClients(config, getReactNativePersistence(keyValueStore));
}

export function createCloudServices({ keyValueStore }) {
  if (!FIREBASE_CONFIG.apiKey || !FIREBASE_CONFIG.projectId) return createUnconfiguredServices();
  return createFirebaseServices(createPhoneClients(FIREBASE_CONFIG, keyValueStore));
}
