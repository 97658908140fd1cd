import { useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { createCancellationError, isCancellationError } from '../lib/cancellation';
import { getErrorMessage } from '../lib/getErrorMessage';
import { importPlanFile } from '../store/sheets/importPlanFile';
import { Dialog, DialogButtons } from './Dialog';
import { ProgressDialog } from './Progress';
import { PromptDialog } from './PromptDialog';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTask } from './useTask';

function PasswordDialog({ fileName, isRetry, resolve, reject }) {
  return (
    <PromptDialog
      title="Password needed"
      message={isRetry ? `That password did not open ${fileName}.` : `${fileName} is protected.`}
      label="Password"
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      confirmLabel="Open"
      onSubmit={resolve}
      onClose={() => reject(createCancellationError())}
    />
  );
}

function FailureDialog({ failures, onRetry, onClose }) {
  return (
    <Dialog title="Not imported" onClose={onClose}>
      {failures.map(({ fileName, error }, index) => (
        <Stack key={index} gap="xs">
          {fileName && <Text variant="bodyMedium">{fileName}</Text>}
          <Text color="secondary">{getErrorMessage(error)}</Text>
        </Stack>
      ))}
      <DialogButtons confirmLabel="Try again" onConfirm={onRetry} onClose={onClose} />
    </Dialog>
  );
}

/**
 * Picks and stores plan files, with progress, passwords and errors. onStored is importPlanFile's.
 * importPlans('documents' | 'photos') resolves to onStored's results. Render importDialog.
 */
export function usePlanImport(onStored) {
  const services = useServices();
  const { progress, runTask } = useTask();
  const [passwordRequest, setPasswordRequest] = useState(null);
  const [failure, setFailure] = useState(null);

  function requestPassword(details) {
    return new Promise((resolve, reject) =>
      setPasswordRequest({ ...details, resolve, reject }),
    ).finally(() => setPasswordRequest(null));
  }

  async function storeFiles(files, failures, { signal, onProgress }) {
    const results = [];
    for (const [index, file] of files.entries()) {
      if (signal.aborted) break;
      onProgress({ message: file.name, fraction: files.length > 1 ? index / files.length : null });
      try {
        results.push(await importPlanFile(services, file, { signal, requestPassword, onStored }));
      } catch (error) {
        if (!isCancellationError(error)) failures.push({ fileName: file.name, error });
      }
    }
    return results;
  }

  async function importPlans(origin) {
    setFailure(null);
    const { pickPhotos, pickDocuments } = services.filePicker;
    const failures = [];
    const files = await (origin === 'photos' ? pickPhotos() : pickDocuments('plans')).catch(
      (error) => {
        failures.push({ error });
        return [];
      },
    );
    const results =
      files.length > 0 &&
      (await runTask('Importing plans', (task) => storeFiles(files, failures, task)));
    if (failures.length > 0) setFailure({ failures, origin });
    return results || [];
  }

  function renderDialog() {
    if (passwordRequest) return <PasswordDialog {...passwordRequest} />;
    if (progress) return <ProgressDialog {...progress} />;
    return (
      failure && (
        <FailureDialog
          failures={failure.failures}
          onRetry={() => importPlans(failure.origin)}
          onClose={() => setFailure(null)}
        />
      )
    );
  }

  return { importPlans, importDialog: renderDialog() };
}
