import { useNavigation } from '@react-navigation/native';
import { ActionMenu } from '../../../components/ActionMenu';
import { useCommands } from '../../../components/useCommands';
import {
  deleteLineItems,
  duplicateLineItem,
  markLinesReviewed,
} from '../../../store/estimate/commands';

export function LineMenu({ line, onDeleted, onClose }) {
  const navigation = useNavigation();
  const { tryCommand } = useCommands();

  function duplicateLine() {
    const { isApplied, result } = tryCommand(
      duplicateLineItem,
      { lineItemId: line.id },
      'Line duplicated',
    );
    if (isApplied) navigation.navigate('LineEditor', { lineItemId: result });
  }

  function deleteLine() {
    if (tryCommand(deleteLineItems, { lineItemIds: [line.id] }, 'Line deleted').isApplied)
      onDeleted?.();
  }

  return (
    <ActionMenu
      title={line.description}
      onClose={onClose}
      actions={[
        line.needsReview && {
          label: 'Mark reviewed',
          icon: 'checkmark-circle-outline',
          onPress: () => tryCommand(markLinesReviewed, { lineItemIds: [line.id] }),
        },
        { label: 'Duplicate line', icon: 'copy-outline', onPress: duplicateLine },
        { label: 'Delete line', icon: 'trash-outline', isDestructive: true, onPress: deleteLine },
      ]}
    />
  );
}
