import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/EmptyState';

export function NoSheetsState({ rollPlotId }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="albums-outline"
      title="No sheets to show"
      message="This roll plot’s sheets were removed or deleted. Add sheets, or restore them from Trash."
      actionLabel="Add sheets"
      onAction={() => navigation.navigate('RollPlotPickSheets', { rollPlotId })}
    />
  );
}
