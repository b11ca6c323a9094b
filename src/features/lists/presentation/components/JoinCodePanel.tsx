import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share-2';

import { describeError } from '@/api/errorMessages';
import type { StaffList } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HStack, VStack } from '@/components/ui/Stack';
import { invalidateStaffChurch } from '@/features/staff/data/staffQueries';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/store/toast';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

import { replaceJoinCode } from '../../data/list.repository';
import { askToChangeCode } from '../listDialogs';

/** The join code of a private list, with buttons to share it and to replace it. */
export function JoinCodePanel({ list }: { list: StaffList }) {
  const styles = useStyles();
  const church = useStaffChurch();
  const isOnline = useIsOnline();
  const { config, externalApps } = useServices();
  const replacement = useMutation({
    mutationFn: (removeSubscribers: boolean) =>
      replaceJoinCode(church.id, list.id, removeSubscribers),
    onSuccess: (_, removeSubscribers) =>
      showToast(removeSubscribers ? 'Code changed and everyone removed' : 'Code changed'),
    onError: (error) => showToast(describeError(error), 'danger'),
    onSettled: () => invalidateStaffChurch(church.id),
  });

  async function changeCode(): Promise<void> {
    const choice = await askToChangeCode(list);
    if (choice) replacement.mutate(choice.removeSubscribers);
  }

  function shareCode(): void {
    const invitation = `You’re invited to join “${list.name}” at ${church.name}. In the ${config.appName} app, choose this list and enter the code: ${list.joinCode}`;
    externalApps
      .shareText(invitation)
      .catch(() => showToast('Sharing didn’t work. You can copy the code instead.', 'danger'));
  }

  return (
    <VStack gap="md" style={styles.panel}>
      <VStack gap="xxs">
        <AppText variant="groupHeading">Join code</AppText>
        <AppText variant="heroTitle" selectable style={styles.code}>
          {list.joinCode}
        </AppText>
      </VStack>
      <HStack gap="sm" wraps>
        <Button
          isCompact
          variant="secondary"
          icon={Share}
          label="Share code"
          spokenLabel={`Share code for ${list.name}`}
          onPress={shareCode}
        />
        <Button
          isCompact
          variant="secondary"
          label="Change code"
          spokenLabel={`Change code for ${list.name}`}
          isBusy={replacement.isPending}
          isDisabled={!isOnline}
          onPress={changeCode}
        />
      </HStack>
    </VStack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  code: { letterSpacing: spacing.xxs },
}));
