import { NavigationContext } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { lightTheme } from '../../constants/theme';
import { ThemeContext } from '../../contexts/useTheme';
import { AppError } from '../../lib/AppError';
import { CanvasErrorBanner } from './CanvasErrorBanner';

function renderBanner(code) {
  const listeners = {};
  const navigation = {
    navigate: jest.fn(),
    addListener(eventName, listener) {
      listeners[eventName] = listener;
    },
  };
  const onRetry = jest.fn();
  render(
    <ThemeContext value={lightTheme}>
      <NavigationContext value={navigation}>
        <CanvasErrorBanner error={new AppError(code, 'renderTile failed')} onRetry={onRetry} />
      </NavigationContext>
    </ThemeContext>,
  );
  return { navigation, listeners, onRetry };
}

test.each([
  ['fileNotFound', 'Find file'],
  ['passwordRequired', 'Unlock'],
])('%s leads to the source files', (code, name) => {
  const { navigation } = renderBanner(code);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(navigation.navigate).toHaveBeenCalledWith('ReattachFiles');
});

test('another error offers a retry', () => {
  const { onRetry } = renderBanner('engineTimeout');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('returning to the screen retries', () => {
  const { listeners, onRetry } = renderBanner('fileNotFound');

  listeners.focus();

  expect(onRetry).toHaveBeenCalledTimes(1);
});
