import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { VStack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { showServerErrors } from '@/forms/serverErrors';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/store/toast';

import { SignInPage } from './SignInPage';
import { sendMagicLink, signInWithMagicLink } from '../../data/auth.repository';
import { codeSchema, type LinkRequest } from '../../domain/credentials';
import { AUTH_MESSAGES } from '../authMessages';

interface CodeStepProps {
  request: LinkRequest;
  onSignedIn: () => void;
  onCancel: () => void;
}

export function CodeStep({ request, onSignedIn, onCancel }: CodeStepProps) {
  const services = useServices();
  const isOnline = useIsOnline();
  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } });
  const onError = (error: unknown) => showServerErrors(form, error, AUTH_MESSAGES);
  const redeem = useMutation({
    mutationFn: (code: string) => signInWithMagicLink(services, { email: request.email, code }),
    onSuccess: onSignedIn,
    onError,
  });
  const resend = useMutation({
    mutationFn: () => sendMagicLink(services, request),
    onSuccess: () => {
      form.reset();
      showToast('Sent. Use the newest email.');
    },
    onError,
  });
  const submitCode = form.handleSubmit(({ code }) => redeem.mutate(code));

  return (
    <SignInPage
      icon={MailCheck}
      title="Check your email"
      message={`If ${request.email} belongs to a member of staff, an email is on its way. Tap its link on this phone, or type its code here.`}
    >
      <VStack gap="lg">
        <TextField
          control={form.control}
          name="code"
          label="Code from the email"
          helper="Nothing yet? Look in your junk folder."
          icon={KeyRound}
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submitCode()}
        />
        <FormError control={form.control} />
        <Button
          label="Continue"
          isBusy={redeem.isPending}
          isDisabled={!isOnline}
          onPress={submitCode}
        />
        <Button
          label="Send a new email"
          variant="secondary"
          isBusy={resend.isPending}
          isDisabled={!isOnline}
          onPress={resend.mutate}
        />
        <Button label="Start again" variant="link" isCompact onPress={onCancel} />
      </VStack>
    </SignInPage>
  );
}
