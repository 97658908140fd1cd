/** Compares two JSON values, ignoring the order of keys. */
export function isJsonEqual(first, second) {
  if (first === second) return true;
  if (!first || !second || typeof first !== 'object' || typeof second !== 'object') return false;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => isJsonEqual(first[key], second[key]))
  );
}
