import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { describeError } from '@/api/errorMessages';
import type { StaffPost } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { VStack } from '@/components/ui/Stack';
import { invalidateStaffChurch } from '@/features/staff/data/staffQueries';
import { askToDiscardChanges } from '@/hooks/useDiscardGuard';
import { showToast } from '@/store/toast';

import { PostStatusBadge } from './PostStatusBadge';
import { createDraft } from '../../data/staffPost.repository';
import type { PostContent } from '../../domain/postForm';
import { formatPostTitle } from '../../domain/postStatus';

interface ConflictSheetProps {
  theirPost: StaffPost;
  getOwnContent: () => PostContent;
  onOverwrite: (post: StaffPost) => void;
  /** Called once the user's own text is saved elsewhere, or discarded. */
  onResolved: () => void;
  onClose: () => void;
}

export function ConflictSheet(props: ConflictSheetProps) {
  const { theirPost, getOwnContent, onOverwrite, onResolved, onClose } = props;
  const [copyId] = useState(() => randomUUID());
  const copy = useMutation({
    mutationFn: () => createDraft(theirPost.churchId, getOwnContent(), copyId),
    onSuccess: () => showToast('Your version is saved as a new draft'),
  });

  function resolveConflict(): void {
    invalidateStaffChurch(theirPost.churchId);
    onClose();
    onResolved();
  }

  return (
    <Sheet title="This post has changed" onClose={onClose}>
      <AppText>Someone else saved it while you were editing. Which version do you want?</AppText>
      {copy.error && <Notice tone="danger" message={describeError(copy.error)} />}
      <RowGroup>
        <Row
          icon={Copy}
          title="Keep both"
          subtitle="Your text becomes a new draft. Attachments stay with theirs."
          isDisabled={copy.isPending}
          onPress={() => copy.mutate(undefined, { onSuccess: resolveConflict })}
        />
        <Row
          icon={PencilLine}
          tone="warning"
          title="Use mine"
          subtitle={
            theirPost.status === 'published'
              ? 'Their changes are lost, and readers see yours at once.'
              : 'Their changes are lost.'
          }
          isDisabled={copy.isPending}
          onPress={() => onOverwrite(theirPost)}
        />
        <Row
          icon={Trash}
          tone="neutral"
          title="Use theirs"
          subtitle="Your changes are lost."
          isDisabled={copy.isPending}
          onPress={async () => {
            if (await askToDiscardChanges()) resolveConflict();
          }}
        />
      </RowGroup>
      <VStack gap="sm">
        <AppText variant="groupHeading" role="heading">
          Their version
        </AppText>
        <Card>
          <VStack gap="sm">
            <PostStatusBadge status={theirPost.status} />
            <AppText variant="sectionTitle">{formatPostTitle(theirPost)}</AppText>
            <AppText selectable>{theirPost.body}</AppText>
          </VStack>
        </Card>
      </VStack>
    </Sheet>
  );
}
