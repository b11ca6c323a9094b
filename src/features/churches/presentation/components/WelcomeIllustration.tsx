import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

const WIDTH = 350;
const HEIGHT = 150;

const FAR_HILLS = 'M0 104 C50 84 100 92 160 112 S290 80 350 96 V150 H0Z';
const NEAR_HILLS = 'M0 132 C70 112 130 126 190 132 S300 114 350 122 V150 H0Z';
// Each subpath after the first is a window or a door, cut out by the even-odd fill rule.
const CHURCH = `M123 150 V118 H118 L155 95 V62 H150 L175 22 L200 62 H195 V95 L232 118 H227 V150Z
  M163 98 V80 a12 12 0 0 1 24 0 V98Z M165 150 V130 a10 10 0 0 1 20 0 V150Z
  M135 140 V127 a5 5 0 0 1 10 0 V140Z M205 140 V127 a5 5 0 0 1 10 0 V140Z`;
const CROSS = 'M175 24 V7 M169.5 13 H180.5';
const BELL = 'M167 90 c2.5 -2.5 2.5 -5.5 2.5 -9 a5.5 5.5 0 0 1 11 0 c0 3.5 0 6.5 2.5 9Z';
const HOUSES = `M66 150 V130 H62 L82 114 L102 130 H98 V150Z M77 140 V131 H87 V140Z
  M248 150 V133 H244 L262 119 L280 133 H276 V150Z M258 142 V134 H266 V142Z`;
const TREES = `M36 150 V139 a12 14 0 1 1 4 0 V150Z M301 150 V136 a13 17 0 1 1 4 0 V150Z
  M326 150 V143 a8 10 0 1 1 3 0 V150Z`;
const SOUND_WAVES = [
  { path: 'M142 66 a36 36 0 0 0 -2 22 M208 66 a36 36 0 0 1 2 22', opacity: 0.9 },
  { path: 'M129 56 a52 52 0 0 0 -3 38 M221 56 a52 52 0 0 1 3 38', opacity: 0.55 },
  { path: 'M116 46 a68 68 0 0 0 -4 52 M234 46 a68 68 0 0 1 4 52', opacity: 0.3 },
];

/** A village church with its bell ringing, drawn to stand on the bottom edge of a gradient. */
export function WelcomeIllustration() {
  const color = useTheme().colors.onAccent;
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G fill={color}>
          <Path d={FAR_HILLS} opacity={0.12} />
          <Path d={NEAR_HILLS} opacity={0.16} />
          <Path d={TREES} opacity={0.45} />
          <Path d={HOUSES} fillRule="evenodd" opacity={0.7} />
          <Path d={CHURCH} fillRule="evenodd" />
          <Path d={BELL} />
          <Circle cx={175} cy={92} r={2} />
        </G>
        <G fill="none" stroke={color} strokeWidth={2.5} strokeLinecap="round">
          <Path d={CROSS} />
          {SOUND_WAVES.map(({ path, opacity }) => (
            <Path key={path} d={path} opacity={opacity} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
