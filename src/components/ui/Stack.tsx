import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fills?: boolean;
}

export function VStack({ gap, align, justify, fills, style, ...props }: StackProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fills && { flex: 1 }, style]} {...props} />;
}

export function HStack({ wraps, style, ...props }: StackProps & { wraps?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' };
  return <VStack align="center" style={[layout, style]} {...props} />;
}
