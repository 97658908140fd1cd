import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import engineHtmlModule from '../../assets/generated/documentEngine.html';

/** A WebView with no size is suspended on some systems. */
const HIDDEN = { position: 'absolute', width: 1, height: 1, opacity: 0 };

/** Copies the engine beside the plans, so that one read-access directory covers both on iOS. */
async function installEngineHtml() {
  const asset = Asset.fromModule(engineHtmlModule);
  const directory = new Directory(Paths.document, 'engine');
  const file = new File(directory, `${asset.hash}.html`);
  if (!file.exists) {
    await asset.downloadAsync();
    if (directory.exists) directory.delete();
    directory.create();
    const partialFile = new File(directory, 'partial');
    await new File(asset.localUri).copy(partialFile);
    await partialFile.move(file);
  }
  return file.uri;
}

export function EngineWebView({ client }) {
  const webViewRef = useRef(null);
  const [htmlUri, setHtmlUri] = useState(null);
  const [generation, setGeneration] = useState(0);

  useEffect(() => {
    installEngineHtml().then(setHtmlUri, client.handleStartFailure);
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
