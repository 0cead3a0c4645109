import sharedCases from '../../backend/internal/services/testdata/quiet-hours-cases.json';
import { getNextAvailableTime } from './quietHours';

const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };

test.each(sharedCases)('shared with the server: $name', ({ now, expectedAvailableAt, ...quietHours }) => {
  expect(getNextAvailableTime(quietHours, new Date(now))?.toISOString() ?? null).toBe(expectedAvailableAt);
});

test('F16: on the night that clocks change in New York, the contact is available at 11:00Z', () => {
  const now = new Date('2027-03-14T05:30:00Z');

  expect(getNextAvailableTime({ ...NIGHT, timezone: 'America/New_York' }, now)).toEqual(
    new Date('2027-03-14T11:00:00Z'),
  );
});

test('an unknown time zone throws instead of reading as available', () => {
  expect(() => getNextAvailableTime({ ...NIGHT, timezone: 'Mars/Olympus' }, new Date('2027-03-14'))).toThrow(
    RangeError,
  );
});
