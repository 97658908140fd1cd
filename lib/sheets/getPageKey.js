/** Returns a key for the source page of a sheet. */
export function getPageKey({ fileUri, pageIndex }) {
  return `${fileUri}#${pageIndex}`;
}
