import { Stack } from 'expo-router';

import { useTheme } from '@/theme/ThemeProvider';

/**
 * A stack with no native header.
 *
 * expo-router tells two churches apart only where a navigator's route is named exactly
 * `[churchId]`, so that directory and its parent each need a layout.
 */
export function StackLayout() {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        // From iOS 26 a swipe anywhere goes back, which conflicts with the month and photo gestures.
        fullScreenGestureEnabled: false,
      }}
    />
  );
}
