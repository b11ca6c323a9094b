import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';

import { describeError } from '@/api/errorMessages';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Spinner } from '@/components/ui/Spinner';
import { VStack } from '@/components/ui/Stack';
import { useStaffUserId } from '@/features/staff/presentation/hooks/useStaffUserId';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { askConfirmation } from '@/store/dialog';
import { showToast } from '@/store/toast';

import { deleteOwnAccount, signOut } from '../../data/auth.repository';
import { AUTH_MESSAGES } from '../authMessages';

/** The two ways to end a session: signing out, and deleting the account. */
export function SignOutGroup() {
  const services = useServices();
  const staffUserId = useStaffUserId();
  const isOnline = useIsOnline();
  const endSession = useMutation({
    mutationFn: () => signOut(services),
    onSuccess: () => showToast('You’re signed out'),
    onError: (error) => showToast(describeError(error), 'danger'),
  });
  const deletion = useMutation({
    mutationFn: () => deleteOwnAccount(services, staffUserId),
    onSuccess: () => showToast('Your account has been deleted'),
  });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Sign out?',
      message: 'You can still read the news on this phone, and sign in again at any time.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) endSession.mutate();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete your account?',
      message:
        'You will leave the staff of every church. Your posts and events stay, unless they are only on this phone. This can’t be undone.',
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <VStack gap="md">
      {deletion.error && (
        <Notice tone="danger" message={describeError(deletion.error, AUTH_MESSAGES)} />
      )}
      <RowGroup>
        <Row icon={LogOut} tone="neutral" title="Sign out" onPress={confirmSignOut} />
        <Row
          icon={Trash}
          tone="danger"
          title="Delete my account"
          trailing={deletion.isPending && <Spinner label="Deleting" />}
          isDisabled={!isOnline || deletion.isPending}
          onPress={confirmDeletion}
        />
      </RowGroup>
    </VStack>
  );
}
