import { useDeferredValue, useMemo } from 'react';
import { Text, View } from 'react-native';
import Markdown, {
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { useUrlOpener } from '@/features/browser/presentation/hooks/useUrlOpener';
import { fonts } from '@/theme/fonts';
import { radii, spacing } from '@/theme/metrics';
import { type Theme, useTheme } from '@/theme/ThemeProvider';

import { getOpeningParagraphs, markdownParser } from '../../domain/markdown';

const ENLARGED_SCALE = 1.25;
const HEADING_SCALE = 1.15;

function formatListMarker(item: ASTNode, list: ASTNode | undefined): string {
  if (list?.type !== 'ordered_list') return '•';
  return `${Number(list.attributes.start ?? 1) + item.index}.`;
}

const renderCodeBlock: RenderFunction = (node, _children, _parents, styles, inheritedStyles) => (
  <Text key={node.key} allowFontScaling={false} style={[inheritedStyles, styles.code_block]}>
    {node.content.trimEnd()}
  </Text>
);

// The theme's sizes already include the system's font scale, so each outermost Text turns the
// platform's scaling off. Nested text inherits the setting.
const RULES: RenderRules = {
  textgroup: (node, children, _parents, styles) => (
    <Text key={node.key} allowFontScaling={false} style={styles.textgroup}>
      {children}
    </Text>
  ),
  list_item: (node, children, [list], styles, inheritedStyles) => (
    <View key={node.key} style={styles.list_item}>
      <Text allowFontScaling={false} style={[inheritedStyles, styles.list_marker]}>
        {formatListMarker(node, list)}
      </Text>
      <View style={styles.list_content}>{children}</View>
    </View>
  ),
  code_block: renderCodeBlock,
  fence: renderCodeBlock,
  link: (node, children, _parents, styles, onLinkPress) => (
    <Text
      key={node.key}
      role="link"
      style={styles.link}
      onPress={() => onLinkPress?.(node.attributes.href)}
    >
      {children}
    </Text>
  ),
};

function buildStyles({ colors, typography }: Theme, scale: number) {
  const fontSize = typography.reading.fontSize * scale;
  const lineHeight = typography.reading.lineHeight * scale;
  const heading = {
    fontFamily: fonts.bold,
    fontSize: fontSize * HEADING_SCALE,
    marginTop: spacing.md,
  };
  const code = { borderWidth: 0, borderRadius: radii.badge, backgroundColor: colors.surfaceMuted };
  return {
    body: { fontFamily: fonts.regular, fontSize, lineHeight, color: colors.textPrimary },
    textgroup: { flexShrink: 1 },
    paragraph: { marginTop: spacing.sm, marginBottom: spacing.sm },
    heading1: heading,
    heading2: heading,
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
    strong: { fontFamily: fonts.bold, fontWeight: 'normal' },
    em: { fontFamily: fonts.italic, fontStyle: 'normal' },
    link: { color: colors.link },
    blockquote: {
      fontFamily: fonts.italic,
      marginLeft: 0,
      marginVertical: spacing.sm,
      paddingHorizontal: spacing.md,
      borderLeftWidth: 3,
      borderColor: colors.accent,
      backgroundColor: 'transparent',
    },
    bullet_list: { marginVertical: spacing.xs },
    ordered_list: { marginVertical: spacing.xs },
    list_item: { gap: spacing.sm, marginVertical: spacing.xxs },
    list_marker: { minWidth: fontSize, textAlign: 'center', color: colors.accent },
    list_content: { flex: 1 },
    hr: { marginVertical: spacing.md, backgroundColor: colors.divider },
    code_inline: { ...code, padding: 0 },
    code_block: { ...code, marginVertical: spacing.sm },
    table: { borderColor: colors.divider },
    tr: { borderColor: colors.divider },
  } as const;
}

export function PostBody({ body, isEnlarged }: { body: string; isEnlarged?: boolean }) {
  const theme = useTheme();
  const { openLink } = useUrlOpener();
  // A long post shows its opening first, and the rest in a later render.
  const shownBody = useDeferredValue(body, getOpeningParagraphs(body));
  const styles = useMemo(
    () => buildStyles(theme, isEnlarged ? ENLARGED_SCALE : 1),
    [theme, isEnlarged],
  );

  // Returning true would make the library pass any scheme to the operating system.
  function handleLinkPress(url: string): false {
    openLink(url);
    return false;
  }

  return (
    <Markdown
      markdownit={markdownParser}
      rules={RULES}
      style={styles}
      onLinkPress={handleLinkPress}
    >
      {shownBody}
    </Markdown>
  );
}
