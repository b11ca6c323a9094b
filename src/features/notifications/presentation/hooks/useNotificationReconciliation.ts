import { useEffect } from 'react';

import { useFollows } from '@/features/subscriptions/presentation/hooks/useFollows';
import { subscribeToCacheChanges } from '@/features/sync/data/sync.repository';
import { useServices } from '@/services/ServicesContext';
import { useReadMarksStore } from '@/store/readMarks';

import { useNotificationPermission } from './useNotificationPermission';
import { reconcileBadge, reconcileNotifications } from '../../data/reconciliation';

/** Keeps the icon's badge and the scheduled reminders in step with what they are derived from. */
export function useNotificationReconciliation(): void {
  const { notifier } = useServices();
  const { permission } = useNotificationPermission();
  const follows = useFollows();

  useEffect(() => {
    if (permission) void reconcileNotifications(notifier);
  }, [notifier, permission, follows]);
  useEffect(() => subscribeToCacheChanges(() => void reconcileNotifications(notifier)), [notifier]);
  useEffect(() => useReadMarksStore.subscribe(() => void reconcileBadge(notifier)), [notifier]);
}
