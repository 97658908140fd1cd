import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Keys may hold letters, digits, ".", "-" and "_". get resolves to null for an absent key. */
export const secureStore = {
  get: (key) => getItemAsync(key),
  set: (key, value) => setItemAsync(key, value),
  delete: (key) => deleteItemAsync(key),
};
