import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { BackButton } from '@/components/ui/Headers';
import { RoundButton } from '@/components/ui/RoundButton';
import { VStack } from '@/components/ui/Stack';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import type { FileActionControls } from '../hooks/useFileActions';

export function FileActionButtons({ actions }: { actions: FileActionControls }) {
  const { print, share, isDisabled } = actions;
  return (
    <>
      <RoundButton label="Print" icon={Printer} isDisabled={isDisabled} onPress={print} />
      <RoundButton label="Share" icon={Share} isDisabled={isDisabled} onPress={share} />
    </>
  );
}

export function FullScreenButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isLargeText } = useTheme();
  const props = { label: 'Full screen', icon: Maximize, onPress };
  return (
    <View style={[styles.fullScreenButton, { bottom: bottom + spacing.md }]}>
      {isLargeText ? (
        <RoundButton {...props} />
      ) : (
        <Button {...props} variant="secondary" isCompact />
      )}
    </View>
  );
}

interface LandscapeControlsProps {
  actions: FileActionControls;
  onExitFullScreen: () => void;
}

/** Replaces the header in landscape. The column collapses, since it can cover the page's edge. */
export function LandscapeControls({ actions, onExitFullScreen }: LandscapeControlsProps) {
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(true);
  return (
    <VStack gap="sm" style={[styles.column, { top, right }]}>
      {isExpanded && (
        <>
          <BackButton isClose />
          <FileActionButtons actions={actions} />
          <RoundButton label="Exit full screen" icon={Minimize} onPress={onExitFullScreen} />
        </>
      )}
      <RoundButton
        label={isExpanded ? 'Hide buttons' : 'Show buttons'}
        icon={isExpanded ? ChevronUp : ChevronDown}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </VStack>
  );
}

const useStyles = createStyles(({ gutter, shadows }) => ({
  fullScreenButton: {
    position: 'absolute',
    right: gutter,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
  column: { position: 'absolute', margin: spacing.md },
}));
