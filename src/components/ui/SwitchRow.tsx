import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '@/services/ServicesContext';
import { createStyles } from '@/theme/createStyles';
import { durations, radii } from '@/theme/metrics';

import { Row, type RowContentProps } from './Row';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const TRACK_PADDING = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
  spokenLabel?: string;
  isDisabled?: boolean;
}

/** The whole row is the switch, so it is one large target and one screen reader stop. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => {
        haptics.playSelection();
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && !props.isDisabled && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { backgroundColor: colors.gradientStart },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.switchThumb,
  },
}));
