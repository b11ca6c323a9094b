import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { type ReactNode, useState } from 'react';

import { describeError } from '@/api/errorMessages';
import type { ChurchDetail, ListChoice } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useNotificationPermission } from '@/features/notifications/presentation/hooks/useNotificationPermission';
import { useIsOnline } from '@/hooks/useIsOnline';
import { routes } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';

import { saveListChoices } from '../../data/follow.repository';
import { getListChoice } from '../../domain/listChoices';
import { useFollow } from '../hooks/useFollows';

export function ListChoicesForm({ church, header }: { church: ChurchDetail; header: ReactNode }) {
  const services = useServices();
  const isOnline = useIsOnline();
  const follow = useFollow(church.id);
  const { askWithReason } = useNotificationPermission();
  const [edits, setEdits] = useState<Record<string, ListChoice>>({});
  const rows = church.lists
    .filter((list) => list.visibility === 'public')
    .map((list) => ({ list, choice: edits[list.id] ?? getListChoice(list, follow) }));
  const editChoice = (choice: ListChoice) => setEdits({ ...edits, [choice.listId]: choice });

  const save = useMutation({
    mutationFn: () =>
      saveListChoices(services, {
        churchId: church.id,
        notifyEnabled: follow?.notifyEnabled ?? true,
        lists: rows.map(({ choice }) => choice),
      }),
    onSuccess: async () => {
      await askWithReason(church.name);
      if (router.canDismiss()) router.dismissAll();
      router.replace(routes.churchHome(church.id));
    },
  });

  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          {save.error && <Notice tone="danger" message={describeError(save.error)} />}
          <Button
            label="Save"
            isBusy={save.isPending}
            isDisabled={!isOnline}
            onPress={save.mutate}
          />
        </>
      }
    >
      <OfflineBanner detail="Saving needs a connection." />
      <AppText>{`Choose what you hear about from ${church.name}. You can change this at any time.`}</AppText>
      <VStack gap="md">
        {rows.map(({ list, choice }) => (
          <RowGroup key={list.id}>
            <SwitchRow
              icon={Newspaper}
              title={list.name}
              subtitle={list.description}
              spokenLabel={list.name}
              value={choice.subscribed}
              onChange={(subscribed) => editChoice({ ...choice, subscribed })}
            />
            {choice.subscribed && (
              <SwitchRow
                icon={Bell}
                tone="neutral"
                title="Notify me"
                spokenLabel={`Notifications for ${list.name}`}
                value={choice.pushEnabled}
                onChange={(pushEnabled) => editChoice({ ...choice, pushEnabled })}
              />
            )}
          </RowGroup>
        ))}
      </VStack>
    </ScrollScreen>
  );
}
