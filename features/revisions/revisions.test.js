import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../lib/AppError';
import { IDENTITY_MATRIX } from '../../lib/geometry/affine';
import { listCheckpoints } from '../../store/checkpoints/checkpointFiles';
import { listAddendumNames } from '../../store/reports/selectors';
import { listPendingPairs } from '../../store/revisions/selectors';
import { EMPTY_ANALYSIS } from '../../store/scale/analyzeSheet';
import { buildSampleProject } from '../../tests/support/buildProject';
import { createTestServices, renderApp } from '../../tests/support/renderApp';

const NO_CHANGES = {
  matrix: IDENTITY_MATRIX,
  alignment: 'automatic',
  regions: [],
  changedInk: { cellSizePx: 4, rows: [] },
};

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Imports a page with no text, which its file name pairs with A-101. */
async function importRevision(comparePages = () => NO_CHANGES) {
  const services = createTestServices();
  Object.assign(services.documentEngine.handlers, {
    comparePages,
    analyzeScale: () => EMPTY_ANALYSIS,
  });
  services.filePicker.queueFile('A-101.pdf', new Uint8Array(4));
  const app = await renderApp({ project: buildSampleProject(), route: 'Addenda', services });
  await pressButton('Import addendum');
  await screen.findByText('Replaces A-101');
  return app;
}

test('applying an addendum saves a checkpoint first', async () => {
  const { services, getProject } = await importRevision();

  await pressButton('Apply addendum');
  await pressButton('Apply');

  await waitFor(() => expect(listAddendumNames(getProject())).toEqual(['Addendum 1']));
  expect(await listCheckpoints(services.fileStore, getProject().info.id)).toContainEqual(
    expect.objectContaining({ reason: 'Before Addendum 1' }),
  );
});

test('discarding the pages deletes their file', async () => {
  const { services, getProject } = await importRevision();
  const { fileUri } = listPendingPairs(getProject())[0].sheet;

  await pressButton('Discard these sheets');
  await pressButton('Discard');

  await waitFor(async () => expect(await services.fileStore.getUri(fileUri)).toBeNull());
});

test('a failed comparison can be tried again', async () => {
  const comparePages = jest
    .fn(() => NO_CHANGES)
    .mockRejectedValueOnce(new AppError('engineTimeout', 'comparePages exceeded timeoutMs'));
  await importRevision(comparePages);

  await pressButton('Actions for A-101');
  await pressButton(/Compare with current/);
  await pressButton('Try again');

  expect(await screen.findByText('No changes found')).toBeOnTheScreen();
});
