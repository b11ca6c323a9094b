import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import type { ErrorMessages } from '@/api/errorMessages';
import type { ChurchProfile } from '@/api/generated/types.gen';
import { useFormRecovery } from '@/features/staff/presentation/hooks/useFormRecovery';
import { pickChangedValues } from '@/forms/changedValues';
import { showServerErrors } from '@/forms/serverErrors';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { goBack } from '@/navigation/goBack';
import { askChoice } from '@/store/dialog';
import { showToast } from '@/store/toast';

import { saveProfile } from '../../data/profile.repository';
import {
  buildProfileFormValues,
  isPinUnconfirmed,
  profileFormSchema,
  type ProfileFormValues,
} from '../../domain/profileForm';

const ERROR_MESSAGES: ErrorMessages = {
  invalid_url: 'Enter a web address, like www.example.org.',
  unknown_time_zone: 'We can’t use this time zone yet. Please choose a nearby city.',
};

/** Resolves to the pin to save, or to null if the dialog is cancelled. */
function askToConfirmPin(pin: string): Promise<string | null> {
  return askChoice({
    title: 'Is the map pin still right?',
    message: 'You changed the address, but the pin on the map has not moved.',
    actions: [
      { label: 'Keep the pin', value: pin },
      { label: 'Remove the pin', value: '', variant: 'destructive' },
    ],
    cancelLabel: 'Go back and move it',
  });
}

export function useProfileForm(profile: ChurchProfile) {
  const savedValues = buildProfileFormValues(profile);
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    // A refetch brings in other editors' changes to the fields that were not edited here.
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const isRestored = useFormRecovery(form, 'profile');
  const allowExit = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);
  const { mutate, isPending } = useMutation({
    mutationFn: (values: ProfileFormValues) =>
      saveProfile(profile.id, pickChangedValues(values, savedValues)),
    onError: (error) => showServerErrors(form, error, ERROR_MESSAGES),
  });

  function leaveScreen(): void {
    showToast('Church profile saved');
    allowExit();
    goBack();
  }

  const submitForm = form.handleSubmit(async (values) => {
    const needsConfirmation = isPinUnconfirmed(savedValues, values);
    const pin = needsConfirmation ? await askToConfirmPin(values.pin) : values.pin;
    if (pin !== null) mutate({ ...values, pin }, { onSuccess: leaveScreen });
  });

  function setPin(pinText: string): void {
    form.setValue('pin', pinText, { shouldDirty: true, shouldValidate: true });
  }

  return { control: form.control, setPin, submitForm, isSaving: isPending, isRestored };
}
