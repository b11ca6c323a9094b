import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PostAttachment } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { Spinner } from '@/components/ui/Spinner';
import { VStack } from '@/components/ui/Stack';
import { getUrlTarget } from '@/features/browser/domain/urls';
import { useUrlOpener } from '@/features/browser/presentation/hooks/useUrlOpener';
import { useServices } from '@/services/ServicesContext';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

interface PdfContentProps {
  attachment: PostAttachment;
  uri: string;
  onError: () => void;
}

export function PdfContent({ attachment, uri, onError }: PdfContentProps) {
  const { PdfView, config } = useServices();
  const { openExternally } = useUrlOpener();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [isLoaded, setIsLoaded] = useState(false);
  const [pageNumber, setPageNumber] = useState<number>();

  function openLink(url: string): void {
    if (getUrlTarget(url, config.platform)) openExternally(url);
  }

  return (
    <VStack fills>
      <PdfView
        uri={uri}
        onLoad={() => setIsLoaded(true)}
        onError={onError}
        onPageChange={setPageNumber}
        onOpenLink={openLink}
      />
      {!isLoaded && (
        <View style={styles.spinner}>
          <Spinner label="Opening" />
        </View>
      )}
      {isLoaded && pageNumber !== undefined && (
        <View role="status" style={[styles.indicator, { bottom: bottom + spacing.xl }]}>
          <AppText variant="caption" color="onInverse">
            {`Page ${pageNumber} of ${attachment.pageCount}`}
          </AppText>
        </View>
      )}
    </VStack>
  );
}

const useStyles = createStyles(({ colors, gutter }) => ({
  spinner: { ...StyleSheet.absoluteFill, justifyContent: 'center', pointerEvents: 'none' },
  indicator: {
    position: 'absolute',
    left: gutter,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
  },
}));
