import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { sizes } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

const START = { x: 0, y: 0 };
const HORIZONTAL_END = { x: 1, y: 0 };
const DIAGONAL_END = { x: 1, y: 1 };

export function Gradient({ isHorizontal, ...props }: ViewProps & { isHorizontal?: boolean }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={START}
      end={isHorizontal ? HORIZONTAL_END : DIAGONAL_END}
      {...props}
    />
  );
}

export function AccentLine() {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.decorativePink, colors.decorativeViolet, colors.decorativeBlue]}
      start={START}
      end={HORIZONTAL_END}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height: sizes.accentLine }}
    />
  );
}
