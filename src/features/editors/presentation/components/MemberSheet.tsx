import { useController, useForm } from 'react-hook-form';

import type { StaffMember } from '@/api/generated/types.gen';
import { EditorSheet } from '@/components/ui/EditorSheet';
import { OptionCard } from '@/components/ui/OptionCard';
import { VStack } from '@/components/ui/Stack';
import { ROLE_LABELS } from '@/features/staff/domain/roles';
import { StaffIdentity } from '@/features/staff/presentation/components/StaffIdentity';
import { useEditorSheetMutation } from '@/features/staff/presentation/hooks/useEditorSheetMutation';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { useStaffUserId } from '@/features/staff/presentation/hooks/useStaffUserId';
import { askConfirmation } from '@/store/dialog';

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
  onClose: () => void;
}

export function MemberSheet({ member, onClose }: MemberSheetProps) {
  const church = useStaffChurch();
  const isSelf = member.id === useStaffUserId();
  const form = useForm({ defaultValues: { role: member.role } });
  const { field } = useController({ control: form.control, name: 'role' });
  const saving = useEditorSheetMutation(form, MEMBER_MESSAGES, onClose);
  const removal = useEditorSheetMutation(form, MEMBER_MESSAGES, onClose);

  const submitForm = form.handleSubmit(({ role }) =>
    saving.mutate({
      send: () => saveMemberRole(church.id, member.id, role),
      successMessage: 'Role saved',
    }),
  );

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: isSelf ? 'Leave the staff?' : `Remove ${member.displayName}?`,
      message: `${isSelf ? 'You' : 'They'} will no longer be able to publish for ${church.name}. Posts and events already there will stay.`,
      confirmLabel: isSelf ? 'Leave' : 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removal.mutate({
      send: () => removeMember(church.id, member.id),
      successMessage: isSelf ? 'You have left the staff' : 'Removed from the staff',
    });
  }

  return (
    <EditorSheet
      title={isSelf ? 'Your role' : 'Their role'}
      control={form.control}
      isSaving={saving.isPending}
      onSave={submitForm}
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
