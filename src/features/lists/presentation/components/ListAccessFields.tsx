import KeyRound from 'lucide-react-native/icons/key-round';
import { type Control, Controller, useController } from 'react-hook-form';

import type { StaffList } from '@/api/generated/types.gen';
import { Field } from '@/components/ui/Field';
import { OptionCard } from '@/components/ui/OptionCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';

import type { ListFormValues } from '../../domain/listForm';

interface ListAccessFieldsProps {
  control: Control<ListFormValues>;
  /** Undefined for a new list. */
  list: StaffList | undefined;
}

/** The visibility choice, and the field that follows from it. */
export function ListAccessFields({ control, list }: ListAccessFieldsProps) {
  const { field: visibility } = useController({ control, name: 'visibility' });
  const isPrivate = visibility.value === 'private';
  return (
    <>
      <Field label="Who can read it?">
        <OptionCard
          title="Public"
          description="Anyone can read it."
          isSelected={!isPrivate}
          onSelect={() => visibility.onChange('public')}
        />
        <OptionCard
          title="Private"
          description="Only people with the join code. Everyone can see its name."
          isSelected={isPrivate}
          onSelect={() => visibility.onChange('private')}
        />
      </Field>
      {isPrivate && (
        <TextField
          control={control}
          name="joinCode"
          label="Join code"
          icon={KeyRound}
          isOptional={!list?.joinCode}
          helper={
            list?.joinCode
              ? 'If you change it, people who have already joined stay on the list.'
              : 'Leave this empty and we’ll make one that is hard to guess.'
          }
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      {!isPrivate && !list && (
        <RowGroup>
          <Controller
            control={control}
            name="subscribeFollowers"
            render={({ field }) => (
              <SwitchRow
                title="Add current followers"
                subtitle="They’ll hear from this list straight away, and can switch it off."
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </RowGroup>
      )}
    </>
  );
}
