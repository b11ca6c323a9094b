import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import type { TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'textBody',
  caption: 'textMuted',
  groupHeading: 'textMuted',
  overline: 'accent',
};

export function AppText({ variant = 'body', color, isCentered, style, ...props }: AppTextProps) {
  const { colors, typography } = useTheme();
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'textPrimary';
  return (
    <Text
      allowFontScaling={false}
      style={[
        typography[variant],
        { color: colors[colorName], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
