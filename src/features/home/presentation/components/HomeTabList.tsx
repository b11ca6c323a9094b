import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CardList, type CardListProps } from '@/components/ui/CardList';
import { useTabBarClearance } from '@/components/ui/FloatingTabBar';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { VStack } from '@/components/ui/Stack';
import { useContentStyle } from '@/components/ui/useContentStyle';
import { ChurchBanner } from '@/features/churches/presentation/components/ChurchBanner';
import { UnclaimedChurchNotice } from '@/features/churches/presentation/components/UnclaimedChurchNotice';
import { SyncStatus } from '@/features/sync/presentation/components/SyncStatus';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/metrics';

import { FollowButton } from './FollowButton';
import { HomeHeader } from './HomeHeader';
import { useChurchHome } from '../hooks/useChurchHome';

const COLLAPSE_OFFSET = 56;

interface HomeTabListProps<Item> extends Partial<Omit<CardListProps<Item>, 'children'>> {
  /** Content between the church's banner and the list's items. */
  children?: ReactNode;
  /** Content drawn over the top of the list. */
  overlay?: ReactNode;
}

/**
 * The page of every church tab: collapsing header, sync status and pull-to-refresh. Until the
 * church has a cache, it shows the loading, error or offline state in place of its content.
 */
export function HomeTabList<Item>(props: HomeTabListProps<Item>) {
  const { children, overlay, data, renderItem, onScroll, ListEmptyComponent, ...listProps } = props;
  const styles = useStyles();
  const { cache, sync, follow } = useChurchHome();
  const { paddingHorizontal } = useContentStyle();
  const paddingBottom = useTabBarClearance();
  const refreshControl = usePullToRefresh(sync.refetch);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const church = cache?.church ?? follow?.church;

  const listHeader = (
    <VStack gap="lg" style={styles.listHeader}>
      <View style={[styles.banner, { marginHorizontal: -paddingHorizontal, paddingHorizontal }]}>
        {church && <ChurchBanner church={church} />}
      </View>
      <SyncStatus cache={cache} sync={sync} />
      {cache && <UnclaimedChurchNotice church={cache.church} />}
      {cache && !follow && <FollowButton churchId={cache.church.id} />}
      {cache && children}
      {cache === null && <QueryFallback query={sync} skeleton={<Skeleton lineCount={3} />} />}
    </VStack>
  );

  return (
    <Screen header={<HomeHeader churchName={church?.name} isCollapsed={isCollapsed} />}>
      <VStack fills>
        <CardList
          data={data ?? []}
          renderItem={renderItem}
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingTop: 0, paddingBottom }}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={cache ? ListEmptyComponent : null}
          onScroll={(event) => {
            setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET);
            onScroll?.(event);
          }}
          {...listProps}
        />
        {overlay}
      </VStack>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  listHeader: { paddingBottom: spacing.md },
  banner: {
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
}));
