import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { describeError } from '@/api/errorMessages';
import type { PostStatus, StaffPost } from '@/api/generated/types.gen';
import { invalidateStaffChurch } from '@/features/staff/data/staffQueries';
import { routes } from '@/navigation/routes';
import { askConfirmation } from '@/store/dialog';
import { showToast } from '@/store/toast';

import { changePostStatus, createDraft, deleteDraft } from '../../data/staffPost.repository';
import { formatPostTitle } from '../../domain/postStatus';

interface StatusAction {
  label: string;
  consequence: string;
  successMessage: string;
  isDestructive?: boolean;
  run: (post: StaffPost) => Promise<void>;
}

/** The one action, besides editing and duplicating, that each status offers. */
export const STATUS_ACTIONS: Record<PostStatus, StatusAction> = {
  draft: {
    label: 'Delete',
    consequence: 'The draft and its attachments will be gone for good.',
    successMessage: 'Draft deleted',
    isDestructive: true,
    run: deleteDraft,
  },
  scheduled: {
    label: 'Unschedule',
    consequence: 'It will become a draft, and won’t go out until you publish it.',
    successMessage: 'Moved to drafts',
    run: (post) => changePostStatus(post, 'draft'),
  },
  published: {
    label: 'Withdraw',
    consequence:
      'Readers will no longer see it. A notification that has already arrived can’t be taken back.',
    successMessage: 'Post withdrawn',
    isDestructive: true,
    run: (post) => changePostStatus(post, 'withdrawn'),
  },
  withdrawn: {
    label: 'Republish',
    consequence: 'Readers will see it again, under its first date. Nobody will be notified.',
    successMessage: 'Post published',
    run: (post) => changePostStatus(post, 'published'),
  },
};

const CHANGED_MESSAGE = 'This post has just changed. Please check it, then try again.';
const ERROR_MESSAGES = {
  stale_version: CHANGED_MESSAGE,
  invalid_status_change: CHANGED_MESSAGE,
  invalid_input: 'Its lists have been deleted. Edit the post to choose another.',
};

export interface PostActions {
  duplicatingPostId: string | undefined;
  changingPostId: string | undefined;
  duplicatePost: (post: StaffPost) => void;
  runStatusAction: (post: StaffPost) => Promise<void>;
}

export function usePostActions(churchId: string): PostActions {
  const sharedOptions = {
    onError: (error: Error) => showToast(describeError(error, ERROR_MESSAGES), 'danger'),
    onSettled: () => invalidateStaffChurch(churchId),
  };
  const duplication = useMutation({
    ...sharedOptions,
    mutationFn: (post: StaffPost) => createDraft(churchId, { ...post, pinned: false }),
  });
  const statusChange = useMutation({
    ...sharedOptions,
    mutationFn: (post: StaffPost) => STATUS_ACTIONS[post.status].run(post),
    onSuccess: (_, post) => showToast(STATUS_ACTIONS[post.status].successMessage),
  });

  function openCopy(copy: StaffPost, original: StaffPost): void {
    const hasAttachments = original.attachments.length > 0;
    showToast(`Copied to a new draft${hasAttachments ? '. Attachments are not copied.' : ''}`);
    router.push(routes.editPost(churchId, copy.id));
  }

  return {
    duplicatingPostId: duplication.isPending ? duplication.variables.id : undefined,
    changingPostId: statusChange.isPending ? statusChange.variables.id : undefined,
    duplicatePost: (post) => duplication.mutate(post, { onSuccess: openCopy }),
    runStatusAction: async (post) => {
      const { label, consequence, isDestructive } = STATUS_ACTIONS[post.status];
      const isConfirmed = await askConfirmation({
        title: `${label} “${formatPostTitle(post)}”?`,
        message: consequence,
        confirmLabel: label,
        isDestructive,
      });
      if (isConfirmed) statusChange.mutate(post);
    },
  };
}
