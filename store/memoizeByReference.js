import { hasSameItems } from '../lib/hasSameItems';

/**
 * Memoizes compute on the identity of its arguments; the first must be an object. Project state is
 * immutable, so a selector built on this returns a stable reference until an input changes.
 * Never pass an immer draft: use readSnapshot(draft). Never pass the result straight to
 * Array.map, whose index and array would become part of the key.
 */
export function memoizeByReference(compute) {
  const entriesByFirstArgument = new WeakMap();
  return (...args) => {
    const entry = entriesByFirstArgument.get(args[0]);
    if (entry && hasSameItems(entry.args, args)) return entry.result;
    const result = compute(...args);
    entriesByFirstArgument.set(args[0], { args, result });
    return result;
  };
}
