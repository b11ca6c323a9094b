import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import type { ReaderList } from '@/api/generated/types.gen';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/store/toast';

import { JoinCodeSheet } from './JoinCodeSheet';

interface LockedListsGroupProps {
  /** The private lists that the device has not joined. */
  lists: ReaderList[];
  onJoin: (listId: string, code: string) => Promise<void>;
}

export function LockedListsGroup({ lists, onJoin }: LockedListsGroupProps) {
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const [selectedList, setSelectedList] = useState<ReaderList | null>(null);

  async function joinList(list: ReaderList, code: string): Promise<void> {
    await onJoin(list.id, code);
    setSelectedList(null);
    haptics.playSuccess();
    showToast(`You have joined ${list.name}`);
  }

  return (
    <>
      {lists.length > 0 && (
        <RowGroup heading="Private lists">
          {lists.map((list) => (
            <Row
              key={list.id}
              icon={Lock}
              tone="link"
              title={list.name}
              subtitle="Needs a join code"
              isDisabled={!isOnline}
              onPress={() => setSelectedList(list)}
            />
          ))}
        </RowGroup>
      )}
      {selectedList && (
        <JoinCodeSheet
          listName={selectedList.name}
          onJoin={(code) => joinList(selectedList, code)}
          onClose={() => setSelectedList(null)}
        />
      )}
    </>
  );
}
