import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';

import { describeError } from '@/api/errorMessages';
import type { PostAttachment, StaffPost } from '@/api/generated/types.gen';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { describeAttachment, isPhoto } from '@/features/attachments/domain/attachment';
import { useIsOnline } from '@/hooks/useIsOnline';
import { askConfirmation } from '@/store/dialog';
import { showToast } from '@/store/toast';

import { detachFile } from '../../data/postAttachment.repository';

interface AttachmentRowProps {
  post: StaffPost;
  attachment: PostAttachment;
}

export function AttachmentRow({ post, attachment }: AttachmentRowProps) {
  const isOnline = useIsOnline();
  const removal = useMutation({
    mutationFn: () => detachFile({ churchId: post.churchId, postId: post.id }, attachment.id),
    onError: (error) => showToast(describeError(error), 'danger'),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Remove ${attachment.fileName}?`,
      message:
        post.status === 'published'
          ? 'Readers will lose it at once.'
          : 'It comes off this post at once.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <Row
      icon={isPhoto(attachment) ? ImageIcon : FileText}
      title={attachment.fileName}
      subtitle={removal.isPending ? 'Removing…' : describeAttachment(attachment)}
      actions={
        <RoundButton
          label={`Remove ${attachment.fileName}`}
          icon={X}
          isFlat
          isDisabled={!isOnline || removal.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
