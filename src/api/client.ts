import { isAxiosError, isCancel } from 'axios';

import type { Services } from '@/services/types';
import { getDeviceId } from '@/store/deviceId';
import { clearStaffSession, useStaffSessionStore } from '@/store/staffSession';

import { ApiError, isTransientError } from './errors';
import { client } from './generated/client.gen';

// React Native's HTTP client on Android has no timeout of its own.
const REQUEST_TIMEOUT_MS = 20_000;

/** The credentials of every request, including the downloads that bypass axios. */
export function buildAuthHeaders(): Record<string, string> {
  const token = useStaffSessionStore.getState().session?.token;
  return { 'X-Device-Id': getDeviceId(), ...(token && { Authorization: `Bearer ${token}` }) };
}

/** Returns the absolute address of `path`, such as a church's `logoUrl`. */
export function buildApiUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}

export function configureApiClient({ config, connectivity, secureStorage }: Services): void {
  client.setConfig({ baseURL: config.apiUrl, timeout: REQUEST_TIMEOUT_MS });
  const { request, response } = client.instance.interceptors;

  request.clear();
  request.use((requestConfig) => {
    requestConfig.headers.set(buildAuthHeaders());
    return requestConfig;
  });

  response.clear();
  response.use(undefined, async (cause: unknown) => {
    if (!isAxiosError(cause)) throw cause;
    const sentAuthorization = cause.config?.headers.Authorization;
    const error = new ApiError(cause);
    if (isCancel(cause)) throw cause;

    if (isTransientError(error)) connectivity.refresh();
    // A late response to an earlier session's request must not end the current session.
    const isCurrentSession =
      sentAuthorization && sentAuthorization === buildAuthHeaders().Authorization;
    if (error.code === 'unauthorized' && isCurrentSession) {
      await clearStaffSession(secureStorage, { hasExpired: true });
    }
    throw error;
  });
}
