import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { VStack } from '@/components/ui/Stack';
import { showServerErrors } from '@/forms/serverErrors';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showToast } from '@/store/toast';

import { PasswordField } from './PasswordField';
import { SignInPage } from './SignInPage';
import { savePassword } from '../../data/auth.repository';
import { newPasswordSchema } from '../../domain/credentials';

export function NewPasswordStep({ onDone }: { onDone: () => void }) {
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { newPassword: '' },
  });
  const save = useMutation({
    mutationFn: savePassword,
    onSuccess: () => {
      showToast('Password saved');
      onDone();
    },
    onError: (error) =>
      showServerErrors(form, error, {
        fresh_sign_in_required:
          'That took a little too long. Tap “Not now”, then try again from your account.',
      }),
  });

  return (
    <SignInPage
      icon={LockKeyhole}
      title="Choose a new password"
      message="Any other phones that use your account will be signed out."
    >
      <VStack gap="lg">
        <PasswordField control={form.control} name="newPassword" label="New password" isNew />
        <FormError control={form.control} />
        <Button
          label="Save password"
          isBusy={save.isPending}
          isDisabled={!isOnline}
          onPress={form.handleSubmit((values) => save.mutate(values))}
        />
        <Button label="Not now" variant="link" isCompact onPress={onDone} />
      </VStack>
    </SignInPage>
  );
}
