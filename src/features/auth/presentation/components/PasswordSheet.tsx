import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { hasErrorCode } from '@/api/errors';
import type { StaffAccount } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EditorSheet } from '@/components/ui/EditorSheet';
import { VStack } from '@/components/ui/Stack';
import { showServerErrors } from '@/forms/serverErrors';
import { routes } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/store/toast';

import { PasswordField } from './PasswordField';
import { savePassword, sendMagicLink } from '../../data/auth.repository';
import { buildPasswordChangeSchema } from '../../domain/credentials';
import { AUTH_MESSAGES } from '../authMessages';

export function PasswordSheet({
  account,
  onClose,
}: {
  account: StaffAccount;
  onClose: () => void;
}) {
  const services = useServices();
  const form = useForm({
    resolver: zodResolver(buildPasswordChangeSchema(account.hasPassword)),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const onError = (error: unknown) => showServerErrors(form, error, AUTH_MESSAGES);
  const save = useMutation({
    mutationFn: savePassword,
    onSuccess: () => {
      onClose();
      showToast('Password saved');
    },
    onError,
  });
  const resetRequest = { email: account.email, purpose: 'reset_password' } as const;
  const sendResetLink = useMutation({
    mutationFn: () => sendMagicLink(services, resetRequest),
    onSuccess: () => {
      onClose();
      router.push({ pathname: routes.signIn, params: resetRequest });
    },
    onError,
  });

  return (
    <EditorSheet
      title={account.hasPassword ? 'Change password' : 'Set a password'}
      control={form.control}
      saveLabel="Save password"
      isSaving={save.isPending}
      onSave={form.handleSubmit(({ currentPassword, newPassword }) =>
        save.mutate({ currentPassword: currentPassword || null, newPassword }),
      )}
      onClose={onClose}
    >
      <AppText>Any other phones that use your account will be signed out.</AppText>
      {account.hasPassword && (
        <VStack>
          <PasswordField control={form.control} name="currentPassword" label="Current password" />
          <VStack align="flex-end">
            <Button
              label="Forgot your password?"
              variant="link"
              isCompact
              isBusy={sendResetLink.isPending}
              onPress={sendResetLink.mutate}
            />
          </VStack>
        </VStack>
      )}
      <PasswordField control={form.control} name="newPassword" label="New password" isNew />
      {hasErrorCode(save.error, 'fresh_sign_in_required') && (
        <Button
          label="Email me a code"
          variant="tinted"
          isBusy={sendResetLink.isPending}
          onPress={sendResetLink.mutate}
        />
      )}
    </EditorSheet>
  );
}
