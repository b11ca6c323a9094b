import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

import { Touchable, type TouchableProps } from './Touchable';

interface CardOptions {
  /** Removes the padding, and clips the content to the card's corners. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...props }: ViewProps & CardOptions) {
  const styles = useStyles();
  return <View style={[styles.card, isFlush && styles.flush, style]} {...props} />;
}

export function PressableCard({ isFlush, style, ...props }: TouchableProps & CardOptions) {
  const styles = useStyles();
  return <Touchable style={[styles.card, isFlush && styles.flush, style]} {...props} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  flush: { padding: 0, overflow: 'hidden' },
}));
