import { useEffect, useRef } from 'react';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { OpenDialog } from '@/store/dialog';
import { createStyles } from '@/theme/createStyles';
import { durations, radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { VStack } from './Stack';

export function Dialog({ dialog }: { dialog: OpenDialog }) {
  const { title, message, actions, cancelLabel = 'Cancel', close } = dialog;
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  useAnnouncement(`${title} ${message}`);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close(null);
      return true;
    });
    return () => subscription.remove();
  }, [close]);

  return (
    <Animated.View entering={FadeIn.duration(durations.fast)} style={styles.scrim}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => close(null)}
        style={styles.panel}
      >
        {/* The scroll bar shows that large text has pushed a button out of view. */}
        <ScrollView
          ref={scrollView}
          persistentScrollbar
          onContentSizeChange={() => scrollView.current?.flashScrollIndicators()}
          contentContainerStyle={styles.content}
        >
          <VStack gap="sm">
            <AppText variant="sectionTitle" role="heading">
              {title}
            </AppText>
            <AppText>{message}</AppText>
          </VStack>
          <VStack gap="sm">
            {actions.map(({ label, variant }, index) => (
              <Button key={label} label={label} variant={variant} onPress={() => close(index)} />
            ))}
            <Button label={cancelLabel} variant="secondary" onPress={() => close(null)} />
          </VStack>
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, gutter }) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: gutter,
    backgroundColor: colors.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.xl, padding: spacing.xxl },
}));
