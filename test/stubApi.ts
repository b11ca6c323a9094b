import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { client } from '@/api/generated/client.gen';
import type { ErrorResponse } from '@/api/generated/types.gen';

export interface StubRequest {
  route: string;
  path: string;
  query: Record<string, string>;
  body: unknown;
  headers: InternalAxiosRequestConfig['headers'];
}

/** Return one from a handler to answer with an error status. */
export class StubError {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly extra: Pick<ErrorResponse, 'fields'> & { headers?: Record<string, string> } = {},
  ) {}
}

/** Return it from a handler to fail as an unreachable server does. */
export const NETWORK_FAILURE = Symbol('networkFailure');

/** Keyed by method and path, with `*` for an ID: `'GET /churches/*'`. Undefined answers 204. */
export type StubHandlers = Record<string, (request: StubRequest) => unknown>;

function findRoute(handlers: StubHandlers, methodAndPath: string): string | undefined {
  return Object.keys(handlers).find((route) =>
    new RegExp(`^${route.replaceAll('*', '[^/]+')}$`).test(methodAndPath),
  );
}

function buildResponse(result: unknown, config: InternalAxiosRequestConfig): AxiosResponse {
  if (result === NETWORK_FAILURE) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  if (result instanceof StubError) {
    const { status, code, extra } = result;
    const data = { code, message: code, fields: extra.fields };
    const response = { status, statusText: '', data, headers: extra.headers ?? {}, config };
    throw new AxiosError(code, 'ERR_BAD_RESPONSE', config, undefined, response);
  }
  const status = result === undefined ? 204 : 200;
  return { status, statusText: '', data: result ?? '', headers: {}, config };
}

/** Replaces only the transport, so the generated client and its interceptors still run. */
export function stubApi(handlers: StubHandlers) {
  const requests: StubRequest[] = [];

  client.setConfig({
    adapter: async (config) => {
      const url = new URL(client.instance.getUri(config));
      const methodAndPath = `${config.method?.toUpperCase()} ${url.pathname}`;
      const route = findRoute(handlers, methodAndPath);
      if (!route) {
        console.error(`No stub handler for ${methodAndPath}`);
        return buildResponse(NETWORK_FAILURE, config);
      }
      const request = {
        route,
        path: url.pathname,
        query: Object.fromEntries(url.searchParams),
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
        headers: config.headers,
      };
      requests.push(request);
      return buildResponse(await handlers[route]?.(request), config);
    },
  });

  return {
    /** Assign to a key to change a route's answer during a test. */
    handlers,
    getRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}
