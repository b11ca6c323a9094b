import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '@/theme/colors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { HStack } from './Stack';

interface IconTextProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
}

/** One line of a card's metadata. */
export function IconText({ icon, text, color = 'textMuted' }: IconTextProps) {
  return (
    <HStack gap="xs" style={{ flexShrink: 1 }}>
      <Icon icon={icon} size="small" color={color} />
      <AppText variant="caption" color={color}>
        {text}
      </AppText>
    </HStack>
  );
}
