import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { routes } from '@/navigation/routes';
import { saveLastChurchId } from '@/store/staffSession';

import { StaffStack } from '../components/StaffStack';
import { useStaffChurches } from '../hooks/useStaffAccount';
import { StaffChurchContext } from '../hooks/useStaffChurch';

/** Admits only the church's signed-in staff. */
export function StaffChurchLayout() {
  const { churchId } = useLocalSearchParams<{ churchId: string }>();
  const church = useStaffChurches().find(({ id }) => id === churchId);
  useEffect(() => void saveLastChurchId(churchId), [churchId]);
  if (!church) return <Redirect href={routes.staff} />;

  return (
    <StaffChurchContext value={church}>
      <StaffStack />
    </StaffChurchContext>
  );
}
