import type { ReaderList } from '@/api/generated/types.gen';
import { Chip } from '@/components/ui/Chip';
import { Field, type FieldProps } from '@/components/ui/Field';
import { HStack } from '@/components/ui/Stack';

interface TargetListsFieldProps extends FieldProps {
  lists: ReaderList[];
  value: string[];
  onChange: (listIds: string[]) => void;
}

/** Chooses the lists of a post or an event. */
export function TargetListsField({ lists, value, onChange, ...fieldProps }: TargetListsFieldProps) {
  return (
    <Field {...fieldProps}>
      <HStack gap="sm" wraps>
        {lists.map(({ id, name, visibility }) => (
          <Chip
            key={id}
            isMultiSelect
            label={visibility === 'private' ? `${name} (private)` : name}
            isSelected={value.includes(id)}
            onPress={() =>
              onChange(
                value.includes(id) ? value.filter((listId) => listId !== id) : [...value, id],
              )
            }
          />
        ))}
      </HStack>
    </Field>
  );
}
