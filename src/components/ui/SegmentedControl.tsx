import { View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          label={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => {
            haptics.playSelection();
            onChange(option.value);
          }}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <AppText
            variant="label"
            color={option.value === value ? 'accent' : 'textMuted'}
            isCentered
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  track: {
    flexDirection: isLargeText ? 'column' : 'row',
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: isLargeText ? undefined : 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.surface },
}));
