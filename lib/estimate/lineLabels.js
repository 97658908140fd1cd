/** Returns the owner's item number, or the line's own sequence number, such as "07". */
export function getLineNumber(line) {
  return line.itemNumber || String(line.order).padStart(2, '0');
}

export function getScopeName(scope) {
  return scope?.name ?? 'No scope';
}
