import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useEffect } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDialogStore } from '@/store/dialog';
import { createStyles } from '@/theme/createStyles';
import { durations, radii, sizes, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { OverlayHost } from './OverlayHost';
import { RoundButton } from './RoundButton';
import { HStack, VStack } from './Stack';

const ENTRY_OFFSET = 300;
const DRAG_START_DISTANCE = 10;
const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 1000;

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called for the X, the scrim, a downward drag, Android's back key and VoiceOver's escape. */
  onClose: () => void;
  footer?: ReactNode;
  /** The sheet takes its full height, and `children` scroll by themselves. */
  hasOwnList?: boolean;
}

/** A bottom sheet. It is open while it is mounted. */
export function Sheet({ title, onClose, footer, hasOwnList, children }: SheetProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: durations.normal })), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      offset.set(withTiming(0, { duration: durations.fast }));
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) onClose();
    });

  // A Modal receives the back key itself, so the dialog's BackHandler does not run inside it.
  function handleBackKey(): void {
    const { dialog } = useDialogStore.getState();
    if (dialog) dialog.close(null);
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={handleBackKey}
    >
      <GestureHandlerRootView>
        <OverlayHost isSheet>
          <Pressable
            aria-hidden
            tabIndex={-1}
            accessible={false}
            style={styles.scrim}
            onPress={onClose}
          />
          <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the bottom inset that the panel already has as padding.
            keyboardVerticalOffset={-bottom}
            style={[styles.frame, { marginTop: top + spacing.xxl }]}
          >
            <Animated.View
              onAccessibilityEscape={onClose}
              style={[
                styles.panel,
                hasOwnList && styles.fullPanel,
                { paddingBottom: bottom },
                offsetStyle,
              ]}
            >
              <GestureDetector gesture={dragGesture}>
                <View style={styles.header}>
                  <View style={styles.handle} />
                  <HStack gap="md">
                    <VStack fills>
                      <AppText variant="sectionTitle" role="heading" numberOfLines={2}>
                        {title}
                      </AppText>
                    </VStack>
                    <RoundButton label="Close" icon={X} onPress={onClose} />
                  </HStack>
                </View>
              </GestureDetector>
              {hasOwnList ? (
                children
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  {children}
                  {footer && <VStack gap="md">{footer}</VStack>}
                </ScrollView>
              )}
            </Animated.View>
          </KeyboardAvoidingView>
        </OverlayHost>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, gutter }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
  fullPanel: { flex: 1 },
  header: {
    gap: spacing.xs,
    paddingHorizontal: gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
  content: { gap: spacing.xl, paddingHorizontal: gutter, paddingVertical: spacing.xl },
}));
