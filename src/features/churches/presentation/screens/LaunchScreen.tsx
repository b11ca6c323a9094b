import { useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/Screen';
import { SettingsButton } from '@/features/settings/presentation/components/SettingsButton';
import { buildRegistrationQuery } from '@/features/subscriptions/data/follow.repository';
import { useFollow, useFollows } from '@/features/subscriptions/presentation/hooks/useFollows';
import { routes } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';

import { ChurchSearch } from '../components/ChurchSearch';
import { FixedChurchHeader } from '../components/FixedChurchHeader';
import { SearchWelcome } from '../components/SearchWelcome';

export function LaunchScreen() {
  const { fixedChurchId } = useServices().config;
  return fixedChurchId === null ? (
    <DirectoryLaunch />
  ) : (
    <FixedChurchLaunch churchId={fixedChurchId} />
  );
}

function DirectoryLaunch() {
  const { appName } = useServices().config;
  const [firstFollow, secondFollow] = useFollows();
  if (secondFollow) return <Redirect href={routes.myChurches} />;
  if (firstFollow) return <Redirect href={routes.churchHome(firstFollow.church.id)} />;
  return (
    <ChurchSearch
      overline={`Welcome to ${appName}`}
      actions={<SettingsButton />}
      introduction={<SearchWelcome />}
    />
  );
}

function FixedChurchLaunch({ churchId }: { churchId: string }) {
  const follow = useFollow(churchId);
  // A phone that lost its stored follows gets them back from its registration, so wait for that.
  const registration = useQuery(buildRegistrationQuery(useServices()));
  if (follow) return <Redirect href={routes.churchHome(churchId)} />;
  if (registration.data) return <Redirect href={routes.listChoices(churchId)} />;
  return (
    <ScrollScreen header={<FixedChurchHeader />}>
      <QueryFallback query={registration} />
    </ScrollScreen>
  );
}
