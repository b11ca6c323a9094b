import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { AccountUpdateSchema } from '@/api/generated/schemas.gen';
import type { StaffAccount } from '@/api/generated/types.gen';
import { EditorSheet } from '@/components/ui/EditorSheet';
import { TextField } from '@/components/ui/TextField';
import { saveAccountUpdate } from '@/features/staff/data/account.repository';
import { buildRequiredTextRule } from '@/forms/rules';
import { showServerErrors } from '@/forms/serverErrors';
import { showToast } from '@/store/toast';

const nameSchema = z.object({
  displayName: buildRequiredTextRule(
    AccountUpdateSchema.properties.displayName,
    'Enter your name.',
  ),
});

export function NameSheet({ account, onClose }: { account: StaffAccount; onClose: () => void }) {
  const form = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName: account.displayName },
  });
  const save = useMutation({
    mutationFn: saveAccountUpdate,
    onSuccess: () => {
      onClose();
      showToast('Name saved');
    },
    onError: (error) => showServerErrors(form, error),
  });

  return (
    <EditorSheet
      title="Change name"
      control={form.control}
      isSaving={save.isPending}
      onSave={form.handleSubmit((values) => save.mutate(values))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        helper="Your church’s owners see this. Readers don’t."
        autoComplete="name"
        autoCapitalize="words"
      />
    </EditorSheet>
  );
}
