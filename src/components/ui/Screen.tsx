import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { useContentStyle } from './useContentStyle';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
}

/** A page whose child fills it, such as a list or a viewer. */
export function Screen({ header, children }: ScreenProps) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {header}
      {children}
    </View>
  );
}

interface ScrollScreenProps
  extends ScreenProps, Pick<ScrollViewProps, 'refreshControl' | 'onScroll'> {
  /** The screen's buttons, pinned above the keyboard. With large text they end the content. */
  footer?: ReactNode;
}

/** A scrolling page. Its children are groups, 24 points apart; a focused field stays visible. */
export function ScrollScreen({ header, footer, children, ...scrollProps }: ScrollScreenProps) {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const { bottom } = useSafeAreaInsets();
  const { isLargeText } = useTheme();
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterPinned = Boolean(footer) && !isLargeText;

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={spacing.xxxl + (isFooterPinned ? footerHeight - bottom : 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
        {...scrollProps}
      >
        {children}
        {footer && !isFooterPinned && <View style={styles.footerButtons}>{footer}</View>}
      </KeyboardAwareScrollView>
      {isFooterPinned && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              styles.footerButtons,
              {
                paddingHorizontal: contentStyle.paddingHorizontal,
                paddingBottom: spacing.md + bottom,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.xxl },
  footerButtons: { gap: spacing.md },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
}));
