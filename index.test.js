import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { createFrameDecoder, encodeFrames } from './lib/engineFrames';
import './index';

const mockWebView = { postMessage: jest.fn() };

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-asset', () => {
  const { Asset } = jest.requireActual('expo-asset');
  const localUri = 'file:///mock/cache/asset.html';
  Asset.fromModule = () => ({
    hash: 'abc',
    type: 'html',
    localUri,
    downloaded: true,
    downloadAsync: async () => {},
  });
  return { Asset };
});
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockWebView);
      return <View {...props} />;
    },
  };
});

const ENGINE_RESULTS = {
  openDocument: { pages: [{ widthPx: 2592, heightPx: 1728 }] },
  renderTile: { pngBase64: 'AP8=' },
  extractText: { textItems: [] },
};

function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true });
  file.write(name);
  return file;
}

async function startEngine() {
  const webView = await screen.findByTestId('documentEngine', { includeHiddenElements: true });
  const { onLoad, onMessage } = webView.props;
  mockWebView.postMessage.mockImplementation(
    createFrameDecoder(({ id, method }) => {
      const [data] = encodeFrames({ id, result: ENGINE_RESULTS[method] });
      setTimeout(() => onMessage({ nativeEvent: { data } }));
    }),
  );
  await act(async () => onLoad());
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('the production entry, with no Firebase or Mapbox configuration, imports a plan', async () => {
  createCacheFile('asset.html');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: createCacheFile('picked.pdf').uri, name: 'Site plan.pdf', size: 10 }],
  });
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  await startEngine();

  await pressButton('Get started');
  await pressButton('Create');
  fireEvent.changeText(await screen.findByLabelText('Project name'), 'Warehouse A');
  await pressButton('Create project');
  await pressButton('Import plans');

  expect(await screen.findByRole('button', { name: 'Open sheet Site plan' })).toBeOnTheScreen();
  expect(
    new Directory(Paths.document, 'files/sources').list().map((file) => file.textSync()),
  ).toEqual(['picked.pdf']);
});
