import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { VStack } from './Stack';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

/** `children` are the buttons that say what to do next. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <VStack gap="xl" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} shape="circle" />
      <VStack gap="sm" style={styles.text}>
        <AppText variant="sectionTitle" role="heading" isCentered>
          {title}
        </AppText>
        <AppText isCentered>{message}</AppText>
      </VStack>
      {children && (
        <VStack gap="sm" style={styles.actions}>
          {children}
        </VStack>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxxl, paddingHorizontal: spacing.sm },
  text: { width: '100%', maxWidth: 320 },
  actions: { maxWidth: '100%' },
});
