import { updateLineItem } from '../estimate/commands';

/** A project command. */
export function moveLinesToScope(draft, { lineItemIds, scopeCode }) {
  for (const lineItemId of lineItemIds)
    updateLineItem(draft, { lineItemId, changes: { scopeCode } });
}
