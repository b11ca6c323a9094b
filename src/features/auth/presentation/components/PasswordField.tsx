import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { type ComponentProps, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { RoundButton } from '@/components/ui/RoundButton';
import { TextField } from '@/components/ui/TextField';

import { NEW_PASSWORD_HELPER } from '../../domain/credentials';

type PasswordFieldProps<Values extends FieldValues> = ComponentProps<
  typeof TextField<Values, Values>
> & { isNew?: boolean };

export function PasswordField<Values extends FieldValues>(props: PasswordFieldProps<Values>) {
  const { isNew, ...fieldProps } = props;
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon={Lock}
      helper={isNew ? NEW_PASSWORD_HELPER : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <RoundButton
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          icon={isVisible ? EyeOff : Eye}
          color="textMuted"
          isFlat
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
