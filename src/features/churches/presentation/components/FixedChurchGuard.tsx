import { Redirect } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { useServices } from '@/services/ServicesContext';

/**
 * A custom-named app renders `children` only if `churchId` is its own church, and otherwise
 * returns to its start. Omit `churchId` for a screen that only the directory app has.
 */
export function FixedChurchGuard({ churchId, children }: PropsWithChildren<{ churchId?: string }>) {
  const { fixedChurchId } = useServices().config;
  return fixedChurchId === null || fixedChurchId === churchId ? children : <Redirect href="/" />;
}
