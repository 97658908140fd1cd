import { Paths } from 'expo-file-system';
import { useEffect, useRef, useState } from 'react';
import { AppState, View } from 'react-native';
import { WebView } from 'react-native-webview';
import engineHtmlModule from '../../assets/generated/documentEngine.html';
import { installAsset } from './installAsset';

/** A WebView with no size is suspended on some systems. */
const HIDDEN = { position: 'absolute', width: 1, height: 1, opacity: 0 };

export function EngineWebView({ client }) {
  const webViewRef = useRef(null);
  const [htmlUri, setHtmlUri] = useState(null);
  const [generation, setGeneration] = useState(0);

  useEffect(() => {
    installAsset(engineHtmlModule, 'engine').then(setHtmlUri, client.handleStartFailure);
  }, [client]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      client.setIsInBackground(state === 'background'),
    );
    return () => subscription.remove();
  }, [client]);

  const reload = () => setGeneration(generation + 1);

  function handleTermination() {
    client.handleCrash();
    reload();
  }

  if (!htmlUri) return null;
  return (
    <View style={HIDDEN} pointerEvents="none" aria-hidden>
      <WebView
        key={generation}
        ref={webViewRef}
        testID="documentEngine"
        source={{ uri: htmlUri }}
        originWhitelist={['file://*']}
        allowFileAccess
        allowFileAccessFromFileURLs
        allowingReadAccessToURL={Paths.document.uri}
        onShouldStartLoadWithRequest={({ url }) => url.endsWith(Paths.basename(htmlUri))}
        onLoad={() =>
          client.connect({ sendFrame: (frame) => webViewRef.current?.postMessage(frame), reload })
        }
        onError={({ nativeEvent }) => client.handleStartFailure(new Error(nativeEvent.description))}
        onMessage={({ nativeEvent }) => client.receiveFrame(nativeEvent.data)}
        onContentProcessDidTerminate={handleTermination}
        onRenderProcessGone={handleTermination}
      />
    </View>
  );
}
