import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { queryClient } from '@/api/queryClient';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { usePreferencesStore } from '@/store/preferences';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { textSizeScales } from '@/theme/typography';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const { useSystemFontScale } = services;
  const textSize = usePreferencesStore((state) => state.textSize);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider textScale={useSystemFontScale() * textSizeScales[textSize]}>
          <GestureHandlerRootView>
            {/* Preloading the iOS keyboard slows every launch, and readers seldom type. */}
            <KeyboardProvider preload={false}>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
