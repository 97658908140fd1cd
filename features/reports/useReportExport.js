import { commitPendingFields } from '../../components/useAutosaveText';
import { useTask } from '../../components/useTask';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../contexts/useAppStore';
import { useProjectStore } from '../../contexts/useProject';
import { assertNotCancelled } from '../../lib/cancellation';
import { renderReportCsv } from '../../lib/reports/renderReportCsv';
import { renderReportHtml } from '../../lib/reports/renderReportHtml';
import { yieldToEventLoop } from '../../lib/yieldToEventLoop';
import { saveEstimateSnapshot } from '../../store/estimate/snapshotCommands';
import { buildProjectReport } from '../../store/reports/selectors';
import { createSettingsStore } from '../../store/settings/createSettingsStore';

/** Returns exportReport(kind, format), with format 'PDF' or 'CSV', and the progress of the export. */
export function useReportExport() {
  const { sharing } = useServices();
  const projectStore = useProjectStore();
  const settingsStore = useAppStore(createSettingsStore);
  const { progress, runTask } = useTask();

  async function shareReport(kind, format, signal) {
    await yieldToEventLoop();
    const report = buildProjectReport(
      projectStore.getState().project,
      kind,
      settingsStore.getState().value,
    );
    await yieldToEventLoop();
    const text = format === 'PDF' ? renderReportHtml(report) : renderReportCsv(report);
    await yieldToEventLoop();
    assertNotCancelled(signal);

    // The snapshot comes first, because the system may end the app while the share sheet is open.
    projectStore.actions.runCommand(
      saveEstimateSnapshot,
      { reason: 'export', name: `${report.title} ${format}` },
      { isUndoable: false },
    );
    const fileName = `${report.title} - ${report.projectName}.${format.toLowerCase()}`;
    if (format === 'PDF') await sharing.shareHtmlAsPdf({ fileName, html: text });
    else await sharing.shareFile({ fileName, mimeType: 'text/csv', content: { text } });
  }

  function exportReport(kind, format) {
    commitPendingFields();
    runTask(`Preparing the ${format}`, ({ signal }) => shareReport(kind, format, signal));
  }

  return { exportReport, progress };
}
