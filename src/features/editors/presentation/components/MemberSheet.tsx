import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';

import type { StaffMember, StaffRole } from '@/api/generated/types.gen';
import { EditorSheet } from '@/components/ui/EditorSheet';
import { OptionCard } from '@/components/ui/OptionCard';
import { VStack } from '@/components/ui/Stack';
import { ROLE_LABELS } from '@/features/staff/domain/roles';
import { StaffIdentity } from '@/features/staff/presentation/components/StaffIdentity';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { showServerErrors } from '@/forms/serverErrors';
import { askConfirmation } from '@/store/dialog';
import { showToast } from '@/store/toast';

import { removeMember, saveMemberRole } from '../../data/editor.repository';

const ROLE_OPTIONS = [
  { role: 'editor', description: 'Publishes posts and events, and edits the church’s details' },
  { role: 'owner', description: 'Can also invite and remove staff, including other owners' },
] as const;

const MEMBER_MESSAGES = {
  last_owner: 'A church needs an owner. Make someone else an owner first.',
  not_found: 'This person is no longer on your staff.',
};

interface MemberSheetProps {
  member: StaffMember;
  isSelf: boolean;
  onClose: () => void;
}

export function MemberSheet({ member, isSelf, onClose }: MemberSheetProps) {
  const church = useStaffChurch();
  const form = useForm({ defaultValues: { role: member.role } });
  const { field } = useController({ control: form.control, name: 'role' });

  function buildCallbacks(successMessage: string) {
    return {
      onSuccess() {
        onClose();
        showToast(successMessage);
      },
      onError: (error: unknown) => showServerErrors(form, error, MEMBER_MESSAGES),
    };
  }
  const save = useMutation({
    mutationFn: (role: StaffRole) => saveMemberRole(church.id, member.id, role),
    ...buildCallbacks('Role saved'),
  });
  const removal = useMutation({
    mutationFn: () => removeMember(church.id, member.id),
    ...buildCallbacks(isSelf ? 'You have left the staff' : 'Removed from the staff'),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: isSelf ? 'Leave the staff?' : `Remove ${member.displayName}?`,
      message: `${isSelf ? 'You' : 'They'} will no longer be able to publish for ${church.name}. Posts and events already there will stay.`,
      confirmLabel: isSelf ? 'Leave' : 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <EditorSheet
      title={isSelf ? 'Your role' : 'Their role'}
      control={form.control}
      isSaving={save.isPending}
      onSave={form.handleSubmit(({ role }) => save.mutate(role))}
      deletion={{
        label: isSelf ? 'Leave the staff' : 'Remove from staff',
        isBusy: removal.isPending,
        onPress: confirmRemoval,
      }}
      onClose={onClose}
    >
      <StaffIdentity displayName={member.displayName} email={member.email} />
      <VStack gap="sm" role="radiogroup">
        {ROLE_OPTIONS.map(({ role, description }) => (
          <OptionCard
            key={role}
            title={ROLE_LABELS[role]}
            description={description}
            isSelected={field.value === role}
            onSelect={() => field.onChange(role)}
          />
        ))}
      </VStack>
    </EditorSheet>
  );
}
