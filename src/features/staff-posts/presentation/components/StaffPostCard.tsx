import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pin from 'lucide-react-native/icons/pin';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';

import type { StaffPost } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconText } from '@/components/ui/IconText';
import { HStack, VStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { PushDeliveryStatus } from '@/features/notifications/presentation/components/PushDeliveryStatus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { routes } from '@/navigation/routes';
import { spacing } from '@/theme/metrics';
import { formatCount, joinParts } from '@/utils/text';

import { PostStatusBadge } from './PostStatusBadge';
import { formatPostTitle, STATUS_LABELS } from '../../domain/postStatus';
import { type PostActions, STATUS_ACTIONS } from '../hooks/usePostActions';

interface StaffPostCardProps {
  post: StaffPost;
  listNames: string;
  timeText: string;
  actions: PostActions;
}

export function StaffPostCard({ post, listNames, timeText, actions }: StaffPostCardProps) {
  const isOnline = useIsOnline();
  const title = formatPostTitle(post);
  const attachmentCount = post.attachments.length;
  const statusActionLabel = STATUS_ACTIONS[post.status].label;
  const openEditor = () => router.push(routes.editPost(post.churchId, post.id));
  const buildButtonProps = (label: string) =>
    ({ label, spokenLabel: `${label} ${title}`, variant: 'link', isCompact: true }) as const;

  return (
    <Card style={styles.card}>
      <VStack gap="sm">
        <Touchable
          label={joinParts([title, STATUS_LABELS[post.status], timeText, listNames])}
          onPress={openEditor}
          style={styles.summary}
        >
          <HStack gap="sm" wraps>
            <PostStatusBadge status={post.status} />
            <AppText variant="caption">{timeText}</AppText>
          </HStack>
          <AppText variant="sectionTitle">{title}</AppText>
          <HStack wraps style={styles.details}>
            {listNames !== '' && <IconText icon={Users} text={listNames} />}
            {post.pinned && <IconText icon={Pin} text="Pinned" />}
            {attachmentCount > 0 && (
              <IconText icon={Paperclip} text={formatCount(attachmentCount, 'attachment')} />
            )}
          </HStack>
        </Touchable>
        <PushDeliveryStatus key={post.id} post={post} />
        <Divider />
      </VStack>
      <HStack wraps style={styles.buttons}>
        <Button {...buildButtonProps('Edit')} onPress={openEditor} />
        <Button
          {...buildButtonProps('Duplicate')}
          isBusy={actions.duplicatingPostId === post.id}
          isDisabled={!isOnline}
          onPress={() => actions.duplicatePost(post)}
        />
        <Button
          {...buildButtonProps(statusActionLabel)}
          isBusy={actions.changingPostId === post.id}
          isDisabled={!isOnline}
          onPress={() => actions.runStatusAction(post)}
        />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  summary: { gap: spacing.sm },
  details: { columnGap: spacing.md, rowGap: spacing.xs },
  buttons: { columnGap: spacing.xxl, marginLeft: -spacing.xs },
});
