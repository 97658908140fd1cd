import { render } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { Overlay } from './Overlay';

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
