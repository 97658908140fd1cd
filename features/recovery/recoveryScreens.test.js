import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { exportToDirectory } from '../../store/portable/exportProject';
import { createTestServices, renderApp } from '../../tests/support/renderApp';
import { buildWallProject } from '../../tests/support/storageHarness';

async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

test('saving to a folder records the time of the export', async () => {
  await renderApp({ project: buildWallProject(), route: 'ExportProject' });
  await pressText('Save to a folder');
  expect(await screen.findByText(/^Last exported/)).toBeTruthy();
});

test('a checkpoint opens as a copy on its project home', async () => {
  const { getProject, navigationRef } = await renderApp({
    project: buildWallProject(),
    route: 'Checkpoints',
  });
  await pressText('Make checkpoint');
  await pressText(/^Made by you/);
  await pressText('Open as a copy');

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('ProjectHome'));
  expect(getProject().info.name).toBe('Mill Creek Shop (copy)');
});

test('a file with other pages is refused when reattaching, and not kept', async () => {
  const services = createTestServices();
  await exportToDirectory(services, buildWallProject(), { sources: false });
  await renderApp({ services, route: 'ImportProject' });
  await pressText('Choose folder');
  await pressText('Reattach source files');
  services.filePicker.queueFile('One page.pdf', Uint8Array.of(1));
  await pressText('Missing');

  expect(await screen.findByText(/pages don’t match these sheets/)).toBeTruthy();
  expect(await services.fileStore.list('sources')).toEqual([]);
});

test('clearing the drawing cache empties it', async () => {
  const services = createTestServices();
  await services.tileCache.put('plan.pdf/tile.png', { bytes: new Uint8Array(2048) });
  await renderApp({ services, route: 'Storage' });
  await pressText('Clear drawing cache');

  await screen.findByText('Freed 2 KB.');
  expect(await services.tileCache.getSize()).toBe(0);
});
