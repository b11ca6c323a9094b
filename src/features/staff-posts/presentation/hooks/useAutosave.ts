import debounce from 'lodash.debounce';
import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { showToast } from '@/store/toast';

import { invalidateUnsentPosts } from '../../data/postEdit.repository';
import { deleteUnsentPost, saveUnsentPost } from '../../data/unsentPost.storage';
import { hasUnsentChanges, type PostEdit } from '../../domain/postEdit';
import type { PostFormValues } from '../../domain/postForm';

const IDLE_DELAY_MS = 700;
const MAX_DELAY_MS = 5000;

function showStorageError(): void {
  showToast('We couldn’t keep a copy on this phone. It may be out of space.', 'danger');
}

/**
 * Keeps the form's unsent changes in the phone's storage, without re-rendering.
 * Returns a function that deletes the stored copy and ends the autosaving.
 */
export function useAutosave(form: UseFormReturn<PostFormValues>, edit: PostEdit): () => void {
  const { timeZone } = useStaffChurch();
  const { subscribe, getValues } = form;
  const isStopped = useRef(false);

  useEffect(() => {
    function storeValues(values: PostFormValues): void {
      if (isStopped.current) return;
      const write = hasUnsentChanges(edit, values, timeZone)
        ? saveUnsentPost({ edit, values, storedAt: new Date().toISOString() })
        : deleteUnsentPost(edit);
      write.catch(showStorageError);
    }

    storeValues(getValues());
    const scheduleWrite = debounce(storeValues, IDLE_DELAY_MS, { maxWait: MAX_DELAY_MS });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => scheduleWrite(values),
    });
    // The system may kill the app at any time after it leaves the foreground.
    const appStateListener = AppState.addEventListener('change', () => scheduleWrite.flush());
    return () => {
      unsubscribe();
      appStateListener.remove();
      scheduleWrite.flush();
      invalidateUnsentPosts();
    };
  }, [edit, timeZone, subscribe, getValues]);

  return () => {
    isStopped.current = true;
    deleteUnsentPost(edit).then(invalidateUnsentPosts, showStorageError);
  };
}
