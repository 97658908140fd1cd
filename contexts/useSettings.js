import { createSettingsStore } from '../store/settings/createSettingsStore';
import { useAppState } from './useAppStore';

export function useSetting(name) {
  return useAppState(createSettingsStore, ({ value }) => value[name]);
}

export function useUpdateSettings() {
  return useAppState(createSettingsStore, ({ update }) => update);
}
