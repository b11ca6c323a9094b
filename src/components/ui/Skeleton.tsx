import { useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

import { Card } from './Card';
import { HStack, VStack } from './Stack';

const PULSE_DURATION_MS = 900;
const LINE_WIDTHS: DimensionValue[] = ['100%', '85%', '60%'];

interface SkeletonProps {
  cardCount?: number;
  /** Lines of text under each card's heading, 0 to 3. */
  lineCount?: number;
}

/** Placeholder cards. Reanimated skips the pulse when the system reduces motion. */
export function Skeleton({ cardCount = 3, lineCount = 0 }: SkeletonProps) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.list}>
          <HStack gap="md">
            <View style={styles.tile} />
            <VStack fills gap="sm">
              <View style={[styles.line, { width: '65%' }]} />
              <View style={[styles.line, { width: '35%' }]} />
            </VStack>
          </HStack>
          {LINE_WIDTHS.slice(0, lineCount).map((width) => (
            <View key={String(width)} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.md },
  tile: { width: 44, height: 44, borderRadius: radii.input, backgroundColor: colors.skeleton },
  line: { height: 12, borderRadius: radii.full, backgroundColor: colors.skeleton },
}));
