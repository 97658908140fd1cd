import { useNavigation } from '@react-navigation/native';
import { ActionMenu } from '../../../components/ActionMenu';
import { formatRelativeDate } from '../../../lib/formatDate';

export function ProjectMenu({ info, hasSheets, onMakeCheckpoint, onRename, onTrash, onClose }) {
  const navigation = useNavigation();
  const createLink = (label, icon, routeName) => ({
    label,
    icon,
    onPress: () => navigation.navigate(routeName),
  });
  const sheetActions = [
    createLink('Addenda', 'git-compare-outline', 'Addenda'),
    createLink('Export markups', 'document-text-outline', 'ExportMarkups'),
    createLink('Reorder sheets', 'swap-vertical-outline', 'ReorderSheets'),
  ];
  return (
    <ActionMenu
      title={info.name}
      subtitle={
        info.lastExportedAt
          ? `Last exported ${formatRelativeDate(info.lastExportedAt)}`
          : 'Never exported'
      }
      onClose={onClose}
      actions={[
        ...(hasSheets ? sheetActions : []),
        createLink('AI assistant', 'sparkles-outline', 'Assistant'),
        { label: 'Make checkpoint', icon: 'save-outline', onPress: onMakeCheckpoint },
        createLink('Checkpoints', 'time-outline', 'Checkpoints'),
        createLink('Export portable folder', 'share-outline', 'ExportProject'),
        createLink('Deleted items', 'file-tray-outline', 'ProjectTrash'),
        { label: 'Rename', icon: 'pencil-outline', onPress: onRename },
        { label: 'Move to Trash', icon: 'trash-outline', isDestructive: true, onPress: onTrash },
      ]}
    />
  );
}
