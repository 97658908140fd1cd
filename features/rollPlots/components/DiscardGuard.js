import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../../../components/Dialog';

/** Asks before the screen closes while hasChanges is true. */
export function DiscardGuard({ hasChanges, title, message }) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));
  if (!pendingAction) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={title}
      message={message}
      confirmLabel="Discard"
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
