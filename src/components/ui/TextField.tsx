import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const URL_INPUT_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

interface TextFieldProps<Values extends FieldValues, Output>
  extends Omit<FieldProps, 'error'>, Omit<TextBoxProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Shows a counter. Longer text is kept, not cut, and the form's schema refuses it. */
  characterLimit?: number;
}

/** A labelled input that is bound to one react-hook-form field. */
export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { control, name, label, isOptional, helper, characterLimit, ...inputProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value;
  return (
    <Field
      label={label}
      isOptional={isOptional}
      helper={helper}
      error={error?.message}
      counter={characterLimit ? { count: text.length, limit: characterLimit } : undefined}
    >
      <TextBox
        ref={ref}
        label={label}
        value={text}
        isInvalid={error !== undefined}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </Field>
  );
}
