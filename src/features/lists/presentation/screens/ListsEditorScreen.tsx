import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { StaffList } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/Headers';
import { MoveButtons } from '@/components/ui/MoveButtons';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { useMoveItem } from '@/features/staff/presentation/hooks/useMoveItem';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { buildStaffListsQuery, updateList } from '../../data/list.repository';
import { ListSheet } from '../components/ListSheet';
import { StaffListCard } from '../components/StaffListCard';
import { useStaffListsQuery } from '../hooks/useStaffListsQuery';

export function ListsEditorScreen() {
  const { id: churchId } = useStaffChurch();
  const isOnline = useIsOnline();
  const query = useStaffListsQuery(churchId);
  const refreshControl = usePullToRefresh(query.refetch);
  const moveList = useMoveItem(buildStaffListsQuery(churchId).queryKey, ({ id, index }) =>
    updateList(churchId, id, { sortOrder: index }),
  );
  const [sheet, setSheet] = useState<{ list?: StaffList } | null>(null);
  const lists = query.data;
  const header = <DetailHeader title="Lists" />;

  if (!lists) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }
  return (
    <>
      <ScrollScreen
        header={header}
        refreshControl={refreshControl}
        footer={
          <Button
            label="Add a list"
            icon={Plus}
            isDisabled={!isOnline}
            onPress={() => setSheet({})}
          />
        }
      >
        <OfflineBanner detail="Changing lists needs a connection." />
        <AppText>
          Every post and event goes to one or more lists, and people choose which ones they hear
          from.
        </AppText>
        <VStack gap="md">
          {lists.map((list, index) => (
            <StaffListCard
              key={list.id}
              list={list}
              onEdit={() => setSheet({ list })}
              actions={
                <MoveButtons
                  name={list.name}
                  index={index}
                  itemCount={lists.length}
                  onMove={(newIndex) => moveList({ id: list.id, index: newIndex })}
                />
              }
            />
          ))}
        </VStack>
      </ScrollScreen>
      {sheet && <ListSheet list={sheet.list} onClose={() => setSheet(null)} />}
    </>
  );
}
