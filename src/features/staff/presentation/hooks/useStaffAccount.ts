import { useQuery } from '@tanstack/react-query';

import type { StaffAccount, StaffChurch } from '@/api/generated/types.gen';
import { useServices } from '@/services/ServicesContext';
import { useStaffSessionStore } from '@/store/staffSession';

import { accountQuery } from '../../data/account.repository';

/** Returns the stored account at once, and refreshes it. Undefined when signed out. */
export function useStaffAccount(): StaffAccount | undefined {
  const account = useStaffSessionStore((state) => state.session?.staffUser);
  useQuery({ ...accountQuery, enabled: account !== undefined });
  return account;
}

/** The churches that the user manages in this app. A custom-named app has only its own. */
export function useStaffChurches(): StaffChurch[] {
  const { fixedChurchId } = useServices().config;
  const churches = useStaffAccount()?.churches ?? [];
  return churches.filter(({ id }) => fixedChurchId === null || id === fixedChurchId);
}

/** The church whose dashboard opens first: the one used last. */
export function useDefaultStaffChurch(): StaffChurch | undefined {
  const churches = useStaffChurches();
  const lastChurchId = useStaffSessionStore((state) => state.lastChurchId);
  return churches.find(({ id }) => id === lastChurchId) ?? churches[0];
}
