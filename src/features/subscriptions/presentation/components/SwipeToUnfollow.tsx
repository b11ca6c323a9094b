import Trash from 'lucide-react-native/icons/trash-2';
import { type PropsWithChildren, useRef } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconTile } from '@/components/ui/IconTile';
import { VStack } from '@/components/ui/Stack';
import { spacing } from '@/theme/metrics';

interface SwipeToUnfollowProps extends PropsWithChildren {
  isEnabled: boolean;
  /** The card stays open until the returned promise settles. */
  onSwipe: () => Promise<void>;
}

function renderRightActions() {
  return (
    <VStack justify="center" style={styles.action}>
      <IconTile icon={Trash} tone="danger" shape="largeTile" />
    </VStack>
  );
}

export function SwipeToUnfollow({ isEnabled, onSwipe, children }: SwipeToUnfollowProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      enabled={isEnabled}
      containerStyle={styles.container}
      renderRightActions={renderRightActions}
      onSwipeableWillOpen={() => void onSwipe().then(() => swipeable.current?.close())}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  // The library's default would clip the card's shadow.
  container: { overflow: 'visible' },
  action: { paddingHorizontal: spacing.lg },
});
