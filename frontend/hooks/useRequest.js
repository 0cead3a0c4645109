import { useState } from 'react';
import { ApiError } from '../api/client';
import { i18n } from '../locales/i18n';
import { describeRequestError } from '../locales/describeRequestError';

function describeError(error, errorKeyPrefix) {
  if (!(error instanceof ApiError)) return { key: 'storage.writeFailed' };
  const specificKey = `${errorKeyPrefix}.${error.code}`;
  return i18n.exists(specificKey) ? { key: specificKey } : describeRequestError(error);
}

/**
 * Tracks an action that needs the server. `run(action)` resolves with whether it succeeded.
 * `error` is a message for FieldError: `<errorKeyPrefix>.<ApiError code>` when that key exists, otherwise a general one.
 */
export function useRequest(errorKeyPrefix) {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);

  async function run(action) {
    setIsBusy(true);
    setError(null);
    try {
      await action();
      return true;
    } catch (actionError) {
      setError(describeError(actionError, errorKeyPrefix));
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  return { run, isBusy, error, setError };
}
