import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { describeError, type ErrorMessages } from '@/api/errorMessages';
import { ApiError } from '@/api/errors';

import { INVALID_EMAIL_MESSAGE } from './rules';

const FALLBACK_FIELD_MESSAGE = 'Please check this.';

/**
 * Shows a failed save in `form`: beside each field that the server named, or else as
 * `formState.errors.root`. `messages` is keyed by error code, or by a field's error code.
 */
export function showServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  messages: ErrorMessages = {},
): void {
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
    ([name]) => name in form.getValues(),
  );
  for (const [name, code] of fieldErrors) {
    const fallback = name === 'email' ? INVALID_EMAIL_MESSAGE : FALLBACK_FIELD_MESSAGE;
    form.setError(
      name as Path<Values>,
      { message: messages[code] ?? fallback },
      { shouldFocus: true },
    );
  }
  if (fieldErrors.length === 0) form.setError('root', { message: describeError(error, messages) });
}
