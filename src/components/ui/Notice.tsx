import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { type Tone, tones } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { HStack, VStack } from './Stack';

interface NoticeProps extends PropsWithChildren {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
}

/** A tinted message box; `children` are its buttons. A `danger` notice is announced. */
export function Notice({ tone = 'info', icon, title, message, children }: NoticeProps) {
  const { colors, isLargeText } = useTheme();
  const { foreground, background } = tones[tone];
  const isError = tone === 'danger';
  const defaultIcon = isError || tone === 'warning' ? CircleAlert : Info;
  useAnnouncement(isError ? message : undefined);
  return (
    <HStack
      gap="md"
      align="flex-start"
      role={isError ? 'alert' : undefined}
      style={[styles.box, { backgroundColor: colors[background] }]}
    >
      {!isLargeText && <Icon icon={icon ?? defaultIcon} color={foreground} />}
      <VStack fills gap="sm">
        {title !== undefined && (
          <AppText variant="title" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText color={foreground}>{message}</AppText>
        {children}
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({ box: { padding: spacing.lg, borderRadius: radii.tile } });
