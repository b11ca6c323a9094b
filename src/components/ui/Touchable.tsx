import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { sizes } from '@/theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'disabled'> {
  /** What a screen reader speaks. It replaces the text of `children`. */
  label: string;
  role?: Role;
  isDisabled?: boolean;
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a label, a role, a 44-point target and pressed feedback. */
export function Touchable(props: TouchableProps) {
  const { label, role = 'button', isDisabled, pressedScale = 0.97, style, ...rest } = props;
  const isMotionReduced = useReducedMotion();
  const pressedStyle = {
    opacity: 0.8,
    transform: [{ scale: isMotionReduced ? 1 : pressedScale }],
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        isDisabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  disabled: { opacity: 0.5 },
});
