import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/navigation/goBack';
import { createStyles } from '@/theme/createStyles';
import { sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { AppText } from './AppText';
import { AccentLine } from './Gradient';
import { IconTile } from './IconTile';
import { RoundButton } from './RoundButton';
import { HStack, VStack } from './Stack';

interface HeaderBarProps extends PropsWithChildren {
  hasAccentLine?: boolean;
  hasBorder?: boolean;
}

/** The white bar at the top of every screen, clear of the status bar and of a side notch. */
export function HeaderBar({ hasAccentLine, hasBorder = true, children }: HeaderBarProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        hasBorder && styles.border,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {hasAccentLine && <AccentLine />}
      <View style={styles.barContent}>{children}</View>
    </View>
  );
}

export function BackButton({ isClose }: { isClose?: boolean }) {
  return (
    <RoundButton
      label={isClose ? 'Close' : 'Back'}
      icon={isClose ? X : ChevronLeft}
      onPress={goBack}
    />
  );
}

interface DetailHeaderProps {
  title: string;
  /** Shows an X in place of the back chevron. */
  isClose?: boolean;
  actions?: ReactNode;
}

/** The header of a pushed screen. */
export function DetailHeader({ title, isClose, actions }: DetailHeaderProps) {
  const styles = useStyles();
  return (
    <HeaderBar>
      <HStack gap="sm">
        <BackButton isClose={isClose} />
        <VStack fills>
          {title !== '' && (
            <AppText variant="barTitle" role="heading" numberOfLines={1} isCentered>
              {title}
            </AppText>
          )}
        </VStack>
        <HStack gap="sm" style={styles.actions}>
          {actions}
        </HStack>
      </HStack>
    </HeaderBar>
  );
}

interface SectionHeaderProps extends PropsWithChildren {
  icon: LucideIcon;
  overline: string;
  title: string;
  /** Shows a back button in place of the icon tile. */
  hasBackButton?: boolean;
  actions?: ReactNode;
}

/** The header of a top-level area. `children` stay pinned beneath the title. */
export function SectionHeader(props: SectionHeaderProps) {
  const { icon, overline, title, hasBackButton, actions, children } = props;
  const { isLargeText } = useTheme();
  return (
    <HeaderBar hasAccentLine>
      <HStack gap="md">
        {hasBackButton ? <BackButton /> : !isLargeText && <IconTile icon={icon} tone="gradient" />}
        <VStack fills>
          <AppText variant="overline" numberOfLines={1}>
            {overline}
          </AppText>
          <AppText
            variant={isLargeText ? 'barTitle' : 'screenTitle'}
            role="heading"
            numberOfLines={2}
          >
            {title}
          </AppText>
        </VStack>
        {actions && <HStack gap="sm">{actions}</HStack>}
      </HStack>
      {children}
    </HeaderBar>
  );
}

const useStyles = createStyles(({ colors, gutter }) => ({
  bar: {
    zIndex: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.surface,
    backgroundColor: colors.surface,
  },
  border: { borderBottomColor: colors.cardBorder },
  barContent: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: gutter,
    paddingVertical: spacing.md,
  },
  actions: { minWidth: sizes.touchTarget },
}));
