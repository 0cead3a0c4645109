/** Returns the `{ key, ...parameters }` of the general message for an ApiError. */
export function describeRequestError(error) {
  if (error.code === 'network') return { key: 'requestErrors.network' };
  if (error.status === 429)
    return { key: 'requestErrors.rateLimited', count: Math.ceil(error.retryAfterSeconds / 60) };
  return { key: 'requestErrors.other' };
}
