import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { StaffList } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { MoveButtons } from '@/components/ui/MoveButtons';
import { VStack } from '@/components/ui/Stack';
import { CollectionPage } from '@/features/staff/presentation/components/CollectionPage';
import { useMoveItem } from '@/features/staff/presentation/hooks/useMoveItem';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';

import { buildStaffListsQuery, updateList } from '../../data/list.repository';
import { ListSheet } from '../components/ListSheet';
import { StaffListCard } from '../components/StaffListCard';
import { useStaffListsQuery } from '../hooks/useStaffListsQuery';

export function ListsEditorScreen() {
  const { id: churchId } = useStaffChurch();
  const query = useStaffListsQuery(churchId);
  const moveList = useMoveItem(buildStaffListsQuery(churchId).queryKey, ({ id, index }) =>
    updateList(churchId, id, { sortOrder: index }),
  );
  const [sheet, setSheet] = useState<{ list?: StaffList } | null>(null);

  return (
    <>
      <CollectionPage
        title="Lists"
        query={query}
        addButton={{ label: 'Add a list', icon: Plus, onPress: () => setSheet({}) }}
      >
        {(lists) => (
          <>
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
          </>
        )}
      </CollectionPage>
      {sheet && <ListSheet list={sheet.list} onClose={() => setSheet(null)} />}
    </>
  );
}
