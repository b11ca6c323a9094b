import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect } from 'react';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { DetailHeader } from '@/components/ui/Headers';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { VStack } from '@/components/ui/Stack';
import { PostAttachments } from '@/features/attachments/presentation/components/PostAttachments';
import { formatListNames } from '@/features/subscriptions/domain/listChoices';
import { markPostRead } from '@/store/readMarks';
import { formatInstant } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import { PostBody } from '../components/PostBody';
import { useReaderPost } from '../hooks/useReaderPost';

export function PostDetailScreen() {
  const { churchId, postId } = useLocalSearchParams<{ churchId: string; postId: string }>();
  const { post, cache, isUnavailable, query } = useReaderPost(churchId, postId);
  const isLoaded = post !== undefined;
  const header = <DetailHeader title={cache?.church.name ?? ''} />;

  useEffect(() => {
    if (isLoaded) markPostRead(postId);
  }, [isLoaded, postId]);

  if (!post) {
    return (
      <ScrollScreen header={header}>
        {isUnavailable ? (
          <EmptyState
            icon={FileX}
            tone="neutral"
            title="This post is no longer available"
            message="The church has taken it down, or it is in a list that you don’t follow."
          />
        ) : (
          <QueryFallback query={query} skeleton={<Skeleton cardCount={1} lineCount={3} />} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <VStack gap="sm">
        <AppText variant="overline">{formatListNames(post.listIds, cache?.lists ?? [])}</AppText>
        <AppText variant="screenTitle" role="heading">
          {post.title}
        </AppText>
        <AppText variant="caption">
          {joinParts(
            [formatInstant(post.publishAt, 'longDateWithYear'), post.editedAt && 'Edited'],
            ' · ',
          )}
        </AppText>
        <PostBody body={post.body} />
      </VStack>
      <PostAttachments post={post} />
    </ScrollScreen>
  );
}
