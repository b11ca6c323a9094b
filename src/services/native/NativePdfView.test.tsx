import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativePdfView } from './NativePdfView';

jest.mock('expo-asset', () => ({ useAssets: () => [[{ localUri: 'file:///cache/page.html' }]] }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const props = {
  uri: 'file:///document/St%20Mary.pdf',
  onLoad: jest.fn(),
  onError: jest.fn(),
  onPageChange: jest.fn(),
  onOpenLink: jest.fn(),
};

const LINK_URL = 'https://example.org/rota';

const buildMessageEvent = (message: object) => ({ nativeEvent: { data: JSON.stringify(message) } });

interface Expectations {
  webViewProps: object;
  loadEvent: [name: string, event?: object];
  linkEvent: [name: string, event: object];
  crashEvent: string;
}

const expected = Platform.select<Expectations>({
  ios: {
    webViewProps: { source: { uri: props.uri }, allowingReadAccessToURL: props.uri },
    loadEvent: ['load'],
    linkEvent: ['shouldStartLoadWithRequest', { url: LINK_URL }],
    crashEvent: 'contentProcessDidTerminate',
  },
  default: {
    webViewProps: {
      source: { uri: 'file:///cache/page.html#file%3A%2F%2F%2Fdocument%2FSt%2520Mary.pdf' },
      allowFileAccess: true,
      allowFileAccessFromFileURLs: true,
    },
    loadEvent: ['message', buildMessageEvent({ type: 'loaded' })],
    linkEvent: ['message', buildMessageEvent({ type: 'link', url: LINK_URL })],
    crashEvent: 'renderProcessGone',
  },
});

beforeEach(() => {
  render(<NativePdfView {...props} />);
});

test('loads the file with no more file access than the platform needs', () => {
  expect(screen.root.props).toMatchObject({ ...expected.webViewProps, originWhitelist: ['*'] });
  expect(screen.root.props.allowUniversalAccessFromFileURLs).toBeUndefined();
});

test('navigates only to local files', () => {
  const { onShouldStartLoadWithRequest } = screen.root.props;

  expect([props.uri, LINK_URL].map((url) => onShouldStartLoadWithRequest({ url }))).toEqual([
    true,
    false,
  ]);
});

test('reports that the file is shown', () => {
  fireEvent(screen.root, ...expected.loadEvent);

  expect(props.onLoad).toHaveBeenCalledTimes(1);
});

test('passes a tapped link to the app', () => {
  fireEvent(screen.root, ...expected.linkEvent);

  expect(props.onOpenLink).toHaveBeenCalledWith(LINK_URL);
});

test('reports an error when the system ends the WebView’s process', () => {
  fireEvent(screen.root, expected.crashEvent);

  expect(props.onError).toHaveBeenCalledTimes(1);
});
