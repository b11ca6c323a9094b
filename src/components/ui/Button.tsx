import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { radii, sizes, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  tinted: 'accent',
  destructive: 'danger',
  link: 'link',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where several buttons share one. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, spokenLabel, onPress, variant = 'primary', icon, isCompact } = props;
  const { isBusy, isDisabled } = props;
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      label={spokenLabel ?? label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, isCompact && styles.compact, styles[variant]]}
    >
      {variant === 'primary' && (
        <Gradient isHorizontal style={[styles.fill, isCompact && styles.compactFill]} />
      )}
      {isBusy ? (
        <Spinner label="Working" color={color} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <AppText variant={isCompact ? 'label' : 'title'} color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.hero },
  fill: { ...StyleSheet.absoluteFill, borderRadius: radii.card },
  compactFill: { borderRadius: radii.hero },
  primary: { backgroundColor: colors.gradientStart, boxShadow: shadows.button },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  tinted: { backgroundColor: colors.accentTint },
  destructive: { backgroundColor: colors.dangerTint },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
}));
