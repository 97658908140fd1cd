import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no rows until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

/** Libraries print these on every run: two deprecations, and a native handle that Jest lacks. */
const IGNORED_WARNING_PATTERN =
  /^(InteractionManager|SafeAreaView) has been deprecated|^Couldn't find the scrollable node handle/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!IGNORED_WARNING_PATTERN.test(message)) printWarning(message, ...details);
};

configure({ asyncUtilTimeout: 30_000 });
