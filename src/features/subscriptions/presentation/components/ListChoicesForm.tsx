import { useMutation } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { describeError } from '@/api/errorMessages';
import type { ChurchDetail } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { useNotificationPermission } from '@/features/notifications/presentation/hooks/useNotificationPermission';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { askConfirmation } from '@/store/dialog';

import { ListChoiceCard } from './ListChoiceCard';
import { LockedListsGroup } from './LockedListsGroup';
import { joinPrivateList, reloadChurchLists, saveListChoices } from '../../data/follow.repository';
import { FOLLOW_ERROR_MESSAGES } from '../../domain/followErrors';
import { canChooseList } from '../../domain/listChoices';
import { useFollow } from '../hooks/useFollows';
import { useListChoices } from '../hooks/useListChoices';

interface ListChoicesFormProps {
  church: ChurchDetail;
  header: ReactNode;
  onSaved: () => void;
}

function askToDiscardChoices(): Promise<boolean> {
  return askConfirmation({
    title: 'Leave without saving?',
    message: 'The changes to your lists have not been saved.',
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep choosing',
    isDestructive: true,
  });
}

export function ListChoicesForm({ church, header, onSaved }: ListChoicesFormProps) {
  const services = useServices();
  const isOnline = useIsOnline();
  const follow = useFollow(church.id);
  const { permission, askWithReason } = useNotificationPermission();
  const { rows, input, hasChanges, editChoices } = useListChoices(church, follow);
  const allowExit = useDiscardGuard(hasChanges, askToDiscardChoices);
  const canNotify = permission !== 'denied' && input.notifyEnabled;

  const save = useMutation({
    mutationFn: () => saveListChoices(services, input),
    onSuccess: async () => {
      services.haptics.playSuccess();
      await askWithReason(church.name);
      allowExit();
      onSaved();
    },
    onError: () => reloadChurchLists(church.id),
  });

  async function joinList(listId: string, code: string): Promise<void> {
    if (follow) return joinPrivateList(services, listId, code);

    // The join creates a follow with only that list. The switches keep their values meanwhile,
    // and are saved at once, so that a reader who leaves now still has the public lists.
    editChoices(input.lists);
    await joinPrivateList(services, listId, code);
    await saveListChoices(services, input);
  }

  const footer = (
    <>
      {save.error && (
        <Notice tone="danger" message={describeError(save.error, FOLLOW_ERROR_MESSAGES)} />
      )}
      <Button label="Save" isBusy={save.isPending} isDisabled={!isOnline} onPress={save.mutate} />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <OfflineBanner detail="Saving needs a connection." />
      <AppText>{`Choose what you hear about from ${church.name}. You can change this at any time.`}</AppText>
      {!canNotify && (
        <Notice icon={BellOff} message="Notifications are off. You can turn them on in Settings." />
      )}
      <VStack gap="md">
        {rows.map(({ list, choice }) => (
          <ListChoiceCard
            key={list.id}
            list={list}
            choice={choice}
            canNotify={canNotify}
            onChange={(newChoice) => editChoices([newChoice])}
          />
        ))}
        {!input.lists.some(({ subscribed }) => subscribed) && (
          <Notice message="With no list on, you’ll see the church’s public posts, but you won’t get any notifications." />
        )}
      </VStack>
      <LockedListsGroup
        lists={church.lists.filter((list) => !canChooseList(list, follow))}
        onJoin={joinList}
      />
    </ScrollScreen>
  );
}
