import { Image } from 'expo-image';
import { useState } from 'react';

import { buildApiUrl } from '@/api/client';
import type { ChurchSummary } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { HStack, VStack } from '@/components/ui/Stack';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { ChurchLogo } from './ChurchLogo';
import { getBannerRatio } from '../../domain/logo';

const TILE_SIZE = 60;
const MAX_BANNER_HEIGHT = 180;

/** The logo header: a wide logo above the church's town and name, or a tile beside them. */
export function ChurchBanner(props: { church: Pick<ChurchSummary, 'name' | 'town' | 'logoUrl'> }) {
  const { name, town, logoUrl } = props.church;
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string>();
  const aspectRatio = logoUrl && logoUrl !== failedUrl ? getBannerRatio(logoUrl) : null;

  const title = (
    <VStack fills={!aspectRatio && !isLargeText}>
      <AppText variant="label" color="textMuted">
        {town}
      </AppText>
      <AppText variant="screenTitle" role="heading">
        {name}
      </AppText>
    </VStack>
  );

  if (logoUrl && aspectRatio) {
    return (
      <VStack gap="md">
        <Image
          accessibilityLabel="Church logo"
          accessibilityIgnoresInvertColors
          source={buildApiUrl(logoUrl)}
          onError={() => setFailedUrl(logoUrl)}
          style={[styles.banner, { aspectRatio, maxWidth: MAX_BANNER_HEIGHT * aspectRatio }]}
        />
        {title}
      </VStack>
    );
  }
  if (isLargeText) {
    return (
      <VStack gap="sm">
        {logoUrl && <ChurchLogo logoUrl={logoUrl} />}
        {title}
      </VStack>
    );
  }
  return (
    <HStack gap="lg">
      <ChurchLogo logoUrl={logoUrl} size={TILE_SIZE} />
      {title}
    </HStack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { width: '100%', borderRadius: radii.tile, backgroundColor: colors.skeleton },
}));
