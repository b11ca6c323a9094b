import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import Quote from 'lucide-react-native/icons/quote';
import { memo, useState } from 'react';

import { RoundButton } from '@/components/ui/RoundButton';
import { HStack } from '@/components/ui/Stack';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/metrics';

import { InsertLinkSheet } from './InsertLinkSheet';
import {
  getSelectedText,
  insertLink,
  type SelectedText,
  toggleBlockStyle,
  toggleInlineStyle,
} from '../../domain/formatting';

interface Tool {
  label: string;
  icon: LucideIcon;
  format: (source: SelectedText) => SelectedText;
}

const TOOLS: Tool[] = [
  { label: 'Bold', icon: Bold, format: (source) => toggleInlineStyle(source, 'bold') },
  { label: 'Italic', icon: Italic, format: (source) => toggleInlineStyle(source, 'italic') },
  { label: 'Heading', icon: Heading, format: (source) => toggleBlockStyle(source, 'heading') },
  { label: 'Bullet points', icon: List, format: (source) => toggleBlockStyle(source, 'bullets') },
  { label: 'Quotation', icon: Quote, format: (source) => toggleBlockStyle(source, 'quote') },
];

interface FormattingToolbarProps {
  getSource: () => SelectedText;
  onFormat: (result: SelectedText) => void;
}

export const FormattingToolbar = memo(function FormattingToolbar(props: FormattingToolbarProps) {
  const { getSource, onFormat } = props;
  const styles = useStyles();
  const [linkSource, setLinkSource] = useState<SelectedText | null>(null);

  return (
    <HStack role="toolbar" aria-label="Formatting" justify="space-around" style={styles.bar}>
      {TOOLS.map(({ label, icon, format }) => (
        <RoundButton
          key={label}
          label={label}
          icon={icon}
          isFlat
          onPress={() => onFormat(format(getSource()))}
        />
      ))}
      <RoundButton label="Link" icon={Link} isFlat onPress={() => setLinkSource(getSource())} />
      {linkSource && (
        <InsertLinkSheet
          initialLabel={getSelectedText(linkSource)}
          onClose={() => setLinkSource(null)}
          onInsert={({ label, url }) => {
            setLinkSource(null);
            onFormat(insertLink(linkSource, label, url));
          }}
        />
      )}
    </HStack>
  );
});

const useStyles = createStyles(({ colors }) => ({
  bar: { borderRadius: radii.input, backgroundColor: colors.surfaceMuted },
}));
