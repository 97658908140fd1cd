import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';

export function NoRevisionScreen() {
  const navigation = useNavigation();
  return (
    <Screen title="Compare revisions">
      <EmptyState
        icon="git-compare-outline"
        title="Nothing to compare"
        message="This sheet has no earlier revision in the project."
        actionLabel="Go back"
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}
