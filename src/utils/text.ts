// On Hermes, `toLocaleString` constructs a platform formatter for every call.
const numberFormatter = new Intl.NumberFormat();

export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** Returns `1 post` or `2 posts`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are not empty. */
export function joinParts(parts: (string | false | null | undefined)[], separator = ', '): string {
  return parts.filter(Boolean).join(separator);
}
