import { Redirect } from 'expo-router';
import { useEffect } from 'react';

import { routes } from '@/navigation/routes';

import { subscribeToAccessRefusals } from '../../data/account.repository';
import { StaffStack } from '../components/StaffStack';
import { useStaffAccount } from '../hooks/useStaffAccount';

/** Replaces every staff screen with sign-in when there is no session. */
export function StaffLayout() {
  const account = useStaffAccount();
  useEffect(() => subscribeToAccessRefusals(), []);
  return account ? <StaffStack /> : <Redirect href={routes.signIn} />;
}
