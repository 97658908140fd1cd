import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';

export function MissingLineScreen() {
  const navigation = useNavigation();
  return (
    <Screen title="Estimate line">
      <EmptyState
        icon="trash-outline"
        title="This line was deleted"
        message="You can restore it from the project’s Trash."
        actionLabel="Go back"
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}
