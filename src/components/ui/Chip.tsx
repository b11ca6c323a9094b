import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A form's check box chip, in place of a filter's radio chip. */
  isMultiSelect?: boolean;
}

export function Chip({ label, isSelected, onPress, isMultiSelect }: ChipProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const selectedColor = isMultiSelect ? 'accent' : 'onAccent';
  return (
    <Touchable
      label={label}
      role={isMultiSelect ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={[styles.chip, isSelected && (isMultiSelect ? styles.checked : styles.selected)]}
    >
      {isMultiSelect && isSelected && <Icon icon={Check} size="small" color="accent" isBold />}
      <AppText variant="label" color={isSelected ? selectedColor : 'textBody'}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A row of filter chips that scrolls under the page gutters, to the screen's edges. */
export function ChipRow({ label, children }: PropsWithChildren<{ label: string }>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, gutter }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  row: { flexGrow: 0, marginHorizontal: -gutter },
  rowContent: { gap: spacing.sm, paddingHorizontal: gutter },
}));
