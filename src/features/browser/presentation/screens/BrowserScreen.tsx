import { Redirect, useFocusEffect } from 'expo-router';
import { type RouteProp, useRoute } from 'expo-router/react-navigation';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { BrowserHandle, BrowserPage } from '@/services/browsing';
import { useServices } from '@/services/ServicesContext';

import { getUrlTarget } from '../../domain/urls';
import { BrowserHeader } from '../components/BrowserHeader';
import { useUrlOpener } from '../hooks/useUrlOpener';

type BrowserRoute = RouteProp<{ browser?: { url?: string; title?: string } }, 'browser'>;

export function BrowserScreen() {
  // useLocalSearchParams would decode the values a second time, and turn a URL's %26 into &.
  const { url = '', title = '' } = useRoute<BrowserRoute>().params ?? {};
  const { platform } = useServices().config;
  // A deep link can put any text in `url`.
  if (getUrlTarget(url, platform) !== 'inAppBrowser') return <Redirect href="/" />;
  return <Browser key={url} url={url} title={title} />;
}

function Browser({ url, title }: { url: string; title: string }) {
  const { BrowserView, config } = useServices();
  const { openExternally } = useUrlOpener();
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const browser = useRef<BrowserHandle>(null);
  const [initialUrl, setInitialUrl] = useState(url);
  const [page, setPage] = useState<BrowserPage>({ url, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const goToPreviousPage = useCallback(() => browser.current?.goBack(), []);
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (page.canGoBack) goToPreviousPage();
        return page.canGoBack;
      });
      return () => subscription.remove();
    }, [page.canGoBack, goToPreviousPage]),
  );

  function handleNavigationRequest(requestedUrl: string): boolean {
    const target = getUrlTarget(requestedUrl, config.platform);
    if (target === 'externalApp') openExternally(requestedUrl);
    return target === 'inAppBrowser';
  }

  // The view is unmounted, and its history is lost; a retry starts from the last page.
  function handleError(): void {
    setHasFailed(true);
    setProgress(1);
    setInitialUrl(page.url);
    setPage({ url: page.url, canGoBack: false });
  }

  const header = (
    <BrowserHeader title={title} page={page} progress={progress} onGoBack={goToPreviousPage} />
  );

  if (hasFailed) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon={isOnline ? CloudAlert : WifiOff}
          tone="neutral"
          title={isOnline ? 'This page wouldn’t open' : 'You’re offline'}
          message={
            isOnline
              ? 'The website may be busy, or may work better in your phone’s own browser.'
              : 'Web pages need signal or wi-fi.'
          }
        >
          <Button
            label="Try again"
            icon={RotateCcw}
            isCompact
            onPress={() => setHasFailed(false)}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <VStack fills style={{ paddingBottom: bottom }}>
        <BrowserView
          ref={browser}
          initialUrl={initialUrl}
          onNavigationRequest={handleNavigationRequest}
          onPageChange={setPage}
          onLoadProgress={setProgress}
          onError={handleError}
        />
      </VStack>
    </Screen>
  );
}
