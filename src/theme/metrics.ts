export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { badge: 8, input: 12, tile: 16, card: 20, hero: 24, full: 999 } as const;

export const iconSizes = { small: 15, medium: 20, large: 24, huge: 34 } as const;

export const sizes = {
  touchTarget: 44,
  field: 50,
  button: 54,
  tabBar: 64,
  accentLine: 3,
  maxContentWidth: 680,
} as const;

export const durations = { fast: 150, normal: 250 } as const;

export const lightShadows = {
  card: '0px 4px 12px rgba(120, 110, 140, 0.06)',
  floating: '0px 8px 30px rgba(40, 20, 60, 0.14)',
  hero: '0px 8px 24px rgba(182, 109, 255, 0.3)',
  button: '0px 4px 10px rgba(255, 101, 150, 0.25)',
};

export type Shadows = Partial<typeof lightShadows>;

/** In the dark, only what floats above the cards has a shadow. */
export const darkShadows: Shadows = { floating: '0px 4px 24px 4px rgba(0, 0, 0, 0.7)' };

export function getGutter(windowWidth: number): number {
  if (windowWidth < 375) return 14;
  return windowWidth < 600 ? spacing.xl : spacing.xxl;
}
