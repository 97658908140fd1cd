import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressDialog } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { useTask } from '../../../components/useTask';
import { useServices } from '../../../contexts/ServicesContext';
import { isCancellationError } from '../../../lib/cancellation';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { countContents } from '../../../store/checkpoints/countContents';
import { importDirectory, importZip } from '../../../store/portable/importProject';
import { listSourceFiles } from '../../../store/portable/listSourceFiles';
import { describeContents } from '../describeContents';
import { useShowProject } from '../hooks/useShowProject';

async function pickAndImportDirectory(services, task) {
  return importDirectory(services, await services.portableFiles.pickImportDirectory(), task);
}

async function pickAndImportZip(services, task) {
  const [file] = await services.filePicker.pickDocuments('archive');
  return file ? importZip(services, file, task) : null;
}

function ImportResult({ project, hasMissingFiles }) {
  const showProject = useShowProject();
  const missingNote = hasMissingFiles
    ? '\nIt came without its drawings. The quantities are all there.'
    : '';
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      title={`Imported ${project.info.name}`}
      message={describeContents(countContents(project)) + missingNote}
      actionLabel="Open project"
      onAction={() => showProject(project.info.id)}
    >
      {hasMissingFiles && (
        <Button
          variant="secondary"
          label="Reattach source files"
          onPress={() => showProject(project.info.id, 'ReattachFiles')}
        />
      )}
    </EmptyState>
  );
}

export function ImportProjectScreen() {
  const services = useServices();
  const [result, setResult] = useState(null);
  const [error, setError] = useState(null);
  const { progress, runTask } = useTask();

  const runImport = (pickAndImport) =>
    runTask('Importing', async (task) => {
      setError(null);
      try {
        const project = await pickAndImport(services, task);
        if (!project) return;
        const files = await listSourceFiles(services.fileStore, project);
        setResult({ project, hasMissingFiles: files.some((file) => file.isMissing) });
      } catch (importError) {
        if (!isCancellationError(importError)) setError(importError);
      }
    });

  return (
    <Screen title="Import portable folder">
      {error && (
        <Banner tone="danger" message={`${getErrorMessage(error)} Nothing was imported.`} />
      )}
      {result ? (
        <ImportResult {...result} />
      ) : (
        <EmptyState
          icon="download-outline"
          title="Bring in a project"
          message="Choose a folder or zip exported from Tallyrod. It is checked, then added as a separate copy. Your other projects stay as they are."
          actionLabel="Choose folder"
          onAction={() => runImport(pickAndImportDirectory)}
        >
          <Button
            variant="secondary"
            label="Choose zip"
            onPress={() => runImport(pickAndImportZip)}
          />
        </EmptyState>
      )}
      {progress && <ProgressDialog {...progress} />}
    </Screen>
  );
}
