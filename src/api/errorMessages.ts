import { formatCount } from '@/utils/text';

import { ApiError } from './errors';

/** Users' wording, by error code. */
export type ErrorMessages = Record<string, string>;

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const COMMON_MESSAGES: ErrorMessages = {
  network: 'We couldn’t connect. Check your signal or wi-fi, then try again.',
  timeout: 'This is taking too long. Check your signal or wi-fi, then try again.',
  service_unavailable: 'We’re having trouble at our end. Please try again in a moment.',
  unauthorized: 'You have been signed out. Please sign in again.',
  owner_required: 'Only an owner of this church can do that.',
  not_found: 'This is no longer available.',
  church_hidden: 'This church is no longer available.',
  invalid_input: 'Something here isn’t quite right. Please check it and try again.',
  payload_too_large: 'This is too large to send.',
};

export function formatRetryDelay(retryAfterSeconds: number): string {
  return formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
}

/** `messages` adds wording for a feature's own codes, and overrides the common wording. */
export function describeError(error: unknown, messages: ErrorMessages = {}): string {
  if (!(error instanceof ApiError)) return FALLBACK_MESSAGE;

  const message = messages[error.code] ?? COMMON_MESSAGES[error.code];
  if (!message && error.retryAfterSeconds) {
    return `Too many tries. Please try again in ${formatRetryDelay(error.retryAfterSeconds)}.`;
  }
  return message ?? FALLBACK_MESSAGE;
}
