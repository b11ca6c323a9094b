import { Stack } from 'expo-router';

import { useTheme } from '@/theme/ThemeProvider';

export function StaffStack() {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}
