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
import { HStack } from '@/components/ui/Stack';
import { routes } from '@/navigation/routes';
import { spacing } from '@/theme/metrics';

import { TileGrid } from './TileGrid';
import { useStaffChurch } from '../hooks/useStaffChurch';

// prettier-ignore
const STATISTICS = [
  { key: 'publishedPostCount', label: 'Published posts', icon: Send,         tone: 'success', route: routes.staffPosts,  params: { status: 'published' } },
  { key: 'scheduledPostCount', label: 'Scheduled posts', icon: Clock,        tone: 'info',    route: routes.staffPosts,  params: { status: 'scheduled' } },
  { key: 'draftPostCount',     label: 'Drafts',          icon: FilePenLine,  tone: 'warning', route: routes.staffPosts,  params: { status: 'draft' } },
  { key: 'upcomingEventCount', label: 'Upcoming events', icon: CalendarDays, tone: 'link',    route: routes.staffEvents, params: {} },
] as const;

export function StatisticTiles({ dashboard }: { dashboard: Dashboard }) {
  const church = useStaffChurch();
  return (
    <TileGrid>
      {STATISTICS.map(({ key, label, icon, tone, route, params }) => (
        <PressableCard
          key={key}
          label={`${label}: ${dashboard[key]}`}
          style={styles.tile}
          onPress={() => router.push({ pathname: route(church.id), params })}
        >
          <HStack gap="md" justify="space-between">
            <AppText variant="number">{dashboard[key].toLocaleString()}</AppText>
            <IconTile icon={icon} tone={tone} />
          </HStack>
          <AppText variant="caption">{label}</AppText>
        </PressableCard>
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xxs, paddingVertical: spacing.md },
});
