import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ConfirmDialog } from './Dialog';

/**
 * Asks before a screen with unsaved input closes. Render discardDialog, and call allowLeaving()
 * before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedInput, message, title = 'Discard changes?') {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
    discardDialog: pendingAction && (
      <ConfirmDialog
        title={title}
        message={message}
        confirmLabel="Discard"
        isDestructive
        onConfirm={() => navigation.dispatch(pendingAction)}
        onClose={() => setPendingAction(null)}
      />
    ),
  };
}
