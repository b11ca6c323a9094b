import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { HStack } from '@/components/ui/Stack';
import { useTheme } from '@/theme/ThemeProvider';

/** Two columns, or one with large text. A tile needs `flexGrow` to fill the height of its row. */
export function TileGrid({ children }: PropsWithChildren) {
  const { isLargeText } = useTheme();
  return (
    <HStack gap="md" align="stretch" wraps>
      {Children.map(children, (tile) => (
        <View style={isLargeText ? styles.fullCell : styles.halfCell}>{tile}</View>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  halfCell: { flexGrow: 1, width: '40%' },
  fullCell: { width: '100%' },
});
