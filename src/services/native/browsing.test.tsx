import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { ThemeProvider } from '@/theme/ThemeProvider';

import type { BrowserHandle, BrowsingServices, MapViewProps } from '../browsing';
import { nativeBrowsingServices } from './browsing';
import { NativeBrowserView } from './NativeBrowserView';
import { NativeMapView } from './NativeMapView';

const mockNativeMethods = { goBack: jest.fn(), animateCamera: jest.fn() };

function mockNativeView(label: string) {
  const { createElement, useImperativeHandle } = require('react');
  return function NativeView({ ref, ...props }: { ref?: unknown }) {
    useImperativeHandle(ref, () => mockNativeMethods);
    return createElement('View', { 'aria-label': label, ...props });
  };
}

jest.mock('react-native-webview', () => ({ WebView: mockNativeView('WebView') }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: mockNativeView('MapView'),
  Marker: mockNativeView('Marker'),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'IE' }] }));

const PAGE_URL = 'https://example.org';
const POSITION = { latitude: 54, longitude: -1.5 };
const NEW_POSITION = { latitude: 55, longitude: -2 };

function loadServices(extra: object): BrowsingServices {
  let services = nativeBrowsingServices;
  jest.isolateModules(() => {
    jest.doMock('expo-constants', () => ({ expoConfig: { extra } }));
    services = require('./browsing').nativeBrowsingServices;
  });
  return services;
}

function renderBrowser() {
  const props = {
    ref: createRef<BrowserHandle>(),
    onNavigationRequest: jest.fn(() => false),
    onPageChange: jest.fn(),
    onLoadProgress: jest.fn(),
    onError: jest.fn(),
  };
  render(<NativeBrowserView initialUrl={PAGE_URL} {...props} />);
  return { ...props, webView: screen.getByLabelText('WebView') };
}

function buildMap(props: MapViewProps) {
  return (
    <ThemeProvider textScale={1}>
      <NativeMapView {...props} />
    </ThemeProvider>
  );
}

test('reads the region from the first locale', () => {
  expect(nativeBrowsingServices.getRegionCode()).toBe('IE');
});

test('has a map without a key only on iOS', () => {
  expect(loadServices({}).MapView !== null).toBe(Platform.OS === 'ios');
});

test('has a map in a build with an Android maps key', () => {
  expect(loadServices({ hasAndroidMapsKey: true }).MapView).not.toBeNull();
});

test('loads the page in one window, with no file access', () => {
  const { webView } = renderBrowser();

  expect(webView.props).toMatchObject({
    source: { uri: PAGE_URL },
    originWhitelist: ['*'],
    setSupportMultipleWindows: false,
  });
  expect(webView).not.toHaveProp('allowFileAccess');
});

test.each([
  [true, false],
  [undefined, false],
  [false, true],
])('with isTopFrame=%s, answers a refused navigation with %s', (isTopFrame, expectedAnswer) => {
  const { webView } = renderBrowser();

  const answer = webView.props.onShouldStartLoadWithRequest({ url: 'about:blank', isTopFrame });

  expect(answer).toBe(expectedAnswer);
});

test('reports the page and its progress', () => {
  const { webView, onPageChange, onLoadProgress } = renderBrowser();

  fireEvent(webView, 'navigationStateChange', { url: PAGE_URL, canGoBack: true, title: 'Home' });
  fireEvent(webView, 'loadProgress', { nativeEvent: { progress: 0.5 } });

  expect(onPageChange).toHaveBeenCalledWith({ url: PAGE_URL, canGoBack: true });
  expect(onLoadProgress).toHaveBeenCalledWith(0.5);
});

test.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'reports the %s event as a failure',
  (eventName) => {
    const { webView, onError } = renderBrowser();

    fireEvent(webView, eventName);

    expect(onError).toHaveBeenCalledTimes(1);
  },
);

test('goes back in the history of the web view', () => {
  renderBrowser().ref.current?.goBack();

  expect(mockNativeMethods.goBack).toHaveBeenCalledTimes(1);
});

test('shows a fixed pin on a map that does not scroll', () => {
  render(buildMap(POSITION));

  expect(screen.getByLabelText('MapView').props).toMatchObject({
    initialRegion: POSITION,
    scrollEnabled: false,
  });
  expect(screen.getByLabelText('Marker').props).toMatchObject({
    coordinate: POSITION,
    draggable: false,
  });
});

test.each([
  ['Marker', 'dragEnd'],
  ['MapView', 'press'],
])('reports the position of a %s %s event', (label, eventName) => {
  const onPinMove = jest.fn();
  render(buildMap({ ...POSITION, onPinMove }));

  fireEvent(screen.getByLabelText(label), eventName, { nativeEvent: { coordinate: NEW_POSITION } });

  expect(onPinMove).toHaveBeenCalledWith(NEW_POSITION);
});

test('does not move the camera before the map is ready', () => {
  render(buildMap(POSITION));

  expect(mockNativeMethods.animateCamera).not.toHaveBeenCalled();
});

test('centres the camera on a pin that has moved', () => {
  render(buildMap(POSITION));
  fireEvent(screen.getByLabelText('MapView'), 'mapReady');

  screen.rerender(buildMap(NEW_POSITION));

  expect(mockNativeMethods.animateCamera).toHaveBeenLastCalledWith({ center: NEW_POSITION });
});
