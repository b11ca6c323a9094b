import Bell from 'lucide-react-native/icons/bell';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Newspaper from 'lucide-react-native/icons/newspaper';

import type { ListChoice, ReaderList } from '@/api/generated/types.gen';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { askConfirmation } from '@/store/dialog';

interface ListChoiceCardProps {
  list: ReaderList;
  choice: ListChoice;
  canNotify: boolean;
  onChange: (choice: ListChoice) => void;
}

function askToLeaveList(listName: string): Promise<boolean> {
  return askConfirmation({
    title: `Leave ${listName}?`,
    message: 'This list is private. Once you save, you’ll need its code to join again.',
    confirmLabel: 'Leave list',
    cancelLabel: 'Stay in list',
    isDestructive: true,
  });
}

export function ListChoiceCard({ list, choice, canNotify, onChange }: ListChoiceCardProps) {
  const isPrivate = list.visibility === 'private';

  async function setSubscribed(subscribed: boolean): Promise<void> {
    if (isPrivate && !subscribed && !(await askToLeaveList(list.name))) return;
    onChange({ ...choice, subscribed });
  }

  return (
    <RowGroup>
      <SwitchRow
        icon={isPrivate ? LockOpen : Newspaper}
        tone={isPrivate ? 'link' : 'accent'}
        title={list.name}
        subtitle={list.description}
        spokenLabel={list.name}
        value={choice.subscribed}
        onChange={setSubscribed}
      />
      {choice.subscribed && (
        <SwitchRow
          icon={Bell}
          tone="neutral"
          title="Notify me"
          spokenLabel={`Notifications for ${list.name}`}
          value={choice.pushEnabled}
          isDisabled={!canNotify}
          onChange={(pushEnabled) => onChange({ ...choice, pushEnabled })}
        />
      )}
    </RowGroup>
  );
}
