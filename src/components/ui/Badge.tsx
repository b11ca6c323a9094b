import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { type Tone, tones } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { HStack } from './Stack';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A rounded, sentence-case pill in place of the uppercase status badge. */
  isPill?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, isPill }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <HStack
      gap="xs"
      style={[styles.badge, isPill && styles.pill, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon icon={icon} size="small" color={foreground} />}
      <AppText variant={isPill ? 'caption' : 'overline'} color={foreground}>
        {label}
      </AppText>
    </HStack>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
  },
  pill: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.tile },
});
