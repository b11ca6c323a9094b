import type { TextStyle } from 'react-native';

import { fonts } from './fonts';

const MIN_FONT_SIZE = 12;

export const textSizeScales = { s: 0.9, m: 1, l: 1.25 } as const;

interface TextSpec {
  font: keyof typeof fonts;
  size: number;
  lineHeight: number;
  /** Titles grow less than body text, so that a long word still fits a 320-point line. */
  maxScale: number;
  letterSpacing?: number;
  isUppercase?: boolean;
}

// prettier-ignore
const textSpecs = {
  display:      { font: 'heavy',    size: 32, lineHeight: 38, maxScale: 1.25, letterSpacing: -0.5 },
  screenTitle:  { font: 'heavy',    size: 26, lineHeight: 31, maxScale: 1.3, letterSpacing: -0.5 },
  heroTitle:    { font: 'heavy',    size: 22, lineHeight: 28, maxScale: 1.4, letterSpacing: -0.3 },
  number:       { font: 'heavy',    size: 28, lineHeight: 32, maxScale: 1.3 },
  sectionTitle: { font: 'bold',     size: 18, lineHeight: 24, maxScale: 1.6 },
  title:        { font: 'bold',     size: 16, lineHeight: 22, maxScale: 1.7 },
  barTitle:     { font: 'bold',     size: 16, lineHeight: 22, maxScale: 1.3 },
  reading:      { font: 'regular',  size: 17, lineHeight: 26, maxScale: 2 },
  input:        { font: 'regular',  size: 16, lineHeight: 22, maxScale: 1.7 },
  body:         { font: 'regular',  size: 15, lineHeight: 22, maxScale: 1.8 },
  label:        { font: 'semibold', size: 14, lineHeight: 20, maxScale: 1.8 },
  caption:      { font: 'medium',   size: 13, lineHeight: 18, maxScale: 1.8 },
  groupHeading: { font: 'bold',     size: 13, lineHeight: 18, maxScale: 1.6, letterSpacing: 0.5, isUppercase: true },
  overline:     { font: 'heavy',    size: 12, lineHeight: 16, maxScale: 1.5, letterSpacing: 1, isUppercase: true },
  tabLabel:     { font: 'semibold', size: 12, lineHeight: 15, maxScale: 1.15 },
} as const satisfies Record<string, TextSpec>;

export type TextVariant = keyof typeof textSpecs;
export type Typography = Record<TextVariant, TextStyle & { fontSize: number; lineHeight: number }>;

function buildTextStyle(spec: TextSpec, textScale: number): TextStyle {
  const scale = Math.max(MIN_FONT_SIZE / spec.size, Math.min(textScale, spec.maxScale));
  return {
    fontFamily: fonts[spec.font],
    fontSize: Math.round(spec.size * scale),
    lineHeight: Math.round(spec.lineHeight * scale),
    letterSpacing: spec.letterSpacing,
    textTransform: spec.isUppercase ? 'uppercase' : undefined,
  };
}

/** The sizes include `textScale`, so text that uses them sets `allowFontScaling={false}`. */
export function buildTypography(textScale: number): Typography {
  const entries = Object.entries(textSpecs).map(([variant, spec]) => [
    variant,
    buildTextStyle(spec, textScale),
  ]);
  return Object.fromEntries(entries) as Typography;
}
