import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { hideToast, type Toast } from '@/store/toast';
import { tones } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { durations, radii, sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';

// Long enough for a slow reader: a fixed part, plus time for each character.
const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;

export function ToastView({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { foreground, background } = tones[toast.tone];
  useAnnouncement(toast.message);

  useEffect(() => {
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.frame, { bottom: bottom + sizes.tabBar + spacing.xxxl }]}
    >
      <Animated.View
        role="status"
        entering={FadeIn.duration(durations.normal)}
        style={[
          styles.toast,
          { borderColor: colors[foreground], backgroundColor: colors[background] },
        ]}
      >
        <Icon icon={toast.tone === 'success' ? CircleCheck : CircleAlert} color={foreground} />
        <AppText variant="label" color={foreground}>
          {toast.message}
        </AppText>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ gutter, shadows }) => ({
  frame: { position: 'absolute', left: gutter, right: gutter, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.hero,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
}));
