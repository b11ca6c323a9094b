import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { useFileCacheCleanup } from '@/features/attachments/presentation/hooks/useFileCacheCleanup';
import { useNotifications } from '@/features/notifications/presentation/hooks/useNotifications';
import { useDeviceRegistration } from '@/features/subscriptions/presentation/hooks/useDeviceRegistration';
import { StackLayout } from '@/navigation/StackLayout';
import { useServices } from '@/services/ServicesContext';
import { fontAssets } from '@/theme/fonts';

import { RecoveryScreen } from './RecoveryScreen';
import { buildAppStateQuery } from '../../data/appState';
import { useDeviceState } from '../hooks/useDeviceState';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const appState = useQuery(buildAppStateQuery(useServices()));
  const isLoading = appState.isPending || !(areFontsLoaded || fontError);
  useDeviceState();

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (appState.isError) return <RecoveryScreen retry={appState.refetch} />;
  return <RootNavigator />;
}

function RootNavigator() {
  useDeviceRegistration();
  useNotifications();
  useFileCacheCleanup();

  return (
    <OverlayHost>
      <StatusBar style="auto" />
      <StackLayout />
    </OverlayHost>
  );
}
