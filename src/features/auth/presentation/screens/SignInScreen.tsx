import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { useDefaultStaffChurch } from '@/features/staff/presentation/hooks/useStaffAccount';
import { routes } from '@/navigation/routes';
import { useStaffSessionStore } from '@/store/staffSession';

import type { LinkRequest } from '../../domain/credentials';
import { CodeStep } from '../components/CodeStep';
import { LinkStep } from '../components/LinkStep';
import { NewPasswordStep } from '../components/NewPasswordStep';
import { PasswordStep } from '../components/PasswordStep';

/** An emailed link sets `token`; the account screen sets `email` after it has requested a link. */
type SignInParams = { token?: string; email?: string; purpose?: string };

type Step =
  | { name: 'start'; email: string }
  | { name: 'code'; request: LinkRequest }
  | { name: 'link'; token: string; purpose: LinkRequest['purpose'] }
  | { name: 'newPassword' };

const START_STEP: Step = { name: 'start', email: '' };

function getFirstStep({ token, email, ...params }: SignInParams): Step {
  const purpose = params.purpose === 'reset_password' ? 'reset_password' : 'sign_in';
  if (token) return { name: 'link', token, purpose };
  return email ? { name: 'code', request: { email, purpose } } : START_STEP;
}

/** Removes the sign-in screen from the history, so that Back does not return to it. */
function SignInExit({ isFromAccount }: { isFromAccount: boolean }) {
  const church = useDefaultStaffChurch();
  const href = church ? routes.dashboard(church.id) : routes.staff;
  useFocusEffect(
    useCallback(() => {
      if (isFromAccount && router.canGoBack()) router.back();
      else router.dismissTo(href);
    }, [isFromAccount, href]),
  );
  return null;
}

function SignInFlow({ firstStep, isFromAccount }: { firstStep: Step; isFromAccount: boolean }) {
  const isSignedIn = useStaffSessionStore((state) => state.session !== null);
  const [step, setStep] = useState(firstStep);

  function continueAfterLink(purpose: LinkRequest['purpose']): void {
    setStep(purpose === 'reset_password' ? { name: 'newPassword' } : START_STEP);
  }

  if (step.name === 'code') {
    return (
      <CodeStep
        request={step.request}
        onSignedIn={() => continueAfterLink(step.request.purpose)}
        onCancel={() => setStep({ name: 'start', email: step.request.email })}
      />
    );
  }
  if (step.name === 'link') {
    return (
      <LinkStep
        token={step.token}
        onSignedIn={() => continueAfterLink(step.purpose)}
        onCancel={() => setStep(START_STEP)}
      />
    );
  }
  if (!isSignedIn) {
    return (
      <PasswordStep
        defaultEmail={step.name === 'start' ? step.email : ''}
        onLinkSent={(request) => setStep({ name: 'code', request })}
      />
    );
  }
  if (step.name === 'newPassword') return <NewPasswordStep onDone={() => setStep(START_STEP)} />;
  return <SignInExit isFromAccount={isFromAccount} />;
}

export function SignInScreen() {
  const params = useLocalSearchParams<SignInParams>();
  const [isFromAccount] = useState(params.email !== undefined);
  // A link that opens while this screen is showing only changes its parameters.
  return (
    <SignInFlow key={params.token} firstStep={getFirstStep(params)} isFromAccount={isFromAccount} />
  );
}
