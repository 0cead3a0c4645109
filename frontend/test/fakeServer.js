import { AxiosError } from 'axios';

export const TEST_FEATURES = {
  companion: true,
  stores: ['apple', 'google'].map((store) => ({ store, productId: 'evenkeel_plus_monthly' })),
  channels: ['email', 'push', 'sms'],
  termsUrl: 'https://example.test/terms',
  privacyUrl: 'https://example.test/privacy',
};

/** Thrown by a route handler to respond with an API error. */
export class FakeApiError extends Error {
  constructor(status, code, headers = {}) {
    super(code);
    this.response = { status, headers, data: { error: { code, message: code } } };
  }
}

/**
 * An axios adapter for page tests. `routes` maps 'METHOD /path' to `(body) => responseBody`; a request
 * without a route gets 404. /sync accepts every record and returns those in `outgoingRecords` once.
 */
export function createFakeServer(clock, routes) {
  const server = { isOffline: false, requests: [], outgoingRecords: [] };

  server.routes = {
    'GET /features': () => TEST_FEATURES,
    'POST /sync': () => ({
      cursor: 'cursor',
      hasMore: false,
      records: server.outgoingRecords.splice(0),
      rejected: [],
      serverTime: clock.now().toISOString(),
    }),
    ...routes,
  };

  server.adapter = async (config) => {
    if (server.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    server.requests.push({ route, body });
    if (!server.routes[route]) throw new FakeApiError(404, 'not_found');
    return { status: 200, headers: {}, config, data: await server.routes[route](body) };
  };

  return server;
}
