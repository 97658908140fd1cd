import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';

/** Replaces a screen whose roll plot or sheet was deleted while it was open. */
export function UnavailableScreen({ subject = 'roll plot' }) {
  const navigation = useNavigation();
  return (
    <Screen title="Roll plot">
      <EmptyState
        icon="trash-outline"
        title={`This ${subject} was deleted`}
        message="You can restore it from the project’s Trash for 30 days."
        actionLabel="Go back"
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}
