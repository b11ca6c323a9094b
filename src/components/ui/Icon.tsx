import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { iconSizes } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: keyof typeof iconSizes;
  isBold?: boolean;
}

/** Icons are decorative: the text or label beside them carries the meaning. */
export function Icon({ icon: Glyph, color = 'textMuted', size = 'medium', isBold }: IconProps) {
  const { colors } = useTheme();
  const regularWidth = size === 'huge' ? 1.5 : 2;
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        size={iconSizes[size]}
        strokeWidth={isBold ? 2.6 : regularWidth}
      />
    </View>
  );
}
