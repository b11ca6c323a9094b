import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import type { PostStatus, StaffPost } from '@/api/generated/types.gen';
import { invalidateStaffChurch } from '@/features/staff/data/staffQueries';
import { showServerErrors } from '@/forms/serverErrors';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/store/toast';

import {
  buildStaffPostQuery,
  reloadStaffPost,
  savePostEdit,
} from '../../data/staffPost.repository';
import { canFastForward, type PostEdit } from '../../domain/postEdit';
import { NO_LIST_MESSAGE, type PostFormValues } from '../../domain/postForm';
import { isReleased } from '../../domain/postStatus';
import { confirmPush } from '../confirmPush';

const STATUS_CHANGED_MESSAGE =
  'This post was published or withdrawn while you were editing. Please check it, then save again.';

const ERROR_MESSAGES = {
  too_short: NO_LIST_MESSAGE,
  not_in_future: 'That time has passed. Choose a later one.',
  year_out_of_range: 'Please check the year.',
  invalid_character: 'This has a hidden character that we can’t save. Try typing it again.',
  invalid_status_change: STATUS_CHANGED_MESSAGE,
  stale_version: STATUS_CHANGED_MESSAGE,
  not_found: 'Someone has deleted this post. Save again to keep your text as a new one.',
};

const SUCCESS_MESSAGES: Record<PostStatus, string> = {
  draft: 'Draft saved',
  scheduled: 'Post scheduled',
  published: 'Post published',
  withdrawn: 'Changes saved',
};

interface PostSaveOptions {
  form: UseFormReturn<PostFormValues>;
  edit: PostEdit;
  /** The server's copy, as last fetched. */
  latestPost: StaffPost | null;
  updateEdit: (changes: Partial<PostEdit>) => void;
  closeEditor: () => void;
}

export interface PostSave {
  /** The status of the save in progress. */
  pendingStatus: PostStatus | null;
  /** Another editor's version, which made the last save fail. */
  conflictingPost: StaffPost | null;
  savePost: (status: PostStatus) => void;
  overwritePost: (post: StaffPost) => void;
  dismissConflict: () => void;
}

interface SaveVariables {
  values: PostFormValues;
  basePost: StaffPost | null;
}

export function usePostSave(options: PostSaveOptions): PostSave {
  const { form, edit, latestPost, updateEdit, closeEditor } = options;
  const { haptics } = useServices();
  const queryClient = useQueryClient();
  const [conflictingPost, setConflictingPost] = useState<StaffPost | null>(null);
  const wasReleased = latestPost !== null && isReleased(latestPost.status);

  /** Resolves to null if the user cancels, or has a conflict to settle. */
  async function sendSave({ values, basePost }: SaveVariables): Promise<StaffPost | null> {
    Keyboard.dismiss();
    const queuesPush = values.sendPush && values.status !== 'draft' && !wasReleased;
    if (queuesPush && !(await confirmPush(edit.churchId, values))) return null;

    updateEdit({ basePost, mayExistOnServer: true });
    try {
      return await savePostEdit({ ...edit, basePost }, values);
    } catch (error) {
      if (!hasErrorCode(error, 'stale_version', 'invalid_status_change')) throw error;
      const post = await reloadStaffPost(edit);
      if (error.code !== 'stale_version' || canFastForward(basePost, post)) throw error;
      setConflictingPost(post);
      return null;
    }
  }

  const mutation = useMutation({
    mutationFn: sendSave,
    onSuccess: (post) => {
      if (post) invalidateStaffChurch(edit.churchId);
    },
    onError: (error) => {
      showServerErrors(form, error, ERROR_MESSAGES);
      if (!hasErrorCode(error, 'not_found')) return;
      updateEdit({ basePost: null });
      void queryClient.resetQueries({ queryKey: buildStaffPostQuery(edit).queryKey });
    },
  });

  function handleSaved(post: StaffPost | null): void {
    if (!post) return;
    const isCorrection = wasReleased && post.status === latestPost.status;
    haptics.playSuccess();
    showToast(isCorrection ? 'Changes saved' : SUCCESS_MESSAGES[post.status]);
    closeEditor();
  }

  function submitForm(status: PostStatus, basePost: StaffPost | null): void {
    form.setValue('status', status);
    void form.handleSubmit((values) =>
      // A callback of `mutate` does not run after an unmount, so it cannot close another screen.
      mutation.mutate({ values, basePost }, { onSuccess: handleSaved }),
    )();
  }

  return {
    pendingStatus: mutation.isPending ? mutation.variables.values.status : null,
    conflictingPost,
    savePost: (status) => {
      const isFastForward = latestPost && canFastForward(edit.basePost, latestPost);
      submitForm(status, isFastForward ? latestPost : edit.basePost);
    },
    overwritePost: (post) => {
      setConflictingPost(null);
      submitForm(isReleased(post.status) ? post.status : form.getValues('status'), post);
    },
    dismissConflict: () => setConflictingPost(null),
  };
}
