import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { invalidateRegistration } from '@/features/subscriptions/data/follow.repository';
import type { NotificationPermission } from '@/services/notifications';
import { useServices } from '@/services/ServicesContext';
import { askConfirmation } from '@/store/dialog';

interface NotificationPermissionControls {
  /** Undefined until it is read. It is read again on return from the phone's settings. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt. */
  requestPermission: () => Promise<void>;
  /** Gives the reason first. Does nothing once the reader has answered the system's prompt. */
  askWithReason: (churchName: string) => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionControls {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const permissionQuery = queryOptions({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.getPermission(),
    networkMode: 'always',
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(permissionQuery.queryKey, await notifier.requestPermission());
    void invalidateRegistration();
  }

  async function askWithReason(churchName: string): Promise<void> {
    if ((await notifier.getPermission()) !== 'undetermined') return;
    const isConfirmed = await askConfirmation({
      title: 'Get news as it happens?',
      message: `Allow notifications to hear from ${churchName} about news, reminders and cancelled services.`,
      confirmLabel: 'Allow notifications',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await requestPermission();
  }

  return { permission: useQuery(permissionQuery).data, requestPermission, askWithReason };
}
