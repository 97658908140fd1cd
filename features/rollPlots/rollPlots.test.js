import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../lib/AppError';
import { applyCommand } from '../../store/applyCommand';
import { listRollPlots } from '../../store/rollPlots/selectors';
import { calibrateSheet } from '../../store/scale/commands';
import { deleteSheet } from '../../store/sheets/commands';
import { buildSampleProject } from '../../tests/support/buildProject';
import { insertSewerRollPlot } from '../../tests/support/buildRollPlot';
import { createTestServices, renderApp } from '../../tests/support/renderApp';

const PROJECT = buildSampleProject(insertSewerRollPlot);
const params = { rollPlotId: listRollPlots(PROJECT)[0].id };

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  // The export's promise is not returned, because a cancelled export must still be pending.
  await act(async () => {
    fireEvent.press(button);
  });
}

function emitPdfChunks(_, { onChunk }) {
  [{ fraction: 0.5 }, { base64: 'JVBE' }, { base64: 'Rg==' }].forEach(onChunk);
}

async function startExport(handleExport, services = createTestServices()) {
  services.documentEngine.handlers.exportPdf = handleExport;
  await renderApp({
    project: PROJECT,
    services,
    route: 'ExportMarkups',
    params: { sheetId: 'A-101' },
  });
  await pressButton('Export 1 sheet');
  return services.sharing.sharedFiles;
}

test('Move down reorders a sheet without dragging', async () => {
  const { getProject } = await renderApp({ project: PROJECT, route: 'RollPlotOrder', params });

  await pressButton('Actions for C-301');
  await pressButton(/Move down/);

  expect(listRollPlots(getProject())[0].items.map(({ sheetId }) => sheetId)).toEqual([
    'C-302',
    'C-301',
  ]);
});

test('a typed edge offset is a ground distance', async () => {
  const { getProject } = await renderApp({ project: PROJECT, route: 'RollPlotEditor', params });
  await pressButton('Position');
  const field = await screen.findByLabelText('Offset right');

  fireEvent.changeText(field, '-100');
  fireEvent(field, 'blur');

  expect(listRollPlots(getProject())[0].items[1].offsetX).toBeCloseTo(-360);
});

test('a roll plot reports its deleted sheet', async () => {
  await renderApp({
    project: applyCommand(PROJECT, deleteSheet, { sheetId: 'C-301' }),
    route: 'RollPlot',
    params,
  });

  expect(await screen.findByText('A sheet of this roll plot was deleted.')).toBeTruthy();
});

test('Dismiss clears the warning about a recalibrated sheet', async () => {
  const project = applyCommand(PROJECT, calibrateSheet, { sheetId: 'C-302', scaleFtPerPx: 0.5 });
  await renderApp({ project, route: 'RollPlot', params });
  await screen.findByText(/C-302 changed scale/);

  await pressButton('Dismiss');

  expect(screen.queryByText(/changed scale/)).toBeNull();
});

test('the sheet that an export was opened from is listed first', async () => {
  await renderApp({ project: PROJECT, route: 'ExportMarkups', params: { sheetId: 'C-302' } });

  expect((await screen.findAllByRole('checkbox'))[0]).toHaveTextContent(/C-302/);
});

test('an export shares the concatenated chunks', async () => {
  const services = createTestServices();

  const sharedFiles = await startExport(emitPdfChunks, services);

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  const bytes = await services.portableFiles.readRange(sharedFiles[0].content.sourceUri, 0, 10);
  expect(String.fromCharCode(...bytes)).toBe('%PDF');
});

test('an export that cannot be written shows a storage error', async () => {
  const services = createTestServices();
  const pdfFile = services.portableFiles.createTemporaryFile();
  jest.spyOn(services.portableFiles, 'createTemporaryFile').mockReturnValue(pdfFile);
  jest.spyOn(pdfFile, 'append').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await startExport(emitPdfChunks, services);

  expect(await screen.findByText(/out of storage/)).toBeTruthy();
});

test('a cancelled export shares nothing', async () => {
  const handleExport = jest.fn(
    (_, { signal }) => new Promise((resolve) => signal.addEventListener('abort', resolve)),
  );
  const sharedFiles = await startExport(handleExport);
  await waitFor(() => expect(handleExport).toHaveBeenCalled());

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })));

  expect(screen.queryByText('Exporting PDF')).toBeNull();
  expect(sharedFiles).toEqual([]);
});

test('a failed export shows its reason', async () => {
  await startExport(() => {
    throw new AppError('pdfExportTooLarge', 'byteLength exceeds the limit', { maxSizeMb: 100 });
  });

  expect(await screen.findByText(/would be over 100 MB/)).toBeTruthy();
});
