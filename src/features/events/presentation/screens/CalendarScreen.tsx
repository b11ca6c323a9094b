import { HomeTabList } from '@/features/home/presentation/components/HomeTabList';

export function CalendarScreen() {
  return <HomeTabList />;
}
