import { useMutation } from '@tanstack/react-query';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { ErrorMessages } from '@/api/errorMessages';
import { showServerErrors } from '@/forms/serverErrors';
import { showToast } from '@/store/toast';

import { useStaffChurch } from './useStaffChurch';
import { invalidateStaffChurch } from '../../data/staffQueries';

/** One request of an editor sheet, and the toast that confirms it. */
interface SheetWrite {
  send: () => Promise<unknown>;
  successMessage: string;
}

/** A success closes the sheet. A failure is shown in `form`, which keeps what was typed. */
export function useEditorSheetMutation<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  messages: ErrorMessages,
  onClose: () => void,
): { mutate: (write: SheetWrite) => void; isPending: boolean } {
  const { id: churchId } = useStaffChurch();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ send }: SheetWrite) => send(),
    onSuccess: (_, { successMessage }) => showToast(successMessage),
    onError: (error) => showServerErrors(form, error, messages),
    // A request that timed out can still have been applied.
    onSettled: () => invalidateStaffChurch(churchId),
  });
  // A callback of `mutate` does not run after unmount, so a slow save cannot close a later sheet.
  return { mutate: (write) => mutate(write, { onSuccess: onClose }), isPending };
}
