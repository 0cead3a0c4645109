import { useDeviceValue } from '../context/DeviceValuesContext';
import { useUser } from '../context/RecordsContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useRecordWriter } from './useRecordWriter';

/**
 * Returns `{ region, identityTags, updateRegionSettings }`. Signed in, they are the member's settings.
 * Signed out, they are the phone's. The region defaults to the device's.
 */
export function useRegionSettings() {
  const { getDeviceRegion } = useServices();
  const { session } = useSession();
  const { updateUser, setDeviceValues } = useRecordWriter();
  const user = useUser();
  const phoneRegion = useDeviceValue('region');
  const phoneTags = useDeviceValue('identityTags');

  return {
    region: user.region ?? phoneRegion ?? getDeviceRegion(),
    identityTags: session ? user.identityTags : (phoneTags ?? []),
    updateRegionSettings: session ? updateUser : setDeviceValues,
  };
}
