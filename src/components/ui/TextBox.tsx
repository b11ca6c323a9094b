import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { useFieldBoxStyles } from './Field';
import { Icon } from './Icon';

export interface TextBoxProps extends TextInputProps {
  label: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bordered input with no visible label. Forms use `TextField`. */
export function TextBox(props: TextBoxProps) {
  const { label, icon, trailing, isInvalid, style, onFocus, onBlur, ...inputProps } = props;
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        boxStyles.box,
        isFocused && boxStyles.focused,
        isInvalid && boxStyles.invalid,
        props.readOnly && styles.readOnly,
      ]}
    >
      {icon && <Icon icon={icon} />}
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    // No lineHeight: iOS misplaces the text of a single-line input that has one.
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 116, lineHeight: typography.input.lineHeight, textAlignVertical: 'top' },
  readOnly: { borderColor: colors.divider, backgroundColor: colors.surfaceMuted },
}));
