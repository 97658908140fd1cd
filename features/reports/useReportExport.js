import { commitPendingFields } from '../../components/useAutosaveText';
import { useTask } from '../../components/useTask';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../contexts/useAppStore';
import { useProjectStore } from '../../contexts/useProject';
import { renderReportCsvInSteps } from '../../lib/reports/renderReportCsv';
import { renderReportHtmlInSteps } from '../../lib/reports/renderReportHtml';
import { runInSlices } from '../../lib/steps';
import { saveEstimateSnapshotInSteps } from '../../store/estimate/snapshotCommands';
import { buildProjectReportInSteps } from '../../store/reports/selectors';
import { createSettingsStore } from '../../store/settings/createSettingsStore';

/** Returns exportReport(kind, format), with format 'PDF' or 'CSV', and the progress of the export. */
export function useReportExport() {
  const { sharing } = useServices();
  const projectStore = useProjectStore();
  const settingsStore = useAppStore(createSettingsStore);
  const { progress, runTask } = useTask();

  async function shareReport(kind, format, signal) {
    const { project } = projectStore.getState();
    const settings = settingsStore.getState().value;
    const report = await runInSlices(buildProjectReportInSteps(project, kind, settings), signal);
    const renderInSteps = format === 'PDF' ? renderReportHtmlInSteps : renderReportCsvInSteps;
    const text = await runInSlices(renderInSteps(report), signal);

    // The snapshot comes first, because the system may end the app while the share sheet is open.
    await projectStore.actions.runCommandInSlices(
      saveEstimateSnapshotInSteps,
      { reason: 'export', name: `${report.title} ${format}` },
      { isUndoable: false, signal },
    );
    const fileName = `${report.title} - ${report.projectName}.${format.toLowerCase()}`;
    if (format === 'PDF') await sharing.shareHtmlAsPdf({ fileName, html: text });
    else await sharing.shareFile({ fileName, mimeType: 'text/csv', content: { text } });
  }

  function exportReport(kind, format) {
    if (!commitPendingFields()) return;
    runTask(`Preparing the ${format}`, ({ signal }) => shareReport(kind, format, signal));
  }

  return { exportReport, progress };
}
