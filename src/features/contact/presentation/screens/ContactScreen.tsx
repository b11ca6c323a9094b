import { HomeTabList } from '@/features/home/presentation/components/HomeTabList';

export function ContactScreen() {
  return <HomeTabList />;
}
