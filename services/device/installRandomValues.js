import { getRandomValues } from 'expo-crypto';

/** uuid reads crypto.getRandomValues, which Hermes lacks. */
export function installRandomValues() {
  globalThis.crypto ??= {};
  globalThis.crypto.getRandomValues ??= getRandomValues;
}
