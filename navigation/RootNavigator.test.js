import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../tests/support/renderApp';

test.each(['Estimate', 'Quotes', 'Settings'])('the %s tab opens its screen', async (name) => {
  await renderApp();

  fireEvent.press(screen.getByRole('tab', { name }));

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});
