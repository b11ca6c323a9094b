import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PostStatusSchema } from '@/api/generated/schemas.gen';
import type { PostStatus } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { DetailHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { useStaffListsQuery } from '@/features/lists/presentation/hooks/useStaffListsQuery';
import { CLOSED_PHONE_NOTE } from '@/features/notifications/domain/pushDelivery';
import { FeedFooter } from '@/features/posts/presentation/components/FeedFooter';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { formatListNames } from '@/features/subscriptions/domain/listChoices';
import { useNow } from '@/hooks/useNow';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { routes } from '@/navigation/routes';
import { spacing } from '@/theme/metrics';

import { buildUnsentPostsQuery } from '../../data/postEdit.repository';
import { buildPostCountsQuery, buildStaffPostsQuery } from '../../data/staffPost.repository';
import { formatPostTime } from '../../domain/postStatus';
import { StaffPostCard } from '../components/StaffPostCard';
import { StatusFilter } from '../components/StatusFilter';
import { UnsentPostsGroup } from '../components/UnsentPostsGroup';
import { useEditOwner } from '../hooks/useEditOwner';
import { usePostActions } from '../hooks/usePostActions';

const EMPTY_STATES: Record<PostStatus | 'all', { title: string; message: string }> = {
  all: { title: 'No posts yet', message: 'Share a notice, some news or this week’s newsletter.' },
  draft: { title: 'No drafts', message: 'Save a post as a draft, and it will wait for you here.' },
  scheduled: {
    title: 'Nothing scheduled',
    message: 'When you write a post, choose “Later” to have it go out by itself.',
  },
  published: { title: 'Nothing published', message: 'Posts that readers can see appear here.' },
  withdrawn: { title: 'Nothing withdrawn', message: 'Posts that you take down are kept here.' },
};

export function StaffPostsScreen() {
  const church = useStaffChurch();
  const now = useNow();
  const params = useLocalSearchParams<{ status?: string }>();
  const [status, setStatus] = useState(
    PostStatusSchema.enum.find((name) => name === params.status),
  );
  const postsQuery = useInfiniteQuery(buildStaffPostsQuery(church.id, status));
  const countsQuery = useQuery(buildPostCountsQuery(church.id));
  const { data: unsentPosts = [] } = useQuery(buildUnsentPostsQuery(useEditOwner()));
  const { data: lists = [] } = useStaffListsQuery(church.id);
  const actions = usePostActions(church.id);
  const refreshControl = usePullToRefresh(() =>
    Promise.all([postsQuery.refetch(), countsQuery.refetch()]),
  );
  const posts = postsQuery.data?.pages.flatMap((page) => page.items);

  function loadOlderPosts(): void {
    if (postsQuery.hasNextPage && !postsQuery.isFetching) void postsQuery.fetchNextPage();
  }

  return (
    <Screen header={<DetailHeader title="Posts" />}>
      <CardList
        data={posts}
        keyExtractor={(post) => post.id}
        renderItem={({ item: post }) => (
          <StaffPostCard
            post={post}
            listNames={formatListNames(post.listIds, lists)}
            timeText={formatPostTime(post, church.timeZone, now)}
            actions={actions}
          />
        )}
        refreshControl={refreshControl}
        // Each render repeats the call at the end of the list, so a failed page would loop.
        onEndReached={postsQuery.isFetchNextPageError ? undefined : loadOlderPosts}
        ListHeaderComponent={
          <VStack gap="xl" style={styles.header}>
            {posts && <OfflineBanner detail="You can still write, and publish later." />}
            <Button
              label="Write a post"
              icon={SquarePen}
              onPress={() => router.push(routes.newPost(church.id))}
            />
            <UnsentPostsGroup unsentPosts={unsentPosts} />
            <StatusFilter counts={countsQuery.data} value={status} onChange={setStatus} />
            {status === 'published' && <Notice tone="neutral" message={CLOSED_PHONE_NOTE} />}
          </VStack>
        }
        ListEmptyComponent={
          posts ? (
            <EmptyState icon={Newspaper} {...EMPTY_STATES[status ?? 'all']} />
          ) : (
            <QueryFallback query={postsQuery} />
          )
        }
        ListFooterComponent={
          <FeedFooter
            feed={{
              hasOlderPosts: postsQuery.hasNextPage,
              isLoadingOlderPosts: postsQuery.isFetchingNextPage,
              olderPostsError: postsQuery.isFetchNextPageError ? postsQuery.error : null,
              loadOlderPosts,
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.lg } });
