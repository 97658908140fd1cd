import { useAppState } from '../contexts/useAppStore';
import { useProjectState, useProjectStore } from '../contexts/useProject';
import { createSettingsStore } from '../store/settings/createSettingsStore';
import { Banner } from './Banner';

/** Stays on every screen while a save is failing. */
export function SaveErrorBanner() {
  const projectError = useProjectState((state) => state.saveError);
  const settingsError = useAppState(createSettingsStore, (state) => state.saveError);
  const flushSettings = useAppState(createSettingsStore, (state) => state.flush);
  const flushProject = useProjectStore().actions.flush;
  if (!projectError && !settingsError) return null;
  return (
    <Banner
      tone="danger"
      message="Your latest changes are not saved. The phone may be out of storage. Keep the app open and free some space."
      actionLabel="Retry"
      onAction={() => Promise.all([flushProject(), flushSettings()])}
    />
  );
}
