import { router } from 'expo-router';

import type { ChurchSummary } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/Screen';
import { ChurchUnavailableState } from '@/features/churches/presentation/components/ChurchUnavailableState';
import { useUnfollow } from '@/features/subscriptions/presentation/hooks/useUnfollow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { routes } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';

import { HomeHeader } from './HomeHeader';

function openMyChurches(): void {
  router.dismissTo(routes.myChurches);
}

/** `followedChurch` is undefined if the device does not follow the church. */
export function UnavailableChurchHome({ followedChurch }: { followedChurch?: ChurchSummary }) {
  const { fixedChurchId } = useServices().config;
  const isOnline = useIsOnline();
  const { askToUnfollow, isUnfollowing } = useUnfollow(openMyChurches);

  return (
    <ScrollScreen header={<HomeHeader churchName={followedChurch?.name} isCollapsed />}>
      <OfflineBanner detail="Changes need a connection." />
      <ChurchUnavailableState>
        {fixedChurchId === null && (
          <>
            <Button label="Go to My churches" isCompact onPress={openMyChurches} />
            {followedChurch && (
              <Button
                label="Unfollow this church"
                variant="destructive"
                isCompact
                isBusy={isUnfollowing}
                isDisabled={!isOnline}
                onPress={() => askToUnfollow(followedChurch)}
              />
            )}
          </>
        )}
      </ChurchUnavailableState>
    </ScrollScreen>
  );
}
