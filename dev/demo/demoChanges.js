import { saveItem } from 'frontend/domain/changes';
import { getLocalDate } from 'frontend/domain/dates';
import { buildDailyHistory } from './dailyHistory';
import { buildProjects } from './projects';
import { buildFlares } from './flares';
import { buildSensoryHistory } from './sensory';
import { buildDecisions } from './decisions';
import { buildConversation } from './companion';
import { buildOpenTasks } from './openTasks';

const DEMO_DAY_COUNT = 56;

/** Returns the changes that give an account dayCount days of invented history before now. */
export function buildDemoChanges({ userId, now, dayCount = DEMO_DAY_COUNT }) {
  const context = { today: getLocalDate(now), now, dayCount };
  return [
    saveItem('user', {
      id: userId,
      displayName: 'Sam',
      ageConfirmed: true,
      onboardingCompleted: true,
      region: 'US',
    }),
    ...buildDailyHistory(context),
    ...buildOpenTasks(context),
    ...buildProjects(context),
    ...buildFlares(context),
    ...buildSensoryHistory(context),
    ...buildDecisions(context),
    ...buildConversation(context),
  ];
}
