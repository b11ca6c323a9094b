interface Window {
  ReactNativeWebView: { postMessage(data: string): void };
}
