import type { LucideIcon } from 'lucide-react-native';
import { Keyboard } from 'react-native';

import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Field, type FieldProps, useFieldBoxStyles } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  icon: LucideIcon;
  valueText: string | undefined;
  placeholder?: string;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField(props: PickerFieldProps) {
  const { icon, valueText, placeholder = 'Choose', onPress, ...fieldProps } = props;
  const styles = useFieldBoxStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${props.label}: ${valueText ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, { paddingVertical: spacing.sm }, !!props.error && styles.invalid]}
      >
        <Icon icon={icon} />
        <AppText variant="input" color={valueText ? 'textPrimary' : 'textMuted'}>
          {valueText ?? placeholder}
        </AppText>
      </Touchable>
    </Field>
  );
}
