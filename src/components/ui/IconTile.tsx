import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { Gradient } from './Gradient';
import { Icon } from './Icon';

const SHAPES = {
  tile: { box: { width: 40, height: 40, borderRadius: radii.input }, iconSize: 'medium' },
  largeTile: { box: { width: 48, height: 48, borderRadius: radii.tile }, iconSize: 'large' },
  circle: { box: { width: 80, height: 80, borderRadius: radii.full }, iconSize: 'huge' },
} as const;

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone | 'gradient';
  shape?: keyof typeof SHAPES;
}

export function IconTile({ icon, tone = 'accent', shape = 'tile' }: IconTileProps) {
  const { colors } = useTheme();
  const { box, iconSize } = SHAPES[shape];
  if (tone === 'gradient') {
    return (
      <Gradient style={[styles.tile, box]}>
        <Icon icon={icon} size={iconSize} color="onAccent" />
      </Gradient>
    );
  }
  return (
    <View style={[styles.tile, box, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon icon={icon} size={iconSize} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
