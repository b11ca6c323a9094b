import Eye from 'lucide-react-native/icons/eye';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { TextBox } from '@/components/ui/TextBox';

import { FormattingToolbar } from './FormattingToolbar';
import { PostPreview } from './PostPreview';
import { CHARACTER_LIMITS, type PostFormValues } from '../../domain/postForm';
import { useTextFormatting } from '../hooks/useTextFormatting';

const LABEL = 'Message';

export function BodyField({ control }: { control: Control<PostFormValues> }) {
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'body' });
  const [isPreviewing, setIsPreviewing] = useState(false);
  const { inputProps, getSource, applyResult } = useTextFormatting(value, onChange);

  return (
    <Field
      label={LABEL}
      helper={
        isPreviewing ? undefined : 'Marks like ** turn into formatting. Readers won’t see them.'
      }
      error={error?.message}
      counter={{ count: value.length, limit: CHARACTER_LIMITS.body }}
    >
      {isPreviewing ? (
        <PostPreview control={control} />
      ) : (
        <>
          <FormattingToolbar getSource={getSource} onFormat={applyResult} />
          <TextBox
            {...inputProps}
            label={LABEL}
            multiline
            value={value}
            isInvalid={error !== undefined}
            onChangeText={onChange}
            onBlur={onBlur}
            style={styles.input}
          />
        </>
      )}
      <Button
        label={isPreviewing ? 'Back to writing' : 'Preview'}
        icon={isPreviewing ? PencilLine : Eye}
        variant="tinted"
        isCompact
        onPress={() => setIsPreviewing(!isPreviewing)}
      />
    </Field>
  );
}

// A long text scrolls inside the input, so the toolbar stays in view above the keyboard.
const styles = StyleSheet.create({ input: { minHeight: 180, maxHeight: 240 } });
