import { Banner } from '../../../components/Banner';
import { useAppState, useAppStore } from '../../../contexts/useAppStore';
import { createCodebookStore } from '../../../store/codebook/createCodebookStore';

export function CodebookBanners() {
  const { saveError, isDamaged } = useAppState(createCodebookStore, (state) => state);
  const { dismissDamage, flush } = useAppStore(createCodebookStore).actions;
  return (
    <>
      {saveError && (
        <Banner
          tone="danger"
          message="Your latest codebook changes are not saved. Keep the app open and free some storage."
          actionLabel="Retry"
          onAction={flush}
        />
      )}
      {isDamaged && (
        <Banner
          tone="warning"
          message="Part of the saved codebook is damaged, so some rates are missing. Import your last export to bring them back."
          actionLabel="Dismiss"
          onAction={dismissDamage}
        />
      )}
    </>
  );
}
