import { create, type AxiosRequestConfig } from 'axios';

import { convertToApiError } from '@/services/api/api-error';
import { getServices, type RemoteFile } from '@/services/services';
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

/** Resolves to the response body, or rejects with an ApiError. */
export async function sendRequest<Body = void>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  config: AxiosRequestConfig = {},
): Promise<Body> {
  const { token } = useTokenStore.getState();
  const { url, headers } = getRemoteFile(path);
  try {
    const response = await httpClient.request<Body>({
      ...config,
      method,
      url,
      headers: { ...headers, ...config.headers },
    });
    return response.data;
  } catch (cause) {
    const error = convertToApiError(cause);
    if (error.code === 'unauthorized' && token) await expireToken(token);
    throw error;
  }
}
