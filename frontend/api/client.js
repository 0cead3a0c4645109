import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 30_000;

/** A failed request. `code` is the server's error code, or 'network' when no response arrived. */
export class ApiError extends Error {
  constructor({ response, message }) {
    super(response?.data?.error?.message ?? message);
    this.status = response?.status;
    this.code = response ? (response.data?.error?.code ?? 'internal') : 'network';
    this.retryAfterSeconds = Number(response?.headers['retry-after']) || 0;
  }
}

/**
 * Returns the axios client that the other modules in api/ take as their first parameter.
 * A request resolves with the response body and rejects with an ApiError.
 */
export function createApiClient(httpConfig, { token, onError } = {}) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = create({ timeout: REQUEST_TIMEOUT_MS, headers, ...httpConfig });
  client.interceptors.response.use(
    (response) => response.data,
    (axiosError) => {
      const error = new ApiError(axiosError);
      onError?.(error);
      throw error;
    },
  );
  return client;
}
