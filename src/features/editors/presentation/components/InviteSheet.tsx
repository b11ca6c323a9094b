import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { EditorSheet } from '@/components/ui/EditorSheet';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { emailRule } from '@/forms/rules';
import { showServerErrors } from '@/forms/serverErrors';
import { showToast } from '@/store/toast';

import { inviteMember } from '../../data/editor.repository';

const invitationSchema = z.object({ email: emailRule });

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const church = useStaffChurch();
  const form = useForm({ resolver: zodResolver(invitationSchema), defaultValues: { email: '' } });
  const invite = useMutation({
    mutationFn: (email: string) => inviteMember(church.id, email),
    onSuccess: () => {
      onClose();
      showToast('Invitation sent');
    },
    onError: (error) =>
      showServerErrors(form, error, { already_staff: 'This person is already on your staff.' }),
  });

  return (
    <EditorSheet
      title="Invite an editor"
      control={form.control}
      saveLabel="Send invitation"
      isSaving={invite.isPending}
      onSave={form.handleSubmit(({ email }) => invite.mutate(email))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        label="Their email"
        helper="We’ll email them how to sign in. They can publish straight away, so check the address."
        icon={Mail}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
    </EditorSheet>
  );
}
