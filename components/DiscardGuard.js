import { useDiscardGuard } from './useDiscardGuard';

/** useDiscardGuard, for a screen that needs no allowLeaving. */
export function DiscardGuard({ hasChanges, title, message }) {
  return useDiscardGuard(hasChanges, message, title).discardDialog;
}
