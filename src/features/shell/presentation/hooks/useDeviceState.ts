import { focusManager, onlineManager } from '@tanstack/react-query';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme/ThemeProvider';

/** Reports connectivity and foreground state to react-query, and sets up the app's window. */
export function useDeviceState(): void {
  const { connectivity, orientation } = useServices();
  const { background } = useTheme().colors;

  useEffect(() => onlineManager.setEventListener(connectivity.subscribe), [connectivity]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') connectivity.refresh();
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, [connectivity]);
  useEffect(() => void orientation.setMode('portrait'), [orientation]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);
}
