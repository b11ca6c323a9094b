import type { MouseEvent } from 'react';

import { MAP_HEIGHT, type MapViewProps } from '@/services/browsing';
import { useTheme } from '@/theme/ThemeProvider';

const DEGREES_PER_PIXEL = 0.00003;
const MAIN_ROADS =
  'M-400 70 C-200 40 -80 40 0 22 S180 -30 400 -20 M-70 -110 C-50 -40 -40 20 -10 110';
const SIDE_ROADS =
  'M-400 -50 L-56 -52 L120 -75 L400 -90 M60 -110 L84 4 L110 110 M-150 -110 L-135 44 L-160 110 ' +
  'M-22 70 L100 62 L400 75 M170 -80 L185 -12 M-260 -50 L-250 110';
const PIN = 'M0 0 C-5 -10 -15 -17 -15 -28 A15 15 0 0 1 15 -28 C15 -17 5 -10 0 0Z';

/** An invented street plan with the pin at its centre. A click moves an editable pin. */
export function PreviewMapView({ latitude, longitude, onPinMove }: MapViewProps) {
  const { colors } = useTheme();

  function movePin({ clientX, clientY, currentTarget }: MouseEvent<SVGSVGElement>): void {
    const { x, y, width, height } = currentTarget.getBoundingClientRect();
    onPinMove?.({
      latitude: latitude - (clientY - y - height / 2) * DEGREES_PER_PIXEL,
      longitude: longitude + (clientX - x - width / 2) * DEGREES_PER_PIXEL,
    });
  }

  return (
    <svg
      role="img"
      aria-label="Map"
      width="100%"
      height={MAP_HEIGHT}
      viewBox="-400 -100 800 200"
      preserveAspectRatio="xMidYMid slice"
      style={{ backgroundColor: colors.skeleton }}
      onClick={movePin}
    >
      <path d="M-135 -42 L-64 -44 L-50 22 L-128 34Z" fill={colors.successTint} />
      <path d="M96 12 L400 -8 L400 66 L108 54Z" fill={colors.successTint} />
      <g fill="none" strokeLinejoin="round">
        <path d="M110 -110 C150 -40 120 30 200 110" stroke={colors.infoTint} strokeWidth={18} />
        <path d={SIDE_ROADS} stroke={colors.surface} strokeWidth={6} />
        <path d={MAIN_ROADS} stroke={colors.divider} strokeWidth={15} />
        <path d={MAIN_ROADS} stroke={colors.surface} strokeWidth={12} />
      </g>
      <ellipse rx={14} ry={6} fill={colors.gradientStart} opacity={0.25} />
      <path d={PIN} fill={colors.gradientStart} />
      <circle cy={-28} r={6} fill={colors.surface} />
    </svg>
  );
}
