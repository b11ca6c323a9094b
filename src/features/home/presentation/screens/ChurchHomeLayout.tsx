import { useLocalSearchParams } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Link from 'lucide-react-native/icons/link';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Phone from 'lucide-react-native/icons/phone';

import { FloatingTabBar } from '@/components/ui/FloatingTabBar';
import { isChurchUnavailableError } from '@/features/churches/data/church.repository';
import { StaffActionButton } from '@/features/staff/presentation/components/StaffActionButton';
import { useFollow } from '@/features/subscriptions/presentation/hooks/useFollows';
import { useSyncedChurch } from '@/features/sync/presentation/hooks/useSyncedChurch';

import { UnavailableChurchHome } from '../components/UnavailableChurchHome';
import { ChurchHomeContext } from '../hooks/useChurchHome';

const TABS = [
  { routeName: 'index', label: 'News', icon: Newspaper },
  { routeName: 'calendar', label: 'Calendar', icon: CalendarDays },
  { routeName: 'links', label: 'Links', icon: Link },
  { routeName: 'contact', label: 'Contact', icon: Phone },
];

export function ChurchHomeLayout() {
  const { churchId } = useLocalSearchParams<{ churchId: string }>();
  const { cache, sync } = useSyncedChurch(churchId);
  const follow = useFollow(churchId);
  // The stored follow remembers a hidden church across an offline restart.
  const isKnownToBeHidden = !cache && follow?.church.status === 'hidden';

  if (isKnownToBeHidden || isChurchUnavailableError(sync.error)) {
    return <UnavailableChurchHome followedChurch={follow?.church} />;
  }
  return (
    <ChurchHomeContext value={{ churchId, follow, cache, sync }}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <FloatingTabBar
            tabs={TABS.map(({ routeName, ...tab }) => ({
              ...tab,
              isSelected: state.routes[state.index]?.name === routeName,
              onPress: () => navigation.navigate(routeName, { churchId }),
            }))}
            accessory={<StaffActionButton churchId={churchId} />}
          />
        )}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </ChurchHomeContext>
  );
}
