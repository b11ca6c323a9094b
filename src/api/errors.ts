import type { AxiosError } from 'axios';

import type { ErrorResponse } from './generated/types.gen';

/** Every failed request. `code` is the server's, or `network`, `timeout` or `unexpected`. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | undefined;
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds: number | undefined;

  constructor(cause: AxiosError<Partial<ErrorResponse> | undefined>) {
    const { response } = cause;
    super(response?.data?.message ?? cause.message);
    const isTimeout = cause.code === 'ECONNABORTED' || cause.code === 'ETIMEDOUT';
    const transportCode = isTimeout ? 'timeout' : 'network';
    this.name = 'ApiError';
    this.code = response ? (response.data?.code ?? 'unexpected') : transportCode;
    this.status = response?.status;
    this.fields = response?.data?.fields ?? {};
    this.retryAfterSeconds = Number(response?.headers['retry-after']) || undefined;
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True if the same request could succeed later without any change. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === undefined || error.status >= 500);
}
