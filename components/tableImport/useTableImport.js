import { fromByteArray } from 'base64-js';
import { useRef, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { AppError } from '../../lib/AppError';
import { isCancellationError } from '../../lib/cancellation';
import { runInSlices } from '../../lib/steps';
import { readWorksheets } from '../../lib/tables/readWorksheets';
import { assertTableSize } from '../../lib/tables/tableLimits';
import { useTask } from '../useTask';
import { useToast } from '../useToast';

/** The engine's own error messages speak of plan sheets. */
const TABLE_CODES_BY_ENGINE_CODE = {
  engineCrashed: 'workbookTooLarge',
  engineTimeout: 'workbookTooLarge',
  engineUnavailable: 'workbookReaderUnavailable',
};

async function requestWorkbook(documentEngine, file, bytes, signal) {
  // The engine counts crashes for each source.uri.
  const params = { source: { uri: file.uri }, base64: fromByteArray(bytes) };
  try {
    return (await documentEngine.request('readWorkbook', params, { signal })).worksheets;
  } catch (error) {
    const code = TABLE_CODES_BY_ENGINE_CODE[error.code];
    throw code ? new AppError(code, error.message) : error;
  }
}

/**
 * Picks a CSV or a workbook and keeps its preview. table is null or { file, worksheets, worksheet,
 * overrides, content }, where content is the result of extractInSteps(worksheet, overrides).
 */
export function useTableImport(chooseWorksheetInSteps, extractInSteps) {
  const { documentEngine, filePicker } = useServices();
  const { progress, runTask } = useTask();
  const { showError } = useToast();
  /** The { controller, worksheet, overrides } of the user's latest choice in the preview. */
  const latestChoice = useRef(null);
  const [table, setTable] = useState(null);
  const [error, setError] = useState(null);

  async function readTable(file, { signal, onProgress }) {
    latestChoice.current?.controller.abort();
    latestChoice.current = null;
    onProgress({ message: file.name });
    assertTableSize(file.size);
    const bytes = await filePicker.readBytes(file.uri);
    const readWorkbook = () => requestWorkbook(documentEngine, file, bytes, signal);
    const worksheets = await readWorksheets(bytes, readWorkbook, signal);
    const worksheet = await runInSlices(chooseWorksheetInSteps(worksheets), signal);
    const content = await runInSlices(extractInSteps(worksheet, {}), signal);
    return { file, worksheets, worksheet, overrides: {}, content };
  }

  function showFileError(fileError) {
    if (isCancellationError(fileError)) return;
    setTable(null);
    setError(fileError);
  }

  async function pickFile() {
    const [file] = (await filePicker.pickDocuments('table').catch(showFileError)) ?? [];
    if (file)
      await runTask('Reading the file', (context) =>
        readTable(file, context).then(setTable, showFileError),
      );
  }

  /** It opens no dialog, because the column picker may be open. A later choice cancels it. */
  async function updatePreview(worksheet, overrides) {
    latestChoice.current?.controller.abort();
    const controller = new AbortController();
    latestChoice.current = { controller, worksheet, overrides };
    try {
      const content = await runInSlices(extractInSteps(worksheet, overrides), controller.signal);
      setTable({ ...table, worksheet, overrides, content });
    } catch (extractError) {
      if (!isCancellationError(extractError)) showError(extractError);
    }
  }

  return {
    table,
    error,
    progress,
    pickFile,
    runTask,
    selectWorksheet: (name) =>
      updatePreview(
        table.worksheets.find((worksheet) => worksheet.name === name),
        {},
      ),
    changeOverrides(changes) {
      const { worksheet, overrides } = latestChoice.current ?? table;
      updatePreview(worksheet, { ...overrides, ...changes });
    },
  };
}
