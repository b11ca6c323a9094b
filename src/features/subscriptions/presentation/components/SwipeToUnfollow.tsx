import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconTile } from '@/components/ui/IconTile';
import { VStack } from '@/components/ui/Stack';
import { spacing } from '@/theme/metrics';

interface SwipeToUnfollowProps {
  isEnabled: boolean;
  /** The card stays open until the returned promise settles. */
  onSwipe: () => Promise<void>;
  /** The card moves with the finger, so it must ignore the press that ends a swipe. */
  renderCard: (isSwiping: boolean) => ReactNode;
}

function renderRightActions() {
  return (
    <VStack justify="center" style={styles.action}>
      <IconTile icon={Trash} tone="danger" shape="largeTile" />
    </VStack>
  );
}

export function SwipeToUnfollow({ isEnabled, onSwipe, renderCard }: SwipeToUnfollowProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      enabled={isEnabled}
      containerStyle={styles.container}
      renderRightActions={renderRightActions}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => void onSwipe().then(() => swipeable.current?.close())}
    >
      {renderCard(isSwiping)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  // The library's default would clip the card's shadow.
  container: { overflow: 'visible' },
  action: { paddingHorizontal: spacing.lg },
});
