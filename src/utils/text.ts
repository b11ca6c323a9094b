/** Returns `1 post` or `2 posts`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are not empty. */
export function joinParts(parts: (string | false | null | undefined)[], separator = ', '): string {
  return parts.filter(Boolean).join(separator);
}
