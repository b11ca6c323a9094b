import { Redirect } from 'expo-router';

import { useFollows } from '@/features/subscriptions/presentation/hooks/useFollows';
import { routes } from '@/navigation/routes';

import { ChurchSearchScreen } from './ChurchSearchScreen';

export function LaunchScreen() {
  const [firstFollow, secondFollow] = useFollows();
  if (!firstFollow) return <ChurchSearchScreen isFirstLaunch />;
  return (
    <Redirect href={secondFollow ? routes.myChurches : routes.churchHome(firstFollow.church.id)} />
  );
}
