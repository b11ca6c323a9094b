import { useMutation } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import Church from 'lucide-react-native/icons/church';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { DetailHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { routes } from '@/navigation/routes';

import { invalidateAccount } from '../../data/account.repository';
import { useDefaultStaffChurch, useStaffAccount } from '../hooks/useStaffAccount';

/** Leads to a dashboard, and stays only for a user who has no church. */
export function StaffEntryScreen() {
  const account = useStaffAccount();
  const church = useDefaultStaffChurch();
  const isOnline = useIsOnline();
  const refresh = useMutation({ mutationFn: invalidateAccount });
  if (!account) return null;
  if (church) return <Redirect href={routes.dashboard(church.id)} />;

  return (
    <ScrollScreen header={<DetailHeader title="Staff" />}>
      <OfflineBanner detail="Checking needs a connection." />
      <EmptyState
        icon={Church}
        title="You’re not on a church’s staff"
        message={`Ask an owner at your church to invite ${account.email}. Its dashboard will then open here.`}
      >
        <Button
          label="Check again"
          isBusy={refresh.isPending}
          isDisabled={!isOnline}
          onPress={refresh.mutate}
        />
        <Button
          label="Your account"
          variant="secondary"
          onPress={() => router.push(routes.staffAccount)}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
