import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { durations, spacing } from '@/theme/metrics';

const LABEL = 'New posts';

export function NewPostsButton({ onPress }: { onPress: () => void }) {
  useAnnouncement(LABEL);
  return (
    <Animated.View entering={FadeIn.duration(durations.normal)} style={styles.position}>
      <Button label={LABEL} icon={ArrowUp} isCompact onPress={onPress} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', top: spacing.md, alignSelf: 'center' },
});
