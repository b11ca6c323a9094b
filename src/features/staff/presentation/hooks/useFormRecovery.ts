import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { pickChangedValues } from '@/forms/changedValues';
import { useStaffSessionStore } from '@/store/staffSession';

import { useStaffChurch } from './useStaffChurch';
import { useStaffUserId } from './useStaffUserId';

const changesByKey = new Map<string, FieldValues>();

/**
 * Keeps the changed fields of `form` in memory when the session expires, and applies them when the
 * same user next opens the form `formId`. Returns true if it has applied any.
 */
export function useFormRecovery<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  formId: string,
): boolean {
  const key = `${useStaffUserId()}/${useStaffChurch().id}/${formId}`;
  const [recoveredChanges] = useState(() => changesByKey.get(key) as Partial<Values> | undefined);

  useEffect(() => {
    if (recoveredChanges) form.setValues(recoveredChanges, { shouldDirty: true });
    changesByKey.delete(key);

    return () => {
      if (!useStaffSessionStore.getState().hasExpired) return;
      const changes = pickChangedValues(form.getValues(), form.formState.defaultValues);
      if (Object.keys(changes).length > 0) changesByKey.set(key, changes);
    };
  }, [form, key, recoveredChanges]);

  return recoveredChanges !== undefined;
}
