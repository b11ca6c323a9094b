import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { HStack } from './Stack';

/** Renders nothing while online. `detail` says what being offline means on this screen. */
export function OfflineBanner({ detail }: { detail: string }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const message = `You’re offline. ${detail}`;
  useAnnouncement(isOnline ? undefined : message);
  if (isOnline) return null;

  return (
    <HStack gap="sm" role="status" style={styles.pill}>
      <Icon icon={WifiOff} size="small" color="onInverse" />
      <AppText variant="caption" color="onInverse">
        {message}
      </AppText>
    </HStack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
}));
