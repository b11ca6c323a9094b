import { useAssets } from 'expo-asset';
import { useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import pdfPageAsset from '@assets/generated/pdfViewer.html';

import type { PdfViewProps } from '../files';
import { buildPdfPageUrl, dispatchPdfPageMessage } from '../pdfPage';

// An address outside the list would go to `Linking` without `onShouldStartLoadWithRequest`.
const ALL_ORIGINS = ['*'];

function isLocalRequest({ url }: { url: string }): boolean {
  return url.startsWith('file://');
}

/** WKWebView shows a PDF by itself, with zoom and a page indicator. */
function IosPdfView({ uri, onLoad, onError, onOpenLink }: PdfViewProps) {
  function filterRequest(request: { url: string }): boolean {
    if (!isLocalRequest(request)) onOpenLink(request.url);
    return isLocalRequest(request);
  }

  return (
    <WebView
      source={{ uri }}
      originWhitelist={ALL_ORIGINS}
      allowingReadAccessToURL={uri}
      onShouldStartLoadWithRequest={filterRequest}
      onLoad={onLoad}
      onError={onError}
      onContentProcessDidTerminate={onError}
      style={styles.webView}
    />
  );
}

/** Android's WebView cannot show a PDF, so it loads the bundled pdf.js page. */
function AndroidPdfView(props: PdfViewProps) {
  const { uri, onError } = props;
  const [assets, assetError] = useAssets(pdfPageAsset);
  const pageUri = assets?.[0]?.localUri;

  useEffect(() => {
    if (assetError) onError();
  }, [assetError, onError]);

  if (!pageUri) return null;
  return (
    <WebView
      source={{ uri: buildPdfPageUrl(pageUri, uri) }}
      originWhitelist={ALL_ORIGINS}
      allowFileAccess
      allowFileAccessFromFileURLs
      setBuiltInZoomControls={false}
      // The system's font scale would move the page's text layer off the drawn text.
      textZoom={100}
      onShouldStartLoadWithRequest={isLocalRequest}
      onMessage={({ nativeEvent }) => dispatchPdfPageMessage(nativeEvent.data, props)}
      onError={onError}
      onRenderProcessGone={onError}
      style={styles.webView}
    />
  );
}

export const NativePdfView = Platform.OS === 'ios' ? IosPdfView : AndroidPdfView;

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
