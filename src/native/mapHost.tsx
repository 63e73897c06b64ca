import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import tileArchiveModule from '../../assets/generated/basemap.pmtiles';
import pageModule from '../../assets/generated/map.html';
import type { MapHost, MapHostProps } from '../models/map';

/** Gives the page an origin, which its web workers need. Nothing is requested from it. */
const PAGE_URL = 'https://map.ahiviene.invalid/';

async function getAssetFile(moduleId: number): Promise<File> {
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`Asset module ${moduleId} has no localUri.`);
  return new File(localUri);
}

async function readTileRange(offset: number, length: number): Promise<Uint8Array> {
  // The default mode also writes, which the iOS app bundle does not allow.
  const handle = (await getAssetFile(tileArchiveModule)).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function MapWebView({ ref, onMessage, onTerminate }: MapHostProps) {
  const webViewRef = useRef<WebView>(null);
  const [html, setHtml] = useState<string>();
  const handleReadError = useEffectEvent(onTerminate);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }),
    [],
  );

  useEffect(() => {
    getAssetFile(pageModule)
      .then((file) => file.text())
      .then(setHtml, () => handleReadError());
  }, []);

  if (html === undefined) return null;
  return (
    <WebView
      ref={webViewRef}
      source={{ html, baseUrl: PAGE_URL }}
      style={styles.webView}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      onError={onTerminate}
      onRenderProcessGone={onTerminate}
      onContentProcessDidTerminate={onTerminate}
      automaticallyAdjustContentInsets={false}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      // The page applies the system font scale itself, up to a limit.
      textZoom={100}
    />
  );
}

export const nativeMapHost: MapHost = { View: MapWebView, readTileRange };

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
