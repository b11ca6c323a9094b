import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import type { ComponentProps } from 'react';

import type { PostAttachment } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { IconTile } from '@/components/ui/IconTile';
import { HStack, VStack } from '@/components/ui/Stack';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { joinParts } from '@/utils/text';

import { describeAttachment } from '../../domain/attachment';
import { useIsSavedOffline, useReceivedBytes } from '../hooks/useAttachmentFile';

const SAVED_STATUS = { icon: CircleCheck, text: 'Saved for offline', color: 'success' } as const;

function useOfflineStatus(attachment: PostAttachment): ComponentProps<typeof IconText> {
  const isSaved = useIsSavedOffline(attachment);
  const receivedBytes = useReceivedBytes(attachment);
  if (isSaved) return SAVED_STATUS;
  if (receivedBytes === undefined) return { icon: Download, text: 'Not downloaded yet' };

  const percentage = Math.round((100 * receivedBytes) / attachment.sizeBytes);
  return { icon: Download, text: `Downloading, ${percentage}%`, color: 'accent' };
}

/** The row on Post detail, which opens the viewer. */
export function PdfRow({
  attachment,
  onPress,
}: {
  attachment: PostAttachment;
  onPress: () => void;
}) {
  const { isLargeText } = useTheme();
  const status = useOfflineStatus(attachment);
  const details = describeAttachment(attachment);
  return (
    <PressableCard label={joinParts([attachment.fileName, details, status.text])} onPress={onPress}>
      <HStack gap="md">
        {!isLargeText && <IconTile icon={FileText} tone="gradient" shape="largeTile" />}
        <VStack fills gap="xxs">
          <AppText variant="title">{attachment.fileName}</AppText>
          <AppText variant="caption">{details}</AppText>
          <IconText {...status} />
        </VStack>
        <Icon icon={ChevronRight} />
      </HStack>
    </PressableCard>
  );
}

/** The compact row inside a feed card. */
export function PdfSummary({ attachment }: { attachment: PostAttachment }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isSaved = useIsSavedOffline(attachment);
  return (
    <HStack gap="md" style={styles.summary}>
      {!isLargeText && <IconTile icon={FileText} />}
      <VStack fills>
        <AppText variant="label" numberOfLines={isLargeText ? 2 : 1}>
          {attachment.fileName}
        </AppText>
        <AppText variant="caption">{describeAttachment(attachment)}</AppText>
        {isSaved && <IconText {...SAVED_STATUS} />}
      </VStack>
    </HStack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    padding: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
