import { type ColorName, darkColors, lightColors, tones } from './colors';

const MIN_CONTRAST = 4.5;
const PAGE_TEXT = ['textPrimary', 'textBody', 'textMuted', 'accent', 'link', 'danger'] as const;
const PAGE_BACKGROUNDS = ['background', 'surface', 'surfaceMuted', 'accentTint'] as const;

const PAIRS: [ColorName, ColorName][] = [
  ...PAGE_TEXT.flatMap((text) =>
    PAGE_BACKGROUNDS.map((fill): [ColorName, ColorName] => [text, fill]),
  ),
  ...Object.values(tones).map((tone): [ColorName, ColorName] => [tone.foreground, tone.background]),
  ['onAccent', 'accent'],
  ['onAccent', 'gradientStart'],
  ['onAccent', 'gradientEnd'],
  ['onInverse', 'inverseSurface'],
];

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(PAIRS)('%s on %s has a WCAG contrast of 4.5 or more', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
