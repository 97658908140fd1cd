import { formatNumber } from '../units/formatNumber';

/** Returns the owner's item number, or the line's own sequence number, such as "07". */
export function getLineNumber(line) {
  return line.itemNumber || String(line.order).padStart(2, '0');
}

export function getScopeName(scope) {
  return scope?.name ?? 'No scope';
}

export function getLineTitle(line) {
  return `${getLineNumber(line)} · ${line.description}`;
}

/** "1,100 LF", or a dash for a blank quantity. */
export function formatLineQuantity(quantity, unit = '') {
  return quantity === null ? '—' : `${formatNumber(quantity, { maxDecimals: 5 })} ${unit}`.trim();
}

/** Returns the scope's name, marked when it is an alternate and does not say so itself. */
export function getScopeTitle(scope) {
  return scope?.isAlternate && !/\balt/i.test(scope.name)
    ? `Alternate · ${scope.name}`
    : getScopeName(scope);
}
