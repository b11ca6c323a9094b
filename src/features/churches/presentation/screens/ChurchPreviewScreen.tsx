import { router, useLocalSearchParams } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';

import type { ReaderList } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/Screen';
import { useFollow } from '@/features/subscriptions/presentation/hooks/useFollows';
import { useIsOnline } from '@/hooks/useIsOnline';
import { resetStack } from '@/navigation/resetStack';
import { routes } from '@/navigation/routes';

import { isChurchUnavailableError } from '../../data/church.repository';
import { ChurchIdentityCard } from '../components/ChurchIdentityCard';
import { ChurchQueryFallback } from '../components/ChurchQueryFallback';
import { FixedChurchGuard } from '../components/FixedChurchGuard';
import { ServiceTimesGroup } from '../components/ServiceTimesGroup';
import { UnclaimedChurchNotice } from '../components/UnclaimedChurchNotice';
import { useChurchQuery } from '../hooks/useChurchQuery';

export function ChurchPreviewScreen() {
  const { churchId } = useLocalSearchParams<{ churchId: string }>();
  return (
    <FixedChurchGuard>
      <ChurchPreview churchId={churchId} />
    </FixedChurchGuard>
  );
}

function ChurchPreview({ churchId }: { churchId: string }) {
  const isOnline = useIsOnline();
  const follow = useFollow(churchId);
  const query = useChurchQuery(churchId);
  const isUnavailable = isChurchUnavailableError(query.error);
  const church = isUnavailable ? undefined : query.data;

  const button = follow ? (
    <Button label="Open" onPress={() => resetStack(routes.churchHome(churchId))} />
  ) : (
    <Button
      label="Follow"
      isDisabled={!isOnline || !church}
      onPress={() => router.push(routes.listChoices(churchId))}
    />
  );

  return (
    <ScrollScreen
      header={<DetailHeader title="About this church" />}
      footer={!isUnavailable && button}
    >
      {church ? (
        <>
          {!follow && <OfflineBanner detail="Following needs a connection." />}
          <ChurchIdentityCard church={church} />
          <UnclaimedChurchNotice church={church} />
          <PublicListsGroup lists={church.lists} />
          <ServiceTimesGroup serviceTimes={church.serviceTimes} />
        </>
      ) : (
        <ChurchQueryFallback query={query} />
      )}
    </ScrollScreen>
  );
}

function PublicListsGroup({ lists }: { lists: ReaderList[] }) {
  const publicLists = lists.filter((list) => list.visibility === 'public');
  if (publicLists.length === 0) return null;

  return (
    <RowGroup heading="What you can follow">
      {publicLists.map((list) => (
        <Row key={list.id} icon={Newspaper} title={list.name} subtitle={list.description} />
      ))}
    </RowGroup>
  );
}
