import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';

export function MissingLineScreen() {
  return (
    <Screen title="Estimate line">
      <EmptyState
        icon="trash-outline"
        title="This line was deleted"
        message="You can restore it from the project’s Trash."
      />
    </Screen>
  );
}
