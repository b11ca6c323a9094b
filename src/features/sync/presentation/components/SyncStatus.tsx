import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Spinner } from '@/components/ui/Spinner';
import { HStack, VStack } from '@/components/ui/Stack';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { formatTimeAgo } from '@/utils/dates';

import type { SyncedChurch } from '../hooks/useSyncedChurch';

const SLOW_SYNC_MS = 1000;

/** Says how old the cache is while the phone is offline, or the sync is slow or has failed. */
export function SyncStatus({ cache, sync }: SyncedChurch) {
  const isOnline = useIsOnline();
  const now = useNow();
  const wasFetching = useDebouncedValue(sync.isFetching, SLOW_SYNC_MS, false);
  const isSlow = wasFetching && sync.isFetching;
  if (!cache) return null;

  const lastUpdated = `Last updated ${formatTimeAgo(cache.lastSyncedAt, now)}`;
  if (!isOnline) return <OfflineBanner detail={lastUpdated} />;
  if (isSlow) {
    return (
      <HStack gap="sm" justify="center" role="status">
        <Spinner label="Updating" />
        <AppText variant="caption">{lastUpdated}</AppText>
      </HStack>
    );
  }
  if (!sync.isError) return null;

  return (
    <HStack gap="sm" justify="space-between" wraps role="status">
      <VStack>
        <AppText variant="label">Couldn’t update</AppText>
        <AppText variant="caption">{lastUpdated}</AppText>
      </VStack>
      <Button
        label="Try again"
        variant="tinted"
        isCompact
        isBusy={sync.isFetching}
        onPress={() => sync.refetch()}
      />
    </HStack>
  );
}
