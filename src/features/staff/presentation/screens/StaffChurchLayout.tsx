import { Redirect, Stack, useLocalSearchParams } from 'expo-router';

import { routes } from '@/navigation/routes';
import { useStaffSessionStore } from '@/store/staffSession';

import { StaffChurchContext } from '../hooks/useStaffChurch';

/** Admits only the church's signed-in staff. */
export function StaffChurchLayout() {
  const { churchId } = useLocalSearchParams<{ churchId: string }>();
  const session = useStaffSessionStore((state) => state.session);
  const church = session?.staffUser.churches.find(({ id }) => id === churchId);
  if (!church) return <Redirect href={routes.staff} />;

  return (
    <StaffChurchContext value={church}>
      <Stack screenOptions={{ headerShown: false }} />
    </StaffChurchContext>
  );
}
