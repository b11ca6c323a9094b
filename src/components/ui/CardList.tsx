import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { useContentStyle } from './useContentStyle';

function CardGap() {
  return <View style={styles.gap} />;
}

export type CardListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A virtualized list of cards with the page's gutters. */
export function CardList<Item>({ contentContainerStyle, ...props }: CardListProps<Item>) {
  const contentStyle = useContentStyle();
  return (
    <FlashList
      // FlashList's default would keep new first items hidden above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={CardGap}
      contentContainerStyle={StyleSheet.flatten([contentStyle, contentContainerStyle])}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: spacing.md } });
