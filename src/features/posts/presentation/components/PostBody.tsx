import { router } from 'expo-router';
import { Text } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { routes } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/store/toast';
import { createStyles } from '@/theme/createStyles';
import { fonts } from '@/theme/fonts';
import { radii, spacing } from '@/theme/metrics';

import { markdownParser } from '../../domain/markdown';

// The theme's sizes already include the system's font scale; nested text inherits this setting.
const RULES: RenderRules = {
  textgroup: (node, children, _parents, styles) => (
    <Text key={node.key} allowFontScaling={false} style={styles.textgroup}>
      {children}
    </Text>
  ),
};

export function PostBody({ body }: { body: string }) {
  const styles = useStyles();
  const { externalApps } = useServices();

  // Returns false, or the library would pass any scheme to the operating system.
  function openLink(url: string): false {
    if (/^https?:\/\//i.test(url)) router.push(routes.browser(url, ''));
    if (/^(mailto|tel):/i.test(url)) {
      externalApps
        .openUrl(url)
        .catch(() => showToast('This phone can’t open that link.', 'danger'));
    }
    return false;
  }

  return (
    <Markdown markdownit={markdownParser} rules={RULES} style={styles} onLinkPress={openLink}>
      {body}
    </Markdown>
  );
}

const useStyles = createStyles(({ colors, typography }) => {
  const { fontFamily, fontSize, lineHeight } = typography.reading;
  const heading = { fontFamily: fonts.bold, fontSize: fontSize * 1.15, marginTop: spacing.md };
  const code = { borderWidth: 0, borderRadius: radii.badge, backgroundColor: colors.surfaceMuted };
  return {
    body: { fontFamily, fontSize, lineHeight, color: colors.textPrimary },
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
    list_item: { marginVertical: spacing.xxs },
    hr: { marginVertical: spacing.md, backgroundColor: colors.divider },
    code_inline: code,
    code_block: code,
    fence: code,
    table: { borderColor: colors.divider },
    tr: { borderColor: colors.divider },
  };
});
