/** Returns a Map from getKey(item) to the items that have that key, in first-seen order. */
export function groupBy(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (itemsByKey.has(key)) itemsByKey.get(key).push(item);
    else itemsByKey.set(key, [item]);
  }
  return itemsByKey;
}
