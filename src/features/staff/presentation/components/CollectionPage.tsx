import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

interface CollectionPageProps<Item> {
  title: string;
  query: UseQueryResult<Item[]>;
  addButton: { label: string; icon: LucideIcon; onPress: () => void };
  children: (items: Item[]) => ReactNode;
}

/** The layout of a short collection that staff edit in sheets, in each state of `query`. */
export function CollectionPage<Item>(props: CollectionPageProps<Item>) {
  const { title, query, addButton, children: renderItems } = props;
  const isOnline = useIsOnline();
  const refreshControl = usePullToRefresh(query.refetch);

  return (
    <ScrollScreen
      header={<DetailHeader title={title} />}
      refreshControl={refreshControl}
      footer={query.data && <Button {...addButton} isDisabled={!isOnline} />}
    >
      {query.data ? (
        <>
          <OfflineBanner detail="Changes need a connection." />
          {renderItems(query.data)}
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </ScrollScreen>
  );
}
