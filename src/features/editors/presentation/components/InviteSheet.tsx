import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { EditorSheet } from '@/components/ui/EditorSheet';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { useEditorSheetMutation } from '@/features/staff/presentation/hooks/useEditorSheetMutation';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { emailRule } from '@/forms/rules';

import { inviteMember } from '../../data/editor.repository';

const ERROR_MESSAGES = { already_staff: 'This person is already on your staff.' };

const invitationSchema = z.object({ email: emailRule });

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const church = useStaffChurch();
  const form = useForm({ resolver: zodResolver(invitationSchema), defaultValues: { email: '' } });
  const invitation = useEditorSheetMutation(form, ERROR_MESSAGES, onClose);

  const submitForm = form.handleSubmit(({ email }) =>
    invitation.mutate({
      send: () => inviteMember(church.id, email),
      successMessage: 'Invitation sent',
    }),
  );

  return (
    <EditorSheet
      title="Invite an editor"
      control={form.control}
      saveLabel="Send invitation"
      isSaving={invitation.isPending}
      onSave={submitForm}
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
