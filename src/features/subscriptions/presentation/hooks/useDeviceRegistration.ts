import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToCacheChanges } from '@/features/sync/data/sync.repository';
import { useServices } from '@/services/ServicesContext';

import { buildRegistrationQuery, invalidateRegistration } from '../../data/follow.repository';

/** Keeps the push token and the follows current: at launch, in the foreground, on reconnect. */
export function useDeviceRegistration(): void {
  useQuery(buildRegistrationQuery(useServices()));

  // A sync resets when staff remove a subscription, or the operator hides or restores the church.
  useEffect(
    () =>
      subscribeToCacheChanges(({ isReset }) => {
        if (isReset) void invalidateRegistration();
      }),
    [],
  );
}
