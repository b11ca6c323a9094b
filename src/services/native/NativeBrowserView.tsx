import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';

import type { BrowserViewProps } from '../browsing';

// The library hands a URL outside its whitelist to the operating system without asking.
const ALL_ORIGINS = ['*'];

export function NativeBrowserView({ ref, ...props }: BrowserViewProps) {
  const { initialUrl, onNavigationRequest, onPageChange, onLoadProgress, onError } = props;
  const webView = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => webView.current?.goBack() }), []);

  return (
    <WebView
      ref={webView}
      source={{ uri: initialUrl }}
      originWhitelist={ALL_ORIGINS}
      // Otherwise Android opens a target="_blank" link in a detached, invisible WebView.
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      // Only iOS reports the loads of iframes, and only iOS sets `isTopFrame`.
      onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
        isTopFrame === false || onNavigationRequest(url)
      }
      onNavigationStateChange={({ url, canGoBack }) => onPageChange({ url, canGoBack })}
      onLoadProgress={({ nativeEvent }) => onLoadProgress(nativeEvent.progress)}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
