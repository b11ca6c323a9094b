import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

type ContentStyle = Record<'paddingHorizontal' | 'paddingTop' | 'paddingBottom', number> &
  ViewStyle;

/** The padding of scrolling content: gutters, a centred column, and the home indicator's inset. */
export function useContentStyle(): ContentStyle {
  const { gutter } = useTheme();
  const { left, right, bottom } = useSafeAreaInsets();
  const columnMargin = (useWindowDimensions().width - sizes.maxContentWidth) / 2;
  return {
    paddingHorizontal: gutter + Math.max(left, right, columnMargin),
    paddingTop: spacing.xl,
    paddingBottom: spacing.xxl + bottom,
  };
}
