import { describeError } from '@/api/errorMessages';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { VStack } from '@/components/ui/Stack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme/metrics';

import type { Feed } from '../hooks/useFeed';

export function FeedFooter({ feed }: { feed: Omit<Feed, 'posts'> }) {
  const isOnline = useIsOnline();
  if (!feed.hasOlderPosts) return null;

  return (
    <VStack gap="md" align="center" style={{ paddingTop: spacing.xl }}>
      {isOnline && feed.olderPostsError && (
        <AppText isCentered>{describeError(feed.olderPostsError)}</AppText>
      )}
      {isOnline ? (
        <Button
          label="Show older posts"
          variant="tinted"
          isCompact
          isBusy={feed.isLoadingOlderPosts}
          onPress={feed.loadOlderPosts}
        />
      ) : (
        <AppText isCentered>Older posts need a connection.</AppText>
      )}
    </VStack>
  );
}
