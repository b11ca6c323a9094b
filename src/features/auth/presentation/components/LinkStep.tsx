import { useMutation } from '@tanstack/react-query';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { describeError } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/ServicesContext';

import { SignInPage } from './SignInPage';
import { signInWithMagicLink } from '../../data/auth.repository';

interface LinkStepProps {
  token: string;
  onSignedIn: () => void;
  onCancel: () => void;
}

/** Only a press redeems `token`, so neither a remount nor a stranger's link signs anyone in. */
export function LinkStep({ token, onSignedIn, onCancel }: LinkStepProps) {
  const services = useServices();
  const isOnline = useIsOnline();
  const redeem = useMutation({
    mutationFn: () => signInWithMagicLink(services, { token }),
    onSuccess: onSignedIn,
  });

  if (hasErrorCode(redeem.error, 'link_expired', 'invalid_input')) {
    return (
      <SignInPage
        icon={ClockAlert}
        title="This link has expired"
        message="Each link works once, for a short time, and only the newest one works."
      >
        <Button label="Start again" onPress={onCancel} />
      </SignInPage>
    );
  }
  return (
    <SignInPage
      icon={ShieldCheck}
      title="One more tap"
      message="You opened the link in your email. Carry on if it was you who asked for it."
    >
      {redeem.error && <Notice tone="danger" message={describeError(redeem.error)} />}
      <Button
        label="Finish signing in"
        isBusy={redeem.isPending}
        isDisabled={!isOnline}
        onPress={redeem.mutate}
      />
    </SignInPage>
  );
}
