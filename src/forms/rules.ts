import { z } from 'zod';

/** A string property of a schema in `@/api/generated/schemas.gen`. */
type StringProperty =
  { maxLength: number } | { anyOf: readonly [{ maxLength: number }, ...unknown[]] };

/** Returns the server's limit for a field, so that a form never states its own copy. */
export function getMaxLength(property: StringProperty): number {
  return 'maxLength' in property ? property.maxLength : property.anyOf[0].maxLength;
}

export function buildOptionalTextRule(property: StringProperty): z.ZodString {
  const maxLength = getMaxLength(property);
  return z.string().trim().max(maxLength, `Use ${maxLength.toLocaleString()} characters or fewer.`);
}

export function buildRequiredTextRule(property: StringProperty, emptyMessage: string): z.ZodString {
  return buildOptionalTextRule(property).min(1, emptyMessage);
}

export const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.org.';

/** Checks only the shape. The server's parser decides, and `showServerErrors` reports it. */
export const emailRule = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE);
