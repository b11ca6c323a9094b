import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { askToDiscardChanges } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Button } from './Button';
import { FormError } from './FormError';
import { OfflineBanner } from './OfflineBanner';
import { Sheet } from './Sheet';

interface EditorSheetProps<Values extends FieldValues> extends PropsWithChildren {
  title: string;
  control: Control<Values>;
  saveLabel?: string;
  isSaving: boolean;
  onSave: () => void;
  /** Omit it for an item that does not exist yet. */
  deletion?: { label: string; isBusy: boolean; onPress: () => void };
  onClose: () => void;
}

/** A sheet that creates, edits or deletes one item. It asks before it discards changes. */
export function EditorSheet<Values extends FieldValues>(props: EditorSheetProps<Values>) {
  const {
    title,
    control,
    saveLabel = 'Save',
    isSaving,
    onSave,
    deletion,
    onClose,
    children,
  } = props;
  const { isDirty } = useFormState({ control });
  const isOnline = useIsOnline();

  async function handleClose(): Promise<void> {
    if (!isDirty || (await askToDiscardChanges())) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={handleClose}
      footer={
        <>
          <OfflineBanner detail="Saving needs a connection." />
          <FormError control={control} />
          <Button label={saveLabel} isBusy={isSaving} isDisabled={!isOnline} onPress={onSave} />
          {deletion && (
            <Button variant="destructive" icon={Trash} isDisabled={!isOnline} {...deletion} />
          )}
        </>
      }
    >
      {children}
    </Sheet>
  );
}
