import { Banner } from '../../../components/Banner';
import { useToast } from '../../../components/useToast';
import { useProjectState, useProjectStore } from '../../../contexts/useProject';
import { listActiveSummaries } from '../../../store/project/selectors';
import { isRequestInProject } from '../../../store/quotes/selectors';

/** Explains why a request has no estimate lines, and offers to open its project when the device has it. */
export function ClosedProjectBanner({ request }) {
  const summary = useProjectState(listActiveSummaries).find(({ id }) =>
    isRequestInProject(request, id),
  );
  const { openProject } = useProjectStore().actions;
  const { showError } = useToast();
  if (!summary)
    return (
      <Banner
        message={`${request.projectName} isn’t on this phone, so its lines and quantities aren’t available.`}
      />
    );
  return (
    <Banner
      message={`Open ${summary.name} to use its lines and quantities.`}
      actionLabel="Open"
      onAction={() => openProject(summary.id).catch(showError)}
    />
  );
}
