import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Gradient } from '@/components/ui/Gradient';
import { BackButton, HeaderBar } from '@/components/ui/Headers';
import { RoundButton } from '@/components/ui/RoundButton';
import { HStack, VStack } from '@/components/ui/Stack';
import type { BrowserPage } from '@/services/browsing';
import { sizes } from '@/theme/metrics';

import { formatHostName } from '../../domain/urls';
import { useUrlOpener } from '../hooks/useUrlOpener';

// Shows that loading has started before the first bytes arrive.
const MIN_PROGRESS = 0.1;

interface BrowserHeaderProps {
  title: string;
  page: BrowserPage;
  /** From 0 to 1. The bar is hidden at 1. */
  progress: number;
  onGoBack: () => void;
}

export function BrowserHeader({ title, page, progress, onGoBack }: BrowserHeaderProps) {
  const { openExternally } = useUrlOpener();
  const hostName = formatHostName(page.url);
  return (
    <View>
      <HeaderBar>
        <HStack gap="sm">
          <BackButton isClose />
          <VStack fills>
            <AppText variant="barTitle" role="heading" numberOfLines={1} isCentered>
              {title || 'Web page'}
            </AppText>
            {/* The end of a host name says who owns the site, so the start is cut. */}
            <AppText
              variant="tabLabel"
              color="textMuted"
              numberOfLines={1}
              ellipsizeMode="head"
              isCentered
            >
              {hostName}
            </AppText>
          </VStack>
          {page.canGoBack && (
            <RoundButton label="Previous page" icon={ArrowLeft} onPress={onGoBack} />
          )}
          <RoundButton
            label="Open in your browser"
            icon={ExternalLink}
            onPress={() => openExternally(page.url)}
          />
        </HStack>
      </HeaderBar>
      {progress < 1 && (
        <Gradient
          isHorizontal
          accessible
          role="progressbar"
          aria-label="Loading"
          style={[styles.progress, { width: `${Math.max(progress, MIN_PROGRESS) * 100}%` }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', zIndex: 1, bottom: 0, height: sizes.accentLine },
});
