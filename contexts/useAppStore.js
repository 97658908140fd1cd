import { useStore } from 'zustand';
import { getStore } from '../store/getStore';
import { useServices } from './ServicesContext';

/** Returns the app's one instance of the zustand store that createStore(services) builds. */
export function useAppStore(createStore) {
  return getStore(useServices(), createStore);
}

/** Subscribes to selector(state). The selector must return a primitive or a stable reference. */
export function useAppState(createStore, selector) {
  return useStore(useAppStore(createStore), selector);
}
