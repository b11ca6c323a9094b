import type { FlashListRef } from '@shopify/flash-list';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useRef, useState } from 'react';

import type { ReaderPost } from '@/api/generated/types.gen';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { NextEventCard } from '@/features/events/presentation/components/NextEventCard';
import { HomeTabList } from '@/features/home/presentation/components/HomeTabList';
import { useChurchHome } from '@/features/home/presentation/hooks/useChurchHome';
import { formatListNames, selectVisibleLists } from '@/features/subscriptions/domain/listChoices';
import { useNow } from '@/hooks/useNow';
import { useReadMarksStore } from '@/store/readMarks';
import { formatTimeAgo } from '@/utils/dates';

import { isPostUnread } from '../../domain/unread';
import { FeedFooter } from '../components/FeedFooter';
import { NewPostsButton } from '../components/NewPostsButton';
import { HeroPostCard, PostCard } from '../components/PostCard';
import { useFeed } from '../hooks/useFeed';
import { useNewPosts } from '../hooks/useNewPosts';

export function NewsScreen() {
  const { cache, follow } = useChurchHome();
  const now = useNow();
  const readAtByPostId = useReadMarksStore((state) => state.readAtByPostId);
  const [chosenListId, setChosenListId] = useState<string | null>(null);
  const lists = selectVisibleLists(cache?.lists ?? [], follow);
  const selectedList = lists.find((list) => list.id === chosenListId);
  const feed = useFeed(cache, selectedList?.id ?? null);
  const newPosts = useNewPosts(feed.posts, cache?.posts);
  const listRef = useRef<FlashListRef<ReaderPost>>(null);

  function scrollToNewPosts(): void {
    listRef.current?.scrollToTop({ animated: false });
    newPosts.showNewPosts();
  }

  const emptyState = (
    <EmptyState
      icon={Newspaper}
      title={selectedList ? `Nothing in ${selectedList.name} yet` : 'No news yet'}
      message="When the church posts something, it will appear here."
    />
  );

  return (
    <HomeTabList
      ref={listRef}
      data={newPosts.visiblePosts}
      onScroll={newPosts.onScroll}
      overlay={newPosts.hasNewPosts && <NewPostsButton onPress={scrollToNewPosts} />}
      keyExtractor={(post) => post.id}
      renderItem={({ item: post, index }) => {
        const CardComponent = index === 0 && post.pinned ? HeroPostCard : PostCard;
        return (
          <CardComponent
            post={post}
            listNames={formatListNames(post.listIds, lists)}
            timeAgo={formatTimeAgo(post.publishAt, now)}
            isUnread={isPostUnread(post, follow, readAtByPostId)}
          />
        );
      }}
      // The list reports its end after each change of data, so only the button retries a failure.
      onEndReached={feed.olderPostsError ? undefined : feed.loadOlderPosts}
      ListEmptyComponent={feed.hasOlderPosts ? null : emptyState}
      ListFooterComponent={<FeedFooter feed={feed} />}
    >
      <NextEventCard />
      {lists.length > 1 && (
        <ChipRow label="Show posts from">
          <Chip label="All" isSelected={!selectedList} onPress={() => setChosenListId(null)} />
          {lists.map((list) => (
            <Chip
              key={list.id}
              label={list.name}
              isSelected={list === selectedList}
              onPress={() => setChosenListId(list.id)}
            />
          ))}
        </ChipRow>
      )}
    </HomeTabList>
  );
}
