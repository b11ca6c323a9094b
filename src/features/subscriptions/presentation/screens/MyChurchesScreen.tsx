import { router } from 'expo-router';
import Church from 'lucide-react-native/icons/church';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { ChurchSummary } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { FixedChurchGuard } from '@/features/churches/presentation/components/FixedChurchGuard';
import { SettingsButton } from '@/features/settings/presentation/components/SettingsButton';
import { invalidateSync } from '@/features/sync/data/sync.repository';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { routes } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';

import { invalidateRegistration } from '../../data/follow.repository';
import { ChurchOptionsSheet } from '../components/ChurchOptionsSheet';
import { FollowedChurchCard } from '../components/FollowedChurchCard';
import { SwipeToUnfollow } from '../components/SwipeToUnfollow';
import { useFollows } from '../hooks/useFollows';
import { useUnfollow } from '../hooks/useUnfollow';

export function MyChurchesScreen() {
  return (
    <FixedChurchGuard>
      <MyChurches />
    </FixedChurchGuard>
  );
}

function openSearch(): void {
  router.push(routes.search);
}

function openChurch(churchId: string): void {
  router.push(routes.churchHome(churchId));
}

function MyChurches() {
  const { appName } = useServices().config;
  const isOnline = useIsOnline();
  const follows = useFollows();
  const { askToUnfollow } = useUnfollow();
  const [selectedChurch, setSelectedChurch] = useState<ChurchSummary | null>(null);
  const refreshControl = usePullToRefresh(() =>
    Promise.all([
      invalidateRegistration(),
      ...follows.map(({ church }) => invalidateSync(church.id)),
    ]),
  );
  const header = (
    <SectionHeader
      icon={Church}
      overline={appName}
      title="My churches"
      actions={<SettingsButton />}
    />
  );

  if (follows.length === 0) {
    return (
      <ScrollScreen header={header} refreshControl={refreshControl}>
        <EmptyState
          icon={Church}
          title="You don’t follow a church yet"
          message="Find yours to see its news, calendar and contact details here."
        >
          <Button label="Find your church" isCompact onPress={openSearch} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header} refreshControl={refreshControl}>
      <OfflineBanner detail="You can still read saved news." />
      <VStack gap="md">
        {follows.map((follow) => (
          <SwipeToUnfollow
            key={follow.church.id}
            isEnabled={isOnline}
            onSwipe={() => askToUnfollow(follow.church)}
            renderCard={(isSwiping) => (
              <FollowedChurchCard
                follow={follow}
                onOpen={isSwiping ? undefined : () => openChurch(follow.church.id)}
                onShowOptions={() => setSelectedChurch(follow.church)}
              />
            )}
          />
        ))}
      </VStack>
      <Button label="Follow another church" icon={Plus} variant="tinted" onPress={openSearch} />
      {selectedChurch && (
        <ChurchOptionsSheet
          church={selectedChurch}
          onUnfollow={() => askToUnfollow(selectedChurch)}
          onClose={() => setSelectedChurch(null)}
        />
      )}
    </ScrollScreen>
  );
}
