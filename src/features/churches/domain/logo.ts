const MIN_BANNER_RATIO = 1.7;

/** Returns width / height if the logo is a wide banner. A `logoUrl` ends with its size. */
export function getBannerRatio(logoUrl: string): number | null {
  const [, width, height] = /-(\d+)x(\d+)$/.exec(logoUrl) ?? [];
  const ratio = Number(width) / Number(height);
  return ratio >= MIN_BANNER_RATIO ? ratio : null;
}

/** Returns the path of the logo's small square version. */
export function buildLogoTilePath(logoUrl: string): string {
  return `${logoUrl}?variant=tile`;
}
