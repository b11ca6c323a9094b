import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';

import type { MagicLinkPurpose, PasswordCredentials } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { FormError } from '@/components/ui/FormError';
import { Notice } from '@/components/ui/Notice';
import { HStack, VStack } from '@/components/ui/Stack';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { showServerErrors } from '@/forms/serverErrors';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { useStaffSessionStore } from '@/store/staffSession';

import { PasswordField } from './PasswordField';
import { SignInPage } from './SignInPage';
import { sendMagicLink, signInWithPassword } from '../../data/auth.repository';
import { type LinkRequest, signInSchema } from '../../domain/credentials';
import { AUTH_MESSAGES } from '../authMessages';

interface PasswordStepProps {
  defaultEmail: string;
  onLinkSent: (request: LinkRequest) => void;
}

export function PasswordStep({ defaultEmail, onLinkSent }: PasswordStepProps) {
  const services = useServices();
  const isOnline = useIsOnline();
  const hasExpired = useStaffSessionStore((state) => state.hasExpired);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: defaultEmail, password: '' },
  });
  const onError = (error: unknown) => showServerErrors(form, error, AUTH_MESSAGES);
  const signIn = useMutation({
    mutationFn: (credentials: PasswordCredentials) => signInWithPassword(services, credentials),
    onError,
  });
  const sendLink = useMutation({
    mutationFn: (request: LinkRequest) => sendMagicLink(services, request),
    onSuccess: (_, request) => onLinkSent(request),
    onError,
  });
  const submitPassword = form.handleSubmit((credentials) => signIn.mutate(credentials));

  function buildLinkButtonProps(purpose: MagicLinkPurpose) {
    return {
      isBusy: sendLink.isPending && sendLink.variables.purpose === purpose,
      isDisabled: !isOnline,
      async onPress() {
        form.clearErrors();
        if (await form.trigger('email', { shouldFocus: true })) {
          sendLink.mutate({ email: form.getValues('email').trim(), purpose });
        }
      },
    };
  }

  return (
    <SignInPage
      icon={Bell}
      title="Welcome back"
      message="For church staff. You don’t need an account to read the news."
    >
      {hasExpired && (
        <Notice message="You’ve been signed out. If you were writing a post or an event, sign in and open it again to carry on." />
      )}
      <VStack gap="lg">
        <TextField
          control={form.control}
          name="email"
          label="Email"
          icon={Mail}
          {...EMAIL_INPUT_PROPS}
          textContentType="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <VStack>
          <PasswordField
            control={form.control}
            name="password"
            label="Password"
            returnKeyType="go"
            onSubmitEditing={() => submitPassword()}
          />
          <VStack align="flex-end">
            <Button
              label="Forgot your password?"
              variant="link"
              isCompact
              {...buildLinkButtonProps('reset_password')}
            />
          </VStack>
        </VStack>
        <FormError control={form.control} />
        <VStack gap="lg">
          <Button
            label="Sign in"
            isBusy={signIn.isPending}
            isDisabled={!isOnline}
            onPress={submitPassword}
          />
          <HStack gap="md">
            <VStack fills>
              <Divider />
            </VStack>
            <AppText variant="caption">or</AppText>
            <VStack fills>
              <Divider />
            </VStack>
          </HStack>
          <Button
            label="Email me a link"
            icon={Mail}
            variant="secondary"
            {...buildLinkButtonProps('sign_in')}
          />
        </VStack>
      </VStack>
    </SignInPage>
  );
}
