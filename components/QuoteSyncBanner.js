import { useAppState, useAppStore } from '../contexts/useAppStore';
import { describeSync } from '../lib/quotes/describeSync';
import { createAccountStore } from '../store/account/createAccountStore';
import { createQuoteStore } from '../store/quotes/createQuoteStore';
import { countWaitingChanges, getQuoteData } from '../store/quotes/selectors';
import { Banner } from './Banner';

const ROUTINE_TONES = ['success', 'info'];

/** Shows a failed save or a sync problem. With showsProgress it also shows a sync that is going well. */
export function QuoteSyncBanner({ showsProgress, isInset }) {
  const state = useAppState(createQuoteStore, (current) => current);
  const { flush, retrySync } = useAppStore(createQuoteStore).actions;
  const user = useAppState(createAccountStore, (account) => account.user);
  if (state.saveError) {
    return (
      <Banner
        isInset={isInset}
        tone="danger"
        message="Your latest quote changes aren’t saved. Free some storage."
        actionLabel="Retry"
        onAction={flush}
      />
    );
  }
  const { message, tone, canRetry } = describeSync(
    state.syncStatus,
    countWaitingChanges(state),
    getQuoteData(state).refusedIds.size,
  );
  if (!user || (!showsProgress && ROUTINE_TONES.includes(tone))) return null;
  return (
    <Banner
      isInset={isInset}
      tone={tone}
      message={message}
      actionLabel={canRetry ? 'Retry' : undefined}
      onAction={retrySync}
    />
  );
}
