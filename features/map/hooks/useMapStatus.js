import { useSyncExternalStore } from 'react';
import { useServices } from '../../../contexts/ServicesContext';

/** Returns 'ready', 'offline' or 'notConfigured'. */
export function useMapStatus() {
  const { MapView, network } = useServices();
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  if (!MapView) return 'notConfigured';
  return isOnline ? 'ready' : 'offline';
}
