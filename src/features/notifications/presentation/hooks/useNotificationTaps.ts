import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useFollows } from '@/features/subscriptions/presentation/hooks/useFollows';
import { routes } from '@/navigation/routes';
import type { NotificationTarget } from '@/services/notifications';
import { useServices } from '@/services/ServicesContext';

import { getTargetRoute } from '../../domain/notification';

/** Opens what a tapped notification is about, above its church so that Back leads there. */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const pathname = usePathname();
  // The launch screen's redirect would replace a screen that was opened before it.
  const isRedirecting = useFollows().length > 0 && pathname === '/';

  const openTarget = useEffectEvent((target: NotificationTarget) => {
    const homeRoute = routes.churchHome(target.churchId);
    const route = getTargetRoute(target);
    if (route === pathname) return;
    if (homeRoute !== pathname) router.push(homeRoute);
    if (route) router.push(route);
  });

  useEffect(() => {
    if (!isRedirecting) return notifier.onTap((target) => openTarget(target));
  }, [notifier, isRedirecting]);
}
