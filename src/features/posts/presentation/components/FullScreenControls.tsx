import { StatusBar } from 'expo-status-bar';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/Headers';
import { RoundButton } from '@/components/ui/RoundButton';
import { HStack } from '@/components/ui/Stack';
import { useContentStyle } from '@/components/ui/useContentStyle';
import { sizes, spacing } from '@/theme/metrics';

const EDGE_MARGIN = spacing.md;

function useSideInset(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.max(left, right) + EDGE_MARGIN;
}

/** The horizontal padding, beyond the page's gutter, that keeps text clear of the controls. */
export function useFullScreenClearance(): number {
  const controlEnd = useSideInset() + sizes.touchTarget + EDGE_MARGIN;
  return Math.max(0, controlEnd - useContentStyle().paddingHorizontal);
}

/** Replaces the header and the status bar with a button in each top corner. */
export function FullScreenControls({ onExit }: { onExit: () => void }) {
  const top = useSafeAreaInsets().top + EDGE_MARGIN;
  const side = useSideInset();
  return (
    <HStack
      justify="space-between"
      style={{
        position: 'absolute',
        zIndex: 1,
        top,
        left: side,
        right: side,
        pointerEvents: 'box-none',
      }}
    >
      <StatusBar hidden />
      <BackButton />
      <RoundButton label="Exit full screen" icon={Minimize} onPress={onExit} />
    </HStack>
  );
}
