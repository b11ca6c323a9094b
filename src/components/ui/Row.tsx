import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { joinParts } from '@/utils/text';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { HStack, VStack } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowContentProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  /** `danger` also colours the title, and removes the chevron. */
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a control; see `actions`. */
  trailing?: ReactNode;
}

interface RowProps extends RowContentProps, Pick<TouchableProps, 'role' | 'aria-checked'> {
  onPress?: () => void;
  isDisabled?: boolean;
  /** Replaces the title and subtitle for screen readers. */
  spokenLabel?: string;
  /** Controls beside the row, outside its own touch target. */
  actions?: ReactNode;
}

/** A row of a `RowGroup`. */
export function Row(props: RowProps) {
  const { title, subtitle, icon, tone, leading, trailing, actions } = props;
  const { onPress, isDisabled, spokenLabel, role } = props;
  const { isLargeText } = useTheme();
  const hasChevron = onPress !== undefined && tone !== 'danger' && !actions;

  const content = (
    <HStack gap="md" style={styles.content}>
      {!isLargeText && (leading ?? (icon && <IconTile icon={icon} tone={tone} />))}
      <VStack fills gap="xxs">
        <AppText variant="title" color={tone === 'danger' ? 'danger' : 'textPrimary'}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </VStack>
      {trailing ?? (hasChevron && <Icon icon={ChevronRight} />)}
    </HStack>
  );
  const body = onPress ? (
    <Touchable
      label={spokenLabel ?? joinParts([title, subtitle])}
      role={role}
      aria-checked={props['aria-checked']}
      pressedScale={0.98}
      isDisabled={isDisabled}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  ) : (
    content
  );
  if (!actions) return body;

  const Container = isLargeText ? VStack : HStack;
  return (
    <Container>
      <VStack fills={!isLargeText}>{body}</VStack>
      <HStack justify="flex-end" style={styles.actions}>
        {actions}
      </HStack>
    </Container>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  actions: { paddingRight: spacing.sm },
});
