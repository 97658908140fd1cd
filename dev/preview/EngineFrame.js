import { Asset } from 'expo-asset';
import { useState } from 'react';
import engineHtmlModule from '../../assets/generated/documentEngine.html';

/** Hosts the document engine in an iframe, with the bridge that react-native-webview injects. */
export function EngineFrame({ client }) {
  const [generation, setGeneration] = useState(0);

  function connectFrame({ target: { contentWindow } }) {
    contentWindow.ReactNativeWebView = { postMessage: client.receiveFrame };
    client.connect({
      sendFrame: (frame) => contentWindow.postMessage(frame),
      reload: () => setGeneration(generation + 1),
    });
  }

  return (
    <iframe
      key={generation}
      hidden
      title="Document engine"
      src={Asset.fromModule(engineHtmlModule).uri}
      onLoad={connectFrame}
    />
  );
}
