import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

export function Spinner({ label, color = 'accent' }: { label: string; color?: ColorName }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors[color]} />;
}
