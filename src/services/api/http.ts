import { create, isAxiosError, isCancel } from 'axios';
import type { AxiosAdapter, AxiosRequestConfig, AxiosResponse } from 'axios';

import type { ErrorBody } from '../../models/api';
import { ApiError, NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

export interface HttpOptions {
  baseUrl: string;
  transport?: AxiosAdapter;
  getToken: () => Promise<string | null>;
  /** Called when the server rejects the token that is still the current one. */
  onUnauthorized?: () => void;
  onReachabilityChange?: (isReachable: boolean) => void;
}

/** Resolves with the response body; rejects with `ApiError` or `NetworkError`. */
export type SendRequest = <Body = void>(config: AxiosRequestConfig) => Promise<Body>;

/** Captive portals and proxies answer with HTML under any status; the API never does. */
function isApiResponse({ status, data }: AxiosResponse<unknown>): boolean {
  if (status === 204) return true;
  return typeof data === 'object' && data !== null && (status < 400 || 'code' in data);
}

export function createRequestSender(options: HttpOptions): SendRequest {
  const { getToken, onUnauthorized, onReachabilityChange } = options;
  const client = create({
    baseURL: options.baseUrl,
    adapter: options.transport,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  async function getAuthorization(): Promise<string | undefined> {
    const token = await getToken();
    return token === null ? undefined : `Bearer ${token}`;
  }

  function throwUnreachable(reason: string): never {
    onReachabilityChange?.(false);
    throw new NetworkError(reason);
  }

  client.interceptors.request.use(async (config) => {
    config.headers.set('Authorization', await getAuthorization());
    return config;
  });

  return async <Body>(config: AxiosRequestConfig) => {
    const response = await client.request<unknown>(config).catch((error: unknown) => {
      if (isCancel(error) || !isAxiosError(error)) throw error;
      return throwUnreachable(error.message);
    });
    if (!isApiResponse(response)) throwUnreachable(`non-API body with status ${response.status}`);
    onReachabilityChange?.(true);
    if (response.status < 400) return response.data as Body;

    if (response.status === 401 && !config.url?.startsWith('/auth/')) {
      const sentAuthorization = response.config.headers.Authorization;
      if (sentAuthorization && sentAuthorization === (await getAuthorization())) onUnauthorized?.();
    }
    throw new ApiError(response.status, response.data as ErrorBody);
  };
}
