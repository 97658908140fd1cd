import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { assertNotCancelled, isCancellationError } from '../../lib/cancellation';
import { readWorksheets } from '../../lib/tables/readWorksheets';
import { assertTableSize } from '../../lib/tables/tableLimits';
import { yieldToEventLoop } from '../../lib/yieldToEventLoop';
import { useTask } from '../useTask';
import { useToast } from '../useToast';

/**
 * Picks a CSV or a workbook and keeps its preview. table is null or { file, worksheets, worksheet,
 * overrides, content }, where content is extractContent(worksheet, overrides).
 */
export function useTableImport(chooseWorksheet, extractContent) {
  const { filePicker } = useServices();
  const { progress, runTask } = useTask();
  const { showError } = useToast();
  const [table, setTable] = useState(null);
  const [error, setError] = useState(null);

  async function readTable(file, { signal, onProgress }) {
    onProgress({ message: file.name });
    assertTableSize(file.size);
    const bytes = await filePicker.readBytes(file.uri);
    await yieldToEventLoop();
    const worksheets = readWorksheets(bytes);
    await yieldToEventLoop();
    assertNotCancelled(signal);
    const worksheet = chooseWorksheet(worksheets);
    return { file, worksheets, worksheet, overrides: {}, content: extractContent(worksheet, {}) };
  }

  function showFileError(fileError) {
    if (isCancellationError(fileError)) return;
    setTable(null);
    setError(fileError);
  }

  async function pickFile() {
    const [file] = (await filePicker.pickDocuments('table').catch(showFileError)) ?? [];
    if (file) await runTask('Reading the file', (context) => readTable(file, context).then(setTable, showFileError));
  }

  function updatePreview(worksheet, overrides) {
    try {
      setTable({ ...table, worksheet, overrides, content: extractContent(worksheet, overrides) });
    } catch (extractError) {
      showError(extractError);
    }
  }

  return {
    table, error, progress, pickFile, runTask,
    selectWorksheet: (name) => updatePreview(table.worksheets.find((worksheet) => worksheet.name === name), {}),
    changeOverrides: (changes) => updatePreview(table.worksheet, { ...table.overrides, ...changes }),
  };
}
