import NetInfo from '@react-native-community/netinfo';

/** Has the shape that useSyncExternalStore takes. An unknown state counts as online. */
export function createNetwork() {
  // The default reachability check would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const listeners = new Set();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    isOnline = isConnected !== false;
    listeners.forEach((listener) => listener());
  });
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
