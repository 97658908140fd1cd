import { EmptyState } from '../../../components/EmptyState';

export function ReadErrorState({ onRetry }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Storage could not be read"
      message="Nothing has been changed."
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
