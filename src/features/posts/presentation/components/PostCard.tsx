import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { View } from 'react-native';

import type { ReaderPost } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { HeroCard, HeroPill } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { HStack, VStack } from '@/components/ui/Stack';
import { PostAttachmentPreview } from '@/features/attachments/presentation/components/PostAttachmentPreview';
import { routes } from '@/navigation/routes';
import type { ColorName } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { formatCount, joinParts } from '@/utils/text';

import { buildPreviewText } from '../../domain/markdown';

const UNREAD_DOT_SIZE = 10;

interface PostCardProps {
  post: ReaderPost;
  listNames: string;
  timeAgo: string;
  isUnread: boolean;
}

function UnreadDot({ color }: { color: ColorName }) {
  const backgroundColor = useTheme().colors[color];
  const size = { width: UNREAD_DOT_SIZE, height: UNREAD_DOT_SIZE };
  return <View style={{ ...size, borderRadius: radii.full, backgroundColor }} />;
}

function buildPressProps({ post, listNames, timeAgo, isUnread }: PostCardProps) {
  return {
    label: joinParts([
      isUnread && 'Unread',
      post.pinned && 'Pinned',
      post.title,
      listNames,
      timeAgo,
    ]),
    onPress: () => router.push(routes.post(post.churchId, post.id)),
  };
}

export const HeroPostCard = memo(function HeroPostCard(props: PostCardProps) {
  const { post, listNames, timeAgo, isUnread } = props;
  const previewText = buildPreviewText(post.body);
  const attachmentCount = post.attachments.length;
  const attachmentText = attachmentCount > 0 && formatCount(attachmentCount, 'attachment');
  return (
    <HeroCard {...buildPressProps(props)}>
      <HStack gap="sm" justify="space-between">
        <HeroPill icon={Pin} label="Pinned" />
        {isUnread && <UnreadDot color="onAccent" />}
      </HStack>
      <VStack gap="xs">
        <AppText variant="heroTitle" color="onAccent">
          {post.title}
        </AppText>
        {previewText !== '' && (
          <AppText color="onAccent" numberOfLines={2}>
            {previewText}
          </AppText>
        )}
      </VStack>
      <HStack gap="sm" justify="space-between">
        <AppText variant="caption" color="onAccent">
          {joinParts([listNames, timeAgo, attachmentText], ' · ')}
        </AppText>
        <Icon icon={ChevronRight} color="onAccent" />
      </HStack>
    </HeroCard>
  );
});

export const PostCard = memo(function PostCard(props: PostCardProps) {
  const { post, listNames, timeAgo, isUnread } = props;
  const previewText = buildPreviewText(post.body);
  const attachmentCount = post.attachments.length;
  return (
    <PressableCard {...buildPressProps(props)} style={{ gap: spacing.sm }}>
      <HStack gap="sm">
        {post.pinned && <Icon icon={Pin} size="small" color="accent" />}
        <HStack fills wraps style={{ columnGap: spacing.sm }}>
          <AppText variant="overline" numberOfLines={1}>
            {listNames}
          </AppText>
          <AppText variant="caption">{timeAgo}</AppText>
        </HStack>
        {isUnread && <UnreadDot color="accent" />}
      </HStack>
      <VStack gap="xs">
        <AppText variant="sectionTitle">{post.title}</AppText>
        {previewText !== '' && <AppText numberOfLines={3}>{previewText}</AppText>}
      </VStack>
      <PostAttachmentPreview post={post} />
      {attachmentCount > 1 && (
        <>
          <Divider />
          <IconText icon={Paperclip} text={formatCount(attachmentCount, 'attachment')} />
        </>
      )}
    </PressableCard>
  );
});
