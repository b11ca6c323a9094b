import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash-2';

import { describeError } from '@/api/errorMessages';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Spinner } from '@/components/ui/Spinner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { resetStack } from '@/navigation/resetStack';
import { useServices } from '@/services/ServicesContext';
import { askConfirmation } from '@/store/dialog';
import { showToast } from '@/store/toast';

import { deleteReaderData } from '../../data/readerData.repository';

export function DeleteDataGroup() {
  const services = useServices();
  const isOnline = useIsOnline();
  const deletion = useMutation({
    mutationFn: () => deleteReaderData(services),
    onSuccess: () => {
      showToast('Your data has been deleted');
      resetStack('/');
    },
    onError: (error) => showToast(describeError(error), 'danger'),
  });

  async function askToDeleteData(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete your data?',
      message:
        'This removes what you follow, your settings and your saved news, from this phone and from our records. It can’t be undone.',
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <RowGroup
      heading="Privacy"
      footnote={`Reading needs no account. ${services.config.appName} knows this phone only by a random number.`}
    >
      <Row
        icon={Trash}
        tone="danger"
        title="Delete my data"
        trailing={deletion.isPending && <Spinner label="Deleting" />}
        isDisabled={!isOnline || deletion.isPending}
        onPress={askToDeleteData}
      />
    </RowGroup>
  );
}
