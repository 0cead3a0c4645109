import isEqual from 'fast-deep-equal';
import { useCallback } from 'react';
import { getFeatures } from '../api/features';
import { useDeviceValue, useDeviceValues } from '../context/DeviceValuesContext';
import { useSession } from '../context/SessionContext';

/**
 * Returns the server's last answer to GET /features, `{ companion, stores, channels, termsUrl, privacyUrl }`,
 * or undefined until the first one. SubscriptionEffects keeps it current.
 */
export function useFeatures() {
  return useDeviceValue('features');
}

/** Returns a function that requests the features, caches them on this phone and resolves with them. */
export function useRefreshFeatures() {
  const { client } = useSession();
  const deviceValues = useDeviceValues();
  return useCallback(async () => {
    const features = await getFeatures(client);
    if (!isEqual(features, deviceValues.get('features'))) await deviceValues.set({ features });
    return features;
  }, [client, deviceValues]);
}
