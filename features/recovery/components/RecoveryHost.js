import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useToast } from '../../../components/useToast';
import { useServices } from '../../../contexts/ServicesContext';
import { useProject } from '../../../contexts/useProject';
import { startAutomaticCheckpoints } from '../../../store/checkpoints/startAutomaticCheckpoints';
import { resumeCleanups } from '../../../store/trash/cleanup';
import { purgeExpiredItems } from '../../../store/trash/purgeExpiredItems';

/** Housekeeping that fails loses nothing, and runs again at the next launch. */
function ignoreFailure(promise) {
  promise.catch(() => {});
}

/** Runs automatic checkpoints, interrupted cleanups and Trash expiry for the app's lifetime. */
export function RecoveryHost() {
  const services = useServices();
  const projectId = useProject((project) => project.info.id);
  const { showToast } = useToast();
  const reportFailure = useEffectEvent(() =>
    showToast('The automatic checkpoint was not saved. The phone may be out of storage.'),
  );

  useEffect(() => {
    ignoreFailure(resumeCleanups(services));
    return startAutomaticCheckpoints(services, () => reportFailure());
  }, [services]);

  useEffect(() => {
    ignoreFailure(purgeExpiredItems(services));
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') ignoreFailure(purgeExpiredItems(services));
    });
    return () => subscription.remove();
  }, [services, projectId]);

  return null;
}
