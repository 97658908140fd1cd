const storesByServices = new WeakMap();

/** Returns the one store that createStore(services) builds for these services. */
export function getStore(services, createStore) {
  if (!storesByServices.has(services)) storesByServices.set(services, new Map());
  const stores = storesByServices.get(services);
  if (!stores.has(createStore)) stores.set(createStore, createStore(services));
  return stores.get(createStore);
}
