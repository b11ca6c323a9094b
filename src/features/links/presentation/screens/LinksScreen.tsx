import { HomeTabList } from '@/features/home/presentation/components/HomeTabList';

export function LinksScreen() {
  return <HomeTabList />;
}
