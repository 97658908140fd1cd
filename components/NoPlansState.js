import { useNavigation } from '@react-navigation/native';
import { EmptyState } from './EmptyState';

/** The empty state of a screen that needs sheets. Its action opens the project's home screen. */
export function NoPlansState({ title = 'No plans yet', message }) {
  const navigation = useNavigation();
  const openProjectHome = () =>
    navigation.navigate(
      'Tabs',
      { screen: 'ProjectsTab', params: { screen: 'ProjectHome', pop: true } },
      { pop: true },
    );
  return (
    <EmptyState
      icon="documents-outline"
      title={title}
      message={message}
      actionLabel="Go to the plans"
      onAction={openProjectHome}
    />
  );
}
