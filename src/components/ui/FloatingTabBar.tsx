import { BlurView } from 'expo-blur';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/createStyles';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Tab {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

function useBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The bottom padding that keeps a tab's last item clear of the bar. */
export function useTabBarClearance(): number {
  return useBottomOffset() + sizes.tabBar + spacing.xxl;
}

/** `accessory` is a round button beside the capsule. */
export function FloatingTabBar({ tabs, accessory }: { tabs: Tab[]; accessory?: ReactNode }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const bottom = useBottomOffset();
  return (
    <View style={[styles.container, { bottom }]}>
      <View role="tablist" style={styles.capsule}>
        <BlurView tint={isDark ? 'dark' : 'light'} intensity={80} style={styles.backdrop} />
        <View style={[styles.backdrop, styles.frost]} />
        {tabs.map(({ label, icon, isSelected, onPress }, index) => {
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={label}
              label={label}
              role="tab"
              aria-selected={isSelected}
              // VoiceOver does not speak the `tab` role.
              aria-valuetext={Platform.select({ ios: `tab, ${index + 1} of ${tabs.length}` })}
              onPress={onPress}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon icon={icon} size="large" color={color} isBold={isSelected} />
              <AppText variant="tabLabel" color={color} numberOfLines={1}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {accessory}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, gutter }) => ({
  container: {
    position: 'absolute',
    left: gutter - spacing.xs,
    right: gutter - spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  capsule: {
    flex: 1,
    maxWidth: 480,
    minHeight: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    boxShadow: shadows.floating,
  },
  backdrop: { ...StyleSheet.absoluteFill, borderRadius: radii.full, overflow: 'hidden' },
  frost: { backgroundColor: colors.frosted },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.full,
  },
  selectedTab: { backgroundColor: colors.accentTint },
}));
