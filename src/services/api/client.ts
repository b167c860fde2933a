import { create, type AxiosRequestConfig } from 'axios';

import { clearCachedData } from '@/services/account-data';
import { ApiError, convertToApiError } from '@/services/api/api-error';
import { getServices, type RemoteFile } from '@/services/services';
import { recordServerTime } from '@/store/clock-store';
import { expireToken, useTokenStore } from '@/store/token-store';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

/** The absolute URL of an API path with the session's headers. */
export function getRemoteFile(path: string): RemoteFile {
  const { token } = useTokenStore.getState();
  return {
    url: getServices().apiUrl + path,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  };
}

/** Returns a function that throws once the session has changed, so that late data cannot refill a cleared cache. */
export function createSessionGuard(): () => void {
  const { token } = useTokenStore.getState();
  return function assertSameSession() {
    if (useTokenStore.getState().token !== token)
      throw new ApiError('unauthorized', 'Please sign in again.');
  };
}

/** Resolves to the response body, or rejects with an ApiError. */
export async function sendRequest<Body = void>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  config: AxiosRequestConfig = {},
): Promise<Body> {
  const assertSameSession = createSessionGuard();
  const { url, headers } = getRemoteFile(path);
  const sentAtMs = Date.now();
  try {
    const response = await httpClient.request<Body>({
      ...config,
      method,
      url,
      headers: { ...headers, ...config.headers },
    });
    // The reply to a GET can come from an HTTP cache, with an old date.
    if (method !== 'GET') recordServerTime(String(response.headers.date), sentAtMs);
    // A deletion returns no data, and deleting the account can itself end the session.
    if (method !== 'DELETE') assertSameSession();
    return response.data;
  } catch (cause) {
    assertSameSession();
    const error = convertToApiError(cause);
    if (error.code === 'unauthorized' && headers.Authorization) {
      // The account may have been deleted on another device, so its children's data must not stay.
      await Promise.allSettled([expireToken(), clearCachedData()]);
    }
    throw error;
  }
}
