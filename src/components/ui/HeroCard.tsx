import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { HStack } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';

/** The one gradient card of a screen. Its text uses `onAccent`. */
export function HeroCard({ children, ...props }: Omit<TouchableProps, 'style'>) {
  const styles = useStyles();
  return (
    <Touchable style={styles.card} {...props}>
      <Gradient style={styles.content}>
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.bottomCircle]} />
        {children}
      </Gradient>
    </Touchable>
  );
}

export function HeroPill({ label, icon }: { label: string; icon?: LucideIcon }) {
  const styles = useStyles();
  return (
    <HStack gap="xs" style={styles.pill}>
      {icon && <Icon icon={icon} size="small" color="onAccent" />}
      <AppText variant="overline" color="onAccent">
        {label}
      </AppText>
    </HStack>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    borderRadius: radii.hero,
    backgroundColor: colors.gradientStart,
    boxShadow: shadows.hero,
  },
  content: { padding: spacing.xl, gap: spacing.md, borderRadius: radii.hero, overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: radii.full, backgroundColor: colors.heroCircle },
  topCircle: { width: 180, height: 180, top: -70, right: -50 },
  bottomCircle: { width: 140, height: 140, bottom: -70, left: -40 },
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.hero,
    backgroundColor: colors.heroOverlay,
  },
}));
