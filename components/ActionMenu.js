import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';

/**
 * actions is [{ label, icon, description?, isDestructive?, isDisabled?, onPress }]; falsy entries
 * are skipped. onClose runs before the chosen action's onPress.
 */
export function ActionMenu({ title, subtitle, actions, onClose }) {
  return (
    <BottomSheet title={title} subtitle={subtitle} isFlush onClose={onClose}>
      {actions.filter(Boolean).map((action) => (
        <ListRow
          key={action.label}
          icon={action.icon}
          title={action.label}
          subtitle={action.description}
          color={action.isDestructive ? 'danger' : 'text'}
          isDisabled={action.isDisabled}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
