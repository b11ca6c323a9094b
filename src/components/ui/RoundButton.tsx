import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/metrics';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorName;
  /** Omits the white disc, for a button inside a card or field. */
  isFlat?: boolean;
  isDisabled?: boolean;
}

export function RoundButton(props: RoundButtonProps) {
  const { icon, color = 'textPrimary', isFlat, onPress, ...rest } = props;
  const styles = useStyles();
  return (
    <Touchable
      pressedScale={0.9}
      onPress={() => onPress()}
      style={[styles.button, !isFlat && styles.disc]}
      {...rest}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  disc: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: shadows.card,
  },
}));
