import { useNavigation } from '@react-navigation/native';
import { ActionMenu } from '../../../components/ActionMenu';

/** onImport receives 'documents' or 'photos'. */
export function ImportMenu({ hasSheets, onImport, onClose }) {
  const navigation = useNavigation();
  return (
    <ActionMenu
      title="Import"
      onClose={onClose}
      actions={[
        {
          label: 'PDF or image files',
          icon: 'document-outline',
          onPress: () => onImport('documents'),
        },
        { label: 'Photo library', icon: 'images-outline', onPress: () => onImport('photos') },
        hasSheets && {
          label: 'Addendum',
          description: 'Revised sheets that replace current ones',
          icon: 'git-compare-outline',
          onPress: () => navigation.navigate('Addenda'),
        },
      ]}
    />
  );
}
