import { Image } from 'expo-image';
import Church from 'lucide-react-native/icons/church';
import { useState } from 'react';
import { View } from 'react-native';

import { buildApiUrl } from '@/api/client';
import { Icon } from '@/components/ui/Icon';
import { createStyles } from '@/theme/createStyles';

import { buildLogoTilePath } from '../../domain/logo';

const CORNER_RATIO = 0.28;

interface ChurchLogoProps {
  logoUrl: string | null;
  size?: number;
}

/** The logo's square tile, or a church icon if there is none or it cannot be loaded. */
export function ChurchLogo({ logoUrl, size = 48 }: ChurchLogoProps) {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string>();
  const box = { width: size, height: size, borderRadius: size * CORNER_RATIO };

  if (!logoUrl || logoUrl === failedUrl) {
    return (
      <View style={[styles.fallback, box]}>
        <Icon icon={Church} size="large" color="accent" />
      </View>
    );
  }
  return (
    <Image
      accessibilityLabel="Church logo"
      accessibilityIgnoresInvertColors
      source={buildApiUrl(buildLogoTilePath(logoUrl))}
      recyclingKey={logoUrl}
      contentFit="contain"
      onError={() => setFailedUrl(logoUrl)}
      style={[styles.image, box]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  fallback: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentTint },
  image: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.logoBackground },
}));
