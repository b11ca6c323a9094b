import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Plus from 'lucide-react-native/icons/plus';
import SquarePen from 'lucide-react-native/icons/square-pen';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { useTabBarClearance } from '@/components/ui/FloatingTabBar';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { routes } from '@/navigation/routes';
import { createStyles } from '@/theme/createStyles';
import { durations, radii, sizes, spacing } from '@/theme/metrics';

import { useStaffChurches } from '../hooks/useStaffAccount';

const BUTTON_SIZE = 52;
// The distance from the top of the tab bar's clearance to the bottom of the button beside the bar.
const BUTTON_INSET = spacing.xxl + (sizes.tabBar + BUTTON_SIZE) / 2;

const ACTIONS = [
  { label: 'New post', icon: SquarePen, route: routes.newPost },
  { label: 'New event', icon: CalendarPlus, route: routes.newEvent },
  { label: 'Dashboard', icon: LayoutDashboard, route: routes.dashboard },
];

function GradientButton(props: { label: string; icon: LucideIcon; onPress: () => void }) {
  const { label, icon, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable label={label} pressedScale={0.9} onPress={onPress}>
      <Gradient style={styles.disc}>
        <Icon icon={icon} size="large" color="onAccent" isBold />
      </Gradient>
    </Touchable>
  );
}

/** The floating action button. It renders nothing unless the church's staff are signed in. */
export function StaffActionButton({ churchId }: { churchId: string }) {
  const styles = useStyles();
  const paddingBottom = useTabBarClearance() - BUTTON_INSET;
  const isStaff = useStaffChurches().some(({ id }) => id === churchId);
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  if (!isStaff) return null;

  return (
    <>
      <GradientButton label="Staff actions" icon={Plus} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label="Staff actions"
          onRequestClose={close}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            accessible={false}
            style={styles.scrim}
            onPress={close}
          />
          <View style={[styles.menu, { paddingBottom }]}>
            {ACTIONS.map(({ label, icon, route }) => (
              <Animated.View key={label} entering={FadeInDown.duration(durations.fast)}>
                <Touchable
                  label={label}
                  style={styles.action}
                  onPress={() => {
                    close();
                    router.push(route(churchId));
                  }}
                >
                  <AppText variant="title">{label}</AppText>
                  <Icon icon={icon} color="accent" />
                </Touchable>
              </Animated.View>
            ))}
            <GradientButton label="Close" icon={X} onPress={close} />
          </View>
        </Modal>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, shadows, gutter }) => ({
  disc: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    boxShadow: shadows.button,
  },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  menu: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: gutter - spacing.xs,
    pointerEvents: 'box-none',
  },
  action: {
    minHeight: BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
