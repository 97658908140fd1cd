import { ProgressDialog } from '../../../components/Progress';
import { usePlanImport } from '../../../components/usePlanImport';
import { useTask } from '../../../components/useTask';
import { useServices } from '../../../contexts/ServicesContext';
import { readPendingPages, storePendingFile } from '../../../store/revisions/addendumTasks';

/**
 * importPages() picks files, stores their pages as pending and reads their sheet numbers.
 * readPages() resumes the reading. Render importDialog.
 */
export function useAddendumImport() {
  const services = useServices();
  const { progress, runTask } = useTask();
  const { importPlans, importDialog } = usePlanImport((file) => storePendingFile(services, file));
  const readPages = () =>
    runTask('Reading sheet numbers', (task) => readPendingPages(services, task));

  /** Resolves to true when at least one file was stored. */
  async function importPages() {
    const fileKeys = await importPlans('documents');
    if (fileKeys.length > 0) await readPages();
    return fileKeys.length > 0;
  }

  return {
    importPages,
    readPages,
    importDialog: progress ? <ProgressDialog {...progress} /> : importDialog,
  };
}
