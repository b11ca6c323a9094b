import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Newspaper from 'lucide-react-native/icons/newspaper';

import { describeError } from '@/api/errorMessages';
import type { ChurchFollow, SubscriptionsInput } from '@/api/generated/types.gen';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useNotificationPermission } from '@/features/notifications/presentation/hooks/useNotificationPermission';
import {
  reloadChurchLists,
  saveListChoices,
} from '@/features/subscriptions/data/follow.repository';
import { FOLLOW_ERROR_MESSAGES } from '@/features/subscriptions/domain/followErrors';
import { useSyncedChurch } from '@/features/sync/presentation/hooks/useSyncedChurch';
import { useIsOnline } from '@/hooks/useIsOnline';
import { routes } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/store/toast';

function buildSavedInput(follow: ChurchFollow): SubscriptionsInput {
  return {
    churchId: follow.church.id,
    notifyEnabled: follow.notifyEnabled,
    lists: follow.subscriptions.map((subscription) => ({ ...subscription, subscribed: true })),
  };
}

export function ChurchNotificationsGroup({ follow }: { follow: ChurchFollow }) {
  const { church } = follow;
  const services = useServices();
  const isOnline = useIsOnline();
  const { permission } = useNotificationPermission();
  const { cache } = useSyncedChurch(church.id);
  const save = useMutation({
    mutationFn: (newInput: SubscriptionsInput) => saveListChoices(services, newInput),
    onError: (error) => {
      showToast(describeError(error, FOLLOW_ERROR_MESSAGES), 'danger');
      reloadChurchLists(church.id);
    },
  });
  // A switch moves at once, and moves back if the save fails.
  const input = save.isPending ? save.variables : buildSavedInput(follow);
  const isDisabled = !isOnline || permission === 'denied';

  function setPushEnabled(listId: string, pushEnabled: boolean): void {
    const lists = input.lists.map((choice) =>
      choice.listId === listId ? { ...choice, pushEnabled } : choice,
    );
    save.mutate({ ...input, lists });
  }

  return (
    <RowGroup heading={church.name}>
      <SwitchRow
        icon={Bell}
        title="Notifications"
        subtitle={input.lists.length > 0 ? 'From this church' : 'Choose a list to get them'}
        spokenLabel={`Notifications from ${church.name}`}
        value={input.notifyEnabled}
        isDisabled={isDisabled}
        onChange={(notifyEnabled) => save.mutate({ ...input, notifyEnabled })}
      />
      {cache?.lists.map((list) => {
        const choice = input.lists.find(({ listId }) => listId === list.id);
        return (
          choice && (
            <SwitchRow
              key={list.id}
              icon={Newspaper}
              tone="neutral"
              title={list.name}
              subtitle="Notify me about this list"
              spokenLabel={`Notifications for ${list.name}`}
              value={choice.pushEnabled}
              isDisabled={isDisabled || !input.notifyEnabled}
              onChange={(pushEnabled) => setPushEnabled(list.id, pushEnabled)}
            />
          )
        );
      })}
      <Row
        icon={ListChecks}
        tone="link"
        title="Choose your lists"
        spokenLabel={`Choose your lists for ${church.name}`}
        onPress={() => router.push(routes.listChoices(church.id))}
      />
    </RowGroup>
  );
}
