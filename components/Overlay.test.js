import { render, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Text } from 'react-native';
import { Portal } from 'react-native-paper';
import { Overlay, OverlayBackground } from './Overlay';

const OPTIONS = { wrapper: Portal.Host };

/** Returns a function that calls the newest subscription, as Android's back button does. */
function mockBackButton() {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => [...handlers].at(-1)();
}

afterEach(() => jest.restoreAllMocks());

test('the back button closes the top overlay after the one below it renders again', () => {
  const pressBackButton = mockBackButton();
  const closeTop = jest.fn();
  const renderOverlays = () => (
    <>
      <Overlay onClose={() => {}} />
      <Overlay onClose={closeTop} />
    </>
  );
  const { rerender } = render(renderOverlays(), OPTIONS);
  rerender(renderOverlays());

  pressBackButton();

  expect(closeTop).toHaveBeenCalledTimes(1);
});

test('an overlay dismisses the keyboard before its content mounts', () => {
  const events = [];
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => events.push('dismiss'));
  function Content() {
    events.push('content');
    return null;
  }

  render(
    <Overlay>
      <Content />
    </Overlay>,
    OPTIONS,
  );

  expect(events.slice(0, 2)).toEqual(['dismiss', 'content']);
});

function renderScreenWith(overlays) {
  return (
    <OverlayBackground>
      <Text>screen</Text>
      {overlays}
    </OverlayBackground>
  );
}

test('a modal overlay hides the screen from screen readers', () => {
  render(renderScreenWith(<Overlay />), OPTIONS);

  expect(screen.queryByText('screen')).toBeNull();
});

test('a closed modal overlay returns the screen to screen readers', () => {
  const { rerender } = render(renderScreenWith(<Overlay />), OPTIONS);

  rerender(renderScreenWith(null));

  expect(screen.getByText('screen')).toBeOnTheScreen();
});

test('a non-modal overlay leaves the screen to screen readers', () => {
  render(renderScreenWith(<Overlay isModal={false} />), OPTIONS);

  expect(screen.getByText('screen')).toBeOnTheScreen();
});

test('of two modal overlays, screen readers reach only the top one', () => {
  const overlays = ['dialog', 'dropdown'].map((name) => (
    <Overlay key={name}>
      <Text>{name}</Text>
    </Overlay>
  ));

  render(renderScreenWith(overlays), OPTIONS);

  expect(screen.getByText(/dialog|dropdown/)).toHaveTextContent('dropdown');
});
