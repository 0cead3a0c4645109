import { useCallback } from 'react';
import { registerDevice, unregisterDevice } from '../api/devices';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';

/**
 * Returns functions that tell the server whether this phone shows notifications. Without a device the
 * server sends email, so neither function rejects; registration repeats on the next foreground.
 */
export function usePushRegistration() {
  const { notifications } = useServices();
  const { client } = useSession();

  /** @param device the `{ platform, token }` that the phone just reported, if any */
  const updateRegistration = useCallback(
    async (device) => {
      async function sendRegistration() {
        const permission = await notifications.getPermission();
        if (permission === 'granted')
          await registerDevice(client, device ?? (await notifications.getPushToken()));
        else await unregisterDevice(client);
      }
      await sendRegistration().catch(() => {});
    },
    [notifications, client],
  );

  const requestPush = () =>
    notifications.requestPermission().then(
      () => updateRegistration(),
      () => {},
    );

  return { updateRegistration, requestPush };
}
