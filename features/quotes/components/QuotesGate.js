import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { useAppState, useAppStore } from '../../../contexts/useAppStore';
import { useProjectState } from '../../../contexts/useProject';
import { createQuoteStore } from '../../../store/quotes/createQuoteStore';
import { withCurrentNames } from '../../../store/quotes/selectors';
import { useQuoteData } from '../hooks/useQuotes';

/** Shows children once the current owner's quotes are loaded. */
export function QuotesGate({ children }) {
  const isLoaded = useAppState(createQuoteStore, (state) => state.isLoaded);
  const loadError = useAppState(createQuoteStore, (state) => state.loadError);
  const { reload } = useAppStore(createQuoteStore).actions;
  if (isLoaded) return children;
  if (!loadError) return <LoadingState message="Loading quotes" />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Can’t read your quotes"
      message="Nothing has been changed. Free some storage, then try again."
      actionLabel="Try again"
      onAction={reload}
    />
  );
}

/** Renders the screen Content with the request, which a deletion or a change of account may remove. */
export function RequestGate({ requestId, Content }) {
  const request = useQuoteData().quoteRequests.get(requestId);
  const { summaries, project } = useProjectState((state) => state);
  if (request) return <Content request={withCurrentNames(request, summaries, project)} />;
  return (
    <Screen title="Quote request">
      <QuotesGate>
        <EmptyState
          icon="pricetags-outline"
          title="This request isn’t here"
          message="It was deleted, or it belongs to an account that is signed out."
        />
      </QuotesGate>
    </Screen>
  );
}
