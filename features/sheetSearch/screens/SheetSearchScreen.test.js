import { fireEvent, screen } from '@testing-library/react-native';
import { buildSampleProject } from '../../../tests/support/buildProject';
import { renderApp } from '../../../tests/support/renderApp';

test('a sheet is found by its number, with no text layer', async () => {
  await renderApp({ project: buildSampleProject(), route: 'SheetSearch' });

  fireEvent.changeText(await screen.findByPlaceholderText('Text on any sheet'), 'c302');

  expect(await screen.findByRole('button', { name: /^C-302/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^C-301/ })).toBeNull();
});
