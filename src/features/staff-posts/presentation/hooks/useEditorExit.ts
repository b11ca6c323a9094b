import { useCallback, useSyncExternalStore } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { invalidateStaffChurch } from '@/features/staff/data/staffQueries';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { goBack } from '@/navigation/goBack';
import { askChoice } from '@/store/dialog';
import { showToast } from '@/store/toast';
import { joinParts } from '@/utils/text';

import { useAutosave } from './useAutosave';
import { deleteDraftIfEmpty } from '../../data/postAttachment.repository';
import { hasUnsentChanges, type PostEdit } from '../../domain/postEdit';
import type { PostFormValues } from '../../domain/postForm';

/**
 * Keeps unsent changes, and asks what to do with them when the user leaves.
 * Returns a function that closes the editor and forgets them, for use after a save.
 */
export function useEditorExit(
  form: UseFormReturn<PostFormValues>,
  edit: PostEdit,
  hasUnsentFiles: boolean,
): () => void {
  const { timeZone } = useStaffChurch();
  const stopAutosave = useAutosave(form, edit);
  const { subscribe, getValues } = form;
  // Unlike `useWatch`, this re-renders only when the answer changes, and also follows `edit`.
  const hasChanges = useSyncExternalStore(
    useCallback((callback) => subscribe({ formState: { values: true }, callback }), [subscribe]),
    () => hasUnsentChanges(edit, getValues(), timeZone),
  );

  function discardEdit(): void {
    stopAutosave();
    if (edit.basePost || !edit.mayExistOnServer) return;
    deleteDraftIfEmpty(edit).then(
      () => invalidateStaffChurch(edit.churchId),
      () => showToast('An untitled draft may be left. You can delete it in Posts.', 'danger'),
    );
  }

  async function confirmExit(): Promise<boolean> {
    const choice = await askChoice({
      title: 'Leave without saving?',
      message: joinParts(
        [
          'We can keep what you have written on this phone, for you to finish later.',
          hasUnsentFiles && 'Files that have not uploaded will need attaching again.',
        ],
        ' ',
      ),
      actions: [
        { label: 'Finish later', value: 'keep' },
        { label: 'Discard changes', value: 'discard', variant: 'destructive' },
      ],
      cancelLabel: 'Keep editing',
    });
    if (choice === 'discard') discardEdit();
    return choice !== null;
  }

  const allowExit = useDiscardGuard(hasChanges || hasUnsentFiles, confirmExit);
  return () => {
    stopAutosave();
    allowExit();
    goBack();
  };
}
