import { createContext, type PropsWithChildren, use, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';
import { darkShadows, getGutter, lightShadows, type Shadows } from './metrics';
import { buildTypography, type Typography } from './typography';

const LARGE_TEXT_SCALE = 1.4;

export interface Theme {
  colors: Colors;
  shadows: Shadows;
  typography: Typography;
  gutter: number;
  isDark: boolean;
  /** True when side-by-side text no longer fits, and rows should stack. */
  isLargeText: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

/** `textScale` is the system's font scale multiplied by the app's text size setting. */
export function ThemeProvider({ textScale, children }: PropsWithChildren<{ textScale: number }>) {
  const isDark = useColorScheme() === 'dark';
  const gutter = getGutter(useWindowDimensions().width);
  const theme = useMemo(
    () => ({
      colors: isDark ? darkColors : lightColors,
      shadows: isDark ? darkShadows : lightShadows,
      typography: buildTypography(textScale),
      gutter,
      isDark,
      isLargeText: textScale >= LARGE_TEXT_SCALE,
    }),
    [isDark, gutter, textScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme must be called inside ThemeProvider');
  return theme;
}
