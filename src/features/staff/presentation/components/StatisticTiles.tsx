import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet } from 'react-native';

import type { Dashboard } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { HStack, VStack } from '@/components/ui/Stack';
import { routes } from '@/navigation/routes';
import { spacing } from '@/theme/metrics';

import { TileGrid } from './TileGrid';
import { useStaffChurch } from '../hooks/useStaffChurch';

// prettier-ignore
const STATISTICS = [
  { key: 'publishedPostCount', label: 'Published',      icon: Send,         tone: 'success', route: routes.staffPosts },
  { key: 'scheduledPostCount', label: 'Scheduled',      icon: Clock,        tone: 'info',    route: routes.staffPosts },
  { key: 'draftPostCount',     label: 'Drafts',         icon: FilePenLine,  tone: 'warning', route: routes.staffPosts },
  { key: 'upcomingEventCount', label: 'Events to come', icon: CalendarDays, tone: 'link',    route: routes.staffEvents },
] as const;

export function StatisticTiles({ dashboard }: { dashboard: Dashboard }) {
  const church = useStaffChurch();
  return (
    <TileGrid>
      {STATISTICS.map(({ key, label, icon, tone, route }) => (
        <PressableCard
          key={key}
          label={`${label}: ${dashboard[key]}`}
          style={styles.tile}
          onPress={() => router.push(route(church.id))}
        >
          <HStack gap="md">
            <IconTile icon={icon} tone={tone} />
            <VStack fills>
              <AppText variant="heroTitle">{dashboard[key].toLocaleString()}</AppText>
              <AppText variant="caption">{label}</AppText>
            </VStack>
          </HStack>
        </PressableCard>
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, padding: spacing.md } });
