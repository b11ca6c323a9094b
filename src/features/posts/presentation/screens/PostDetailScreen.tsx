import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useEffect } from 'react';

import type { ReaderList, ReaderPost } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { DetailHeader } from '@/components/ui/Headers';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RoundButton } from '@/components/ui/RoundButton';
import { ScrollScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { VStack } from '@/components/ui/Stack';
import { PostAttachments } from '@/features/attachments/presentation/components/PostAttachments';
import { formatListNames } from '@/features/subscriptions/domain/listChoices';
import { useReadingOrientation } from '@/hooks/useReadingOrientation';
import { markPostRead } from '@/store/readMarks';
import { formatInstant } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import { FullScreenControls, useFullScreenClearance } from '../components/FullScreenControls';
import { PostBody } from '../components/PostBody';
import { useReaderPost } from '../hooks/useReaderPost';

export function PostDetailScreen() {
  const { churchId, postId } = useLocalSearchParams<{ churchId: string; postId: string }>();
  const { post, cache, isUnavailable, query } = useReaderPost(churchId, postId);
  const { isLandscape, toggleLandscape } = useReadingOrientation();
  const fullScreenClearance = useFullScreenClearance();
  const isLoaded = post !== undefined;
  const title = cache?.church.name ?? '';

  useEffect(() => {
    if (isLoaded) markPostRead(postId);
  }, [isLoaded, postId]);

  if (!post) {
    return (
      <ScrollScreen header={<DetailHeader title={title} />}>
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

  const header = isLandscape ? (
    <FullScreenControls onExit={toggleLandscape} />
  ) : (
    <DetailHeader
      title={title}
      actions={<RoundButton label="Full screen" icon={Maximize} onPress={toggleLandscape} />}
    />
  );
  return (
    <ScrollScreen header={header}>
      <VStack gap="xxl" style={isLandscape && { paddingHorizontal: fullScreenClearance }}>
        <VStack gap="sm">
          <PostHeading post={post} lists={cache?.lists ?? []} />
          <PostBody body={post.body} isEnlarged={isLandscape} />
        </VStack>
        <PostAttachments post={post} />
      </VStack>
    </ScrollScreen>
  );
}

function PostHeading({ post, lists }: { post: ReaderPost; lists: ReaderList[] }) {
  const date = formatInstant(post.publishAt, 'longDateWithYear');
  return (
    <>
      <AppText variant="overline">{formatListNames(post.listIds, lists)}</AppText>
      <AppText variant="screenTitle" role="heading">
        {post.title}
      </AppText>
      <AppText variant="caption">{joinParts([date, post.editedAt && 'Edited'], ' · ')}</AppText>
    </>
  );
}
