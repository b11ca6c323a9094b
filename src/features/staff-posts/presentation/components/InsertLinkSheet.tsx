import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField, URL_INPUT_PROPS } from '@/components/ui/TextField';

import { bodyLinkSchema, type BodyLink } from '../../domain/bodyLink';

interface InsertLinkSheetProps {
  initialLabel: string;
  onInsert: (link: BodyLink) => void;
  onClose: () => void;
}

export function InsertLinkSheet({ initialLabel, onInsert, onClose }: InsertLinkSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(bodyLinkSchema),
    defaultValues: { url: '', label: initialLabel },
  });
  return (
    <Sheet
      title="Add a link"
      onClose={onClose}
      footer={<Button label="Add link" onPress={handleSubmit(onInsert)} />}
    >
      <TextField
        control={control}
        name="url"
        label="Web address"
        placeholder="www.example.org"
        {...URL_INPUT_PROPS}
      />
      <TextField control={control} name="label" label="Words to show" isOptional />
    </Sheet>
  );
}
