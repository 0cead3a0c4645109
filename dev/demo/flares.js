import { saveItem } from 'frontend/domain/changes';
import { getDayStart, shiftDate } from 'frontend/domain/dates';
import { buildFlareEnd, buildFlareStart } from 'frontend/domain/flares';
import { getDayCode } from './dailyHistory';

const FLARE_DETAILS = [
  { severity: 4, triggers: ['Short sleep', 'Crowds'], notes: 'Market day, then the late train home.' },
  { severity: 3, triggers: ['Short sleep', 'Skipped lunch'], notes: '' },
  { severity: 3, triggers: ['Crowds', 'Short sleep'], notes: 'Eased once the flat was quiet.' },
  { severity: 2, triggers: ['Weather change'], notes: '' },
  { severity: 5, triggers: ['Short sleep', 'Skipped lunch', 'Crowds'], notes: 'Priya brought food.' },
];

/** Returns a flare for each run of Stop days. It ends on the morning after the run. */
export function buildFlares({ today, dayCount }) {
  const changes = [];
  for (let daysAgo = 1; daysAgo <= dayCount; daysAgo++) {
    if (getDayCode(daysAgo) !== 'S' || getDayCode(daysAgo + 1) === 'S') continue;
    const stopDayCount = getDayCode(daysAgo - 1) === 'S' ? 2 : 1;
    changes.push(
      saveItem('flare', {
        id: `demo-flare-${daysAgo}`,
        ...buildFlareStart(getDayStart(shiftDate(today, -daysAgo), '07:30')),
        ...buildFlareEnd(getDayStart(shiftDate(today, stopDayCount - daysAgo), '11:00')),
        ...FLARE_DETAILS[changes.length % FLARE_DETAILS.length],
      }),
    );
  }
  return changes;
}
