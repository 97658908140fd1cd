/** Like lists.flat(), which copies item by item and is many times slower without a JIT. */
export function concatLists(lists) {
  return [].concat(...lists);
}
