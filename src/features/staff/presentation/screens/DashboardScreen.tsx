import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Shield from 'lucide-react-native/icons/shield';
import SquarePen from 'lucide-react-native/icons/square-pen';
import UserRound from 'lucide-react-native/icons/user-round';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RoundButton } from '@/components/ui/RoundButton';
import { ScrollScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { VStack } from '@/components/ui/Stack';
import { useStaffListsQuery } from '@/features/lists/presentation/hooks/useStaffListsQuery';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { routes } from '@/navigation/routes';

import { invalidateAccount } from '../../data/account.repository';
import { buildDashboardQuery } from '../../data/dashboard.repository';
import { ChurchSwitcher } from '../components/ChurchSwitcher';
import { StatisticTiles } from '../components/StatisticTiles';
import { SubscriberCounts } from '../components/SubscriberCounts';
import { ToolTiles } from '../components/ToolTiles';
import { useStaffChurch } from '../hooks/useStaffChurch';

export function DashboardScreen() {
  const church = useStaffChurch();
  const dashboard = useQuery(buildDashboardQuery(church.id));
  const lists = useStaffListsQuery(church.id);
  const refetch = () => Promise.all([dashboard.refetch(), lists.refetch(), invalidateAccount()]);
  const refreshControl = usePullToRefresh(refetch);

  const header = (
    <SectionHeader
      icon={Shield}
      overline="Staff"
      title={church.name}
      hasBackButton
      actions={
        <RoundButton
          label="Your account"
          icon={UserRound}
          onPress={() => router.push(routes.staffAccount)}
        />
      }
    />
  );
  return (
    <ScrollScreen header={header} refreshControl={refreshControl}>
      {dashboard.data && <OfflineBanner detail="These numbers may be out of date." />}
      {church.status === 'hidden' && (
        <Notice
          tone="warning"
          title="Hidden from readers"
          message="Nobody can find this church or read its news at the moment."
        />
      )}
      <VStack gap="md">
        <Button
          label="Write a post"
          icon={SquarePen}
          onPress={() => router.push(routes.newPost(church.id))}
        />
        <ChurchSwitcher />
      </VStack>
      {dashboard.data ? (
        <StatisticTiles dashboard={dashboard.data} />
      ) : (
        <QueryFallback query={{ ...dashboard, refetch }} skeleton={<Skeleton cardCount={2} />} />
      )}
      <ToolTiles />
      {dashboard.data &&
        (lists.data ? (
          <SubscriberCounts lists={lists.data} followerCount={dashboard.data.followerCount} />
        ) : (
          <QueryFallback query={lists} />
        ))}
    </ScrollScreen>
  );
}
