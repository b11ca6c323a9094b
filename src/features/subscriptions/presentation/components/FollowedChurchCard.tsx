import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet } from 'react-native';

import type { ChurchFollow } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { RoundButton } from '@/components/ui/RoundButton';
import { VStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { ChurchLogo } from '@/features/churches/presentation/components/ChurchLogo';
import { isPostUnread } from '@/features/posts/domain/unread';
import { useSyncedChurch } from '@/features/sync/presentation/hooks/useSyncedChurch';
import { useReadMarksStore } from '@/store/readMarks';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { joinParts } from '@/utils/text';

const LOGO_SIZE = 56;

interface FollowedChurchCardProps {
  follow: ChurchFollow;
  onOpen?: () => void;
  onShowOptions: () => void;
}

/** Syncs its church, so that the unread count is current. */
export function FollowedChurchCard({ follow, onOpen, onShowOptions }: FollowedChurchCardProps) {
  const { isLargeText } = useTheme();
  const { cache } = useSyncedChurch(follow.church.id);
  const readAtByPostId = useReadMarksStore((state) => state.readAtByPostId);
  const { name, town, logoUrl, status } = cache?.church ?? follow.church;
  const unreadPosts = cache?.posts.filter((post) => isPostUnread(post, follow, readAtByPostId));
  const unreadText = unreadPosts?.length ? `${unreadPosts.length} unread` : null;
  const hiddenText = status === 'hidden' ? 'No longer available' : null;

  return (
    <Card isFlush style={styles.card}>
      <Touchable
        label={joinParts([name, town, unreadText, hiddenText])}
        onPress={onOpen}
        style={styles.target}
      >
        {!isLargeText && <ChurchLogo logoUrl={logoUrl} size={LOGO_SIZE} />}
        <VStack fills gap="xs">
          <VStack>
            <AppText variant="title">{name}</AppText>
            <AppText variant="caption">{town}</AppText>
          </VStack>
          {unreadText && <Badge label={unreadText} tone="accent" isPill />}
          {hiddenText && <Badge label={hiddenText} isPill />}
        </VStack>
      </Touchable>
      <RoundButton label={`Options for ${name}`} icon={Ellipsis} isFlat onPress={onShowOptions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.lg,
  },
});
