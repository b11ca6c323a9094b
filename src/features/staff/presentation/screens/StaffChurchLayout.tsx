import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { routes } from '@/navigation/routes';
import { saveLastChurchId } from '@/store/staffSession';
import { useTheme } from '@/theme/ThemeProvider';

import { subscribeToAccessRefusals } from '../../data/account.repository';
import { useStaffChurches } from '../hooks/useStaffAccount';
import { StaffChurchContext } from '../hooks/useStaffChurch';

/** Admits only the church's signed-in staff. */
export function StaffChurchLayout() {
  const { churchId } = useLocalSearchParams<{ churchId: string }>();
  const { colors } = useTheme();
  const church = useStaffChurches().find(({ id }) => id === churchId);
  useEffect(() => subscribeToAccessRefusals(), []);
  useEffect(() => void saveLastChurchId(churchId), [churchId]);
  if (!church) return <Redirect href={routes.staff} />;

  return (
    <StaffChurchContext value={church}>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      />
    </StaffChurchContext>
  );
}
