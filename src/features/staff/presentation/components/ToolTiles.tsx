import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Church from 'lucide-react-native/icons/church';
import Eye from 'lucide-react-native/icons/eye';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { VStack } from '@/components/ui/Stack';
import { useFollow } from '@/features/subscriptions/presentation/hooks/useFollows';
import { routes } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { joinParts } from '@/utils/text';

import { TileGrid } from './TileGrid';
import { useStaffChurch } from '../hooks/useStaffChurch';

interface Tool {
  title: string;
  description: string;
  icon: LucideIcon;
  tone: Tone;
}

// prettier-ignore
const TOOLS = {
  staffPosts:    { title: 'Posts',          description: 'News, alerts and drafts',       icon: Newspaper,    tone: 'accent' },
  staffEvents:   { title: 'Events',         description: 'Services, meetings and more',   icon: CalendarDays, tone: 'link' },
  staffLists:    { title: 'Lists',          description: 'Groups that people can join',   icon: ListChecks,   tone: 'info' },
  staffLinks:    { title: 'Links',          description: 'Giving, rotas and websites',    icon: Link,         tone: 'success' },
  churchProfile: { title: 'Church profile', description: 'Logo, contact and times',       icon: Church,       tone: 'warning' },
  editors:       { title: 'Editors',        description: 'Invite or remove staff',        icon: Users,        tone: 'accent' },
  customApp:     { title: 'Your own app',   description: 'With your name and icon',       icon: Smartphone,   tone: 'link' },
  readerView:    { title: 'View as reader', description: 'See what everyone else sees',   icon: Eye,          tone: 'info' },
} satisfies Record<string, Tool>;

function ToolTile({ title, description, icon, tone, onPress }: Tool & { onPress: () => void }) {
  const { isLargeText } = useTheme();
  return (
    <PressableCard label={joinParts([title, description])} style={styles.tile} onPress={onPress}>
      {!isLargeText && <IconTile icon={icon} tone={tone} shape="largeTile" />}
      <VStack gap="xxs">
        <AppText variant="title">{title}</AppText>
        <AppText variant="caption">{description}</AppText>
      </VStack>
    </PressableCard>
  );
}

export function ToolTiles() {
  const { id: churchId, role } = useStaffChurch();
  const { fixedChurchId } = useServices().config;
  const follow = useFollow(churchId);

  const routeNames: Exclude<keyof typeof TOOLS, 'readerView'>[] = [
    'staffPosts',
    'staffEvents',
    'staffLists',
    'staffLinks',
    'churchProfile',
  ];
  if (role === 'owner') routeNames.push('editors');
  if (role === 'owner' && fixedChurchId === null) routeNames.push('customApp');

  function openReaderView(): void {
    if (follow) router.dismissTo(routes.churchHome(churchId));
    else router.push(routes.churchPreview(churchId));
  }

  return (
    <VStack gap="md">
      <SectionHeading overline="Manage" title="Your tools" />
      <TileGrid>
        {routeNames.map((name) => (
          <ToolTile
            key={name}
            {...TOOLS[name]}
            onPress={() => router.push(routes[name](churchId))}
          />
        ))}
        <ToolTile {...TOOLS.readerView} onPress={openReaderView} />
      </TileGrid>
    </VStack>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: spacing.md } });
