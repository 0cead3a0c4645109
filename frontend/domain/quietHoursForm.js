// The form values `{ isQuietEnabled, quietStart, quietEnd, timezone }`, which member and contact both edit.
import { hasQuietHours } from './quietHours';
import { isKnownTimeZone } from './timeZones';

const DEFAULT_SPAN = { quietStart: '22:00', quietEnd: '07:00' };
const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** @param quietHours the stored hours, or undefined for the default span in deviceTimeZone */
export function createQuietHoursValues(quietHours, deviceTimeZone) {
  if (!quietHours) return { isQuietEnabled: true, ...DEFAULT_SPAN, timezone: deviceTimeZone };
  const isQuietEnabled = hasQuietHours(quietHours);
  const { quietStart, quietEnd } = isQuietEnabled ? quietHours : DEFAULT_SPAN;
  return { isQuietEnabled, quietStart, quietEnd, timezone: quietHours.timezone };
}

export function validateQuietHours({ isQuietEnabled, quietStart, quietEnd, timezone }) {
  const validateTime = (time) => !TIME_OF_DAY_PATTERN.test(time) && { key: 'quietHours.timeInvalid' };
  const equalTimesError = quietStart === quietEnd && { key: 'quietHours.timesEqual' };
  return {
    quietStart: isQuietEnabled && validateTime(quietStart),
    quietEnd: isQuietEnabled && (validateTime(quietEnd) || equalTimesError),
    timezone: !isKnownTimeZone(timezone) && { key: 'quietHours.timeZoneInvalid' },
  };
}

/** Returns the QuietHours of valid values. Equal times mean none. */
export function toQuietHours({ isQuietEnabled, quietStart, quietEnd, timezone }) {
  return isQuietEnabled
    ? { quietStart, quietEnd, timezone }
    : { quietStart: '00:00', quietEnd: '00:00', timezone };
}
