import { hasQuietHours } from '../../domain/quietHours';
import { getCityName } from '../../domain/timeZones';

export function describeQuietHours(quietHours, t) {
  if (!hasQuietHours(quietHours)) return t('contacts.noQuietHours');
  const { quietStart, quietEnd, timezone } = quietHours;
  return t('contacts.quietHours', { quietStart, quietEnd, city: getCityName(timezone) });
}
