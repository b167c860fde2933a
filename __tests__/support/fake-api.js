import { AxiosError } from 'axios';

import { httpClient } from '@/services/api/client';

export const API_URL = 'http://api.test';

export const buildErrorReply = (status, code, message = 'Refused.', fields) => ({
  errorStatus: status,
  body: { code, message, fields },
});

/**
 * Answers the app's requests from `routes`, keyed like "GET /me". A value is a body, an error reply,
 * or a function of the request that returns either. A request without a route is unreachable.
 */
export function installFakeApi(routes = {}) {
  const requests = [];
  const replyHeaders = {};
  httpClient.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url.replace(API_URL, '')}`;
    const request = {
      route,
      params: config.params,
      headers: config.headers,
      body: config.data && JSON.parse(config.data),
    };
    requests.push(request);
    if (!(route in routes)) throw new AxiosError('Network Error', 'ERR_NETWORK', config);

    const reply =
      typeof routes[route] === 'function' ? await routes[route](request) : routes[route];
    if (reply?.errorStatus)
      throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, {
        status: reply.errorStatus,
        data: reply.body,
      });
    return { status: 200, data: reply, headers: replyHeaders, config };
  };
  return {
    routes,
    requests,
    replyHeaders,
    getRequests: (route) => requests.filter((request) => request.route === route),
  };
}
